import type { CategoryShare } from '@cashflow/core/trends/breakdown';
import { finishedAmounts, trendOf } from '@cashflow/core/trends/points';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { Text } from '@/components/ui/Text';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { moneyLabel } from '@/lib/locale/money';
import { openCategory, openFigure } from '@/lib/trends/links';
import { noteBeside } from '@/lib/trends/wording';
import type { TypedSectionProps } from './OverviewSections';
import { SplitRow } from './SplitRow';

/** More would be a scribble at this size. */
const SPARKLINE_POINTS = 24;

export function shareLabel({ percent }: CategoryShare): string {
  if (percent === null) return 'Refunded';
  return percent === 0 ? '<1%' : `${percent}%`;
}

export function ShareRow({
  ledger,
  overview,
  type,
  share,
}: TypedSectionProps & { share: CategoryShare }): ReactNode {
  const { range, totals, timeline } = overview;
  const look = useCategoryLook(ledger.id)(share.categoryId);
  const subject = { type, categoryId: share.categoryId };
  const note = noteBeside(totals, subject, ledger.currency);
  // An unfinished period would end every line in a fall, also beside a rise.
  const history = finishedAmounts(trendOf(totals.trend, subject, timeline)).slice(-SPARKLINE_POINTS);
  const figure = moneyLabel(share.amountMinor, ledger.currency);
  const spoken = [`${look.name} transactions`, figure, note?.label];
  return (
    <SplitRow
      look={look}
      trend={{
        label: `Trend of ${look.name}, ${shareLabel(share)}${share.percent === null ? '' : ' of the total'}`,
        onPress: () => openCategory(subject, range, timeline.today),
      }}
      transactions={{ label: spoken.filter(Boolean).join(', '), onPress: () => openFigure(range, subject) }}
      figure={figure}
      underFigure={
        note && (
          <Text variant="label" tabular tone={note.tone}>
            {note.label}
          </Text>
        )
      }
    >
      <Text variant="caption" tone="muted" tabular style={styles.share}>
        {shareLabel(share)}
      </Text>
      <Sparkline values={history} color={look.color} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({ share: { minWidth: 32 } });
