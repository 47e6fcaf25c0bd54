import { rangeContains, type CalendarDate, type DateRange } from '@cashflow/core/calendar/dates';
import type { HistoryMonth } from '@cashflow/core/ledgers/history';
import type { Ledger } from '@cashflow/core/model/rows';
import { isCalendarMonths } from '@cashflow/core/trends/buckets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dateLabel } from '@/lib/locale/dates';
import { headlineOf } from '@/lib/locale/ledgerWords';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import { openFigure } from '@/lib/trends/links';

interface Props {
  month: HistoryMonth;
  ledger: Ledger;
  /** What a full bar stands for in the whole history, so that months can be compared down the list. */
  largestMinor: number;
  today: CalendarDate;
}

/** The longest bar's share of the row. Its figure takes the rest. */
const BAR_PERCENT = 55;

/** Under the heading of its year. */
function nameOf(range: DateRange): string {
  const { start, end } = range;
  if (start === end) return dateLabel(start, 'weekdayDay');
  return isCalendarMonths(range)
    ? dateLabel(start, 'month')
    : `${dateLabel(start, 'day')} – ${dateLabel(end, 'day')}`;
}

export function HistoryRow({ month, ledger, largestMinor, today }: Props): ReactNode {
  const colors = useColors();
  const { start, incomeMinor, expenseMinor, count } = month;
  const { currency } = ledger;
  const { field, signed } = headlineOf(ledger);
  const [wordIn, wordOut] = ledger.isBusiness ? ['revenue', 'costs'] : ['in', 'out'];
  const money = (amountMinor: number): string => moneyLabel(amountMinor, currency);
  const name = nameOf(month);
  const running = rangeContains(month, today);
  const figures = [
    moneyLabel(month[field], currency, { signed }),
    `${money(incomeMinor)} ${wordIn}`,
    `${money(expenseMinor)} ${wordOut}`,
  ];
  const spoken = [name, running && 'So far', ...(count > 0 ? figures : ['No transactions'])];
  const bar = (amountMinor: number, backgroundColor: string, word: string): ReactNode => (
    <View style={hasLargeText() ? undefined : styles.measure}>
      {amountMinor > 0 && (
        <View
          style={[
            styles.bar,
            { backgroundColor, width: `${Math.min(1, amountMinor / largestMinor) * BAR_PERCENT}%` },
          ]}
        />
      )}
      <Text variant="caption" tone="muted" tabular style={styles.shrinks}>
        {`${money(amountMinor)} ${word}`}
      </Text>
    </View>
  );

  return (
    <Touchable
      feedback="shade"
      aria-label={`In ${start.slice(0, 4)}: ${spoken.filter(Boolean).join(', ')}`}
      onPress={() => openFigure(month)}
      style={styles.row}
    >
      <View style={styles.top}>
        <Text variant="strong" tone={count > 0 ? 'text' : 'muted'}>
          {name}
        </Text>
        {running && <Badge label="So far" />}
        {count > 0 ? (
          <Money
            signed={signed}
            tone={signed ? 'sign' : 'text'}
            amountMinor={month[field]}
            currency={currency}
            style={styles.end}
          />
        ) : (
          <Text variant="caption" tone="muted" style={styles.end}>
            No transactions
          </Text>
        )}
      </View>
      {count > 0 && (signed || incomeMinor !== 0) && bar(incomeMinor, colors.incomeBar, wordIn)}
      {count > 0 && bar(expenseMinor, colors.expenseBar, wordOut)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.rowX, paddingVertical: SPACE.rowY, gap: 2 },
  top: { ...WRAPPING_ROW, columnGap: SPACE.tight },
  end: { marginLeft: 'auto' },
  measure: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  bar: { height: 6, minWidth: 2, borderRadius: 3 },
  shrinks: { flexShrink: 1 },
});
