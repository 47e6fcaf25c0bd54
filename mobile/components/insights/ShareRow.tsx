import type { CategoryShare } from '@cashflow/core/trends/breakdown';
import { changeIn, totalsOf } from '@cashflow/core/trends/overview';
import { finishedAmounts, tallyOf, trendOf } from '@cashflow/core/trends/points';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { Text } from '@/components/ui/Text';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { moneyLabel } from '@/lib/locale/money';
import { openCategory, openFigure } from '@/lib/trends/links';
import { changeLabel } from '@/lib/trends/wording';
import { ChangeMark } from './ChangeMark';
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
  // With only transactions dated ahead there is nothing to compare yet, and "No change" would mislead.
  const change = tallyOf(totalsOf(totals.elapsed), subject).count > 0 ? changeIn(totals, subject) : null;
  // An unfinished period would end every line in a fall, also beside a rise.
  const history = finishedAmounts(trendOf(totals.trend, subject, timeline)).slice(-SPARKLINE_POINTS);
  const figure = moneyLabel(share.amountMinor, ledger.currency);
  const spoken = [`${look.name} transactions`, figure, change && changeLabel(change, ledger.currency)];
  return (
    <SplitRow
      look={look}
      trend={{
        label: `Trend of ${look.name}, ${shareLabel(share)}${share.percent === null ? '' : ' of the total'}`,
        onPress: () => openCategory(subject, range, timeline.today),
      }}
      transactions={{ label: spoken.filter(Boolean).join(', '), onPress: () => openFigure(range, subject) }}
      figure={figure}
      underFigure={change && <ChangeMark change={change} type={type} currency={ledger.currency} />}
    >
      <Text variant="caption" tone="muted" tabular style={styles.share}>
        {shareLabel(share)}
      </Text>
      <Sparkline values={history} color={look.color} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({ share: { minWidth: 32 } });
