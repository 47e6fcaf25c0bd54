import { isBlank, recentRecord, type PeriodFigures } from '@cashflow/core/budgets/history';
import type { BudgetTimeline } from '@cashflow/core/budgets/timeline';
import {
  monthEnd,
  monthsCovering,
  plusMonths,
  type CalendarDate,
  type DateRange,
} from '@cashflow/core/calendar/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { INSET, useWidth } from '@/components/charts/useWidth';
import { Card } from '@/components/ui/Card';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBudgetLook, type BudgetFigures } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { balanceLabel, isOver, recordLabel } from '@/lib/budgets/wording';
import { dateLabel, rangeLabel } from '@/lib/locale/dates';
import { SPACE } from '@/lib/theme/tokens';
import { FONTS } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import { BudgetName } from './BudgetName';
import { openBudgetTrend } from './navigation';
import { PeriodStrip, STRIP_INSET } from './PeriodStrip';
import { Spread } from './Spread';
import { useInCategoryOrder } from './useInCategoryOrder';

export interface GridRow {
  budget: BudgetTimeline;
  periods: PeriodFigures[];
}

/** A date's month, and the twelve before it. */
export function gridSpan(date: CalendarDate): DateRange {
  return { start: plusMonths(date, -12, 1), end: monthEnd(date) };
}

/** The budgets that have something to show. */
export function gridRows({ histories, firstTransactionDate }: BudgetFigures, today: CalendarDate): GridRow[] {
  return histories
    .map(({ budget, periods }) => ({
      budget,
      periods: periods.filter(
        (period) => period.start <= today && (period.end >= today || !isBlank(period, firstTransactionDate)),
      ),
    }))
    .filter(({ periods }) => periods.length > 0);
}

/** Budgets against their periods. All share one calendar, so weeks, months and changes of cycle line up. */
export function BudgetGrid({
  rows,
  span,
  most,
}: {
  rows: readonly GridRow[];
  span: DateRange;
  most?: number;
}): ReactNode {
  const [outer, measuring] = useWidth(INSET.onPage);
  const width = outer - STRIP_INSET;
  const inOrder = useInCategoryOrder();
  return (
    <View {...measuring}>
      <Card flush style={styles.grid}>
        <MonthHeadings span={span} width={width} />
        <InViewFirst after={190} each={66}>
          {inOrder(rows)
            .slice(0, most)
            .map((row) => (
              <Line key={row.budget.id} {...row} span={span} width={width} />
            ))}
        </InViewFirst>
      </Card>
    </View>
  );
}

const HEADING_HEIGHT = 16;
const NARROWEST_FOR_EVERY_MONTH = 24;

function MonthHeadings({ span, width }: { span: DateRange; width: number }): ReactNode {
  const { muted } = useColors();
  const months = monthsCovering(span);
  const each = width / months.length;
  return (
    <View aria-hidden style={styles.months}>
      {width > 0 && (
        <Svg width={width} height={HEADING_HEIGHT}>
          {months.map(({ start }, index) =>
            each >= NARROWEST_FOR_EVERY_MONTH || index % 2 === 0 ? (
              <SvgText
                key={start}
                x={(index + 0.5) * each}
                y={12}
                textAnchor="middle"
                fontSize={10}
                fontFamily={FONTS.medium}
                fill={muted}
              >
                {dateLabel(start, 'shortMonth').slice(0, 3)}
              </SvgText>
            ) : null,
          )}
        </Svg>
      )}
    </View>
  );
}

function Line({ budget, periods, span, width }: GridRow & { span: DateRange; width: number }): ReactNode {
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const look = useBudgetLook()(budget.categoryId);
  const latest = periods.at(-1) as PeriodFigures;
  const record = recordLabel(recentRecord(periods, today, span.start, periods.length));
  const over = periods.filter((period) => period !== latest && isOver(period)).slice(-12);
  const spoken = [
    `Budget for ${look.name}`,
    record,
    over.length > 0 && `over in ${over.map((period) => rangeLabel(period, today)).join(', ')}`,
    `${rangeLabel(latest, today)}: ${balanceLabel(latest, ledger.currency, latest.end < today)}`,
  ];
  return (
    <Touchable
      feedback="shade"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openBudgetTrend(budget, latest.end < today ? latest.end : undefined)}
      style={styles.line}
    >
      <Spread>
        <BudgetName category={look} />
        <Text variant="caption" tone="muted" style={styles.record}>
          {record}
        </Text>
      </Spread>
      <PeriodStrip periods={periods} span={span} width={width} today={today} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { paddingVertical: SPACE.tight },
  months: { height: HEADING_HEIGHT, marginHorizontal: SPACE.rowX, marginTop: 4 },
  line: { paddingHorizontal: SPACE.rowX, paddingVertical: SPACE.tight, gap: 4 },
  record: { alignSelf: 'center' },
});
