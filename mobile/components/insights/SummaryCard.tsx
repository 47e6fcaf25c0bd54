import { cashflowOf } from '@cashflow/core/transactions/totals';
import { totalsOf } from '@cashflow/core/trends/overview';
import { tallyOf, type BucketTotals } from '@cashflow/core/trends/points';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { HeroMoney, Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cashflowWords, headlineOf } from '@/lib/locale/ledgerWords';
import { moneyLabel } from '@/lib/locale/money';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { openFigure } from '@/lib/trends/links';
import { noteBeside, spanLabel, TYPE_NAMES } from '@/lib/trends/wording';
import { MovedLine } from './MovedLine';
import type { SectionProps, TypedSectionProps } from './OverviewSections';

export function SummaryCard({ ledger, overview }: SectionProps): ReactNode {
  const styles = useStyles();
  const { range, totals, timeline } = overview;
  const { currency } = ledger;
  const { word, field, signed } = headlineOf(ledger);
  const figureIn = (buckets: BucketTotals[]): number => cashflowOf(totalsOf(buckets))[field];
  const figureMinor = figureIn(totals.whole);
  const net = moneyLabel(figureMinor, currency, { signed });
  const [before] = totals.earlier;
  const changeMinor = figureIn(totals.elapsed) - figureIn(totals.earlier);
  const movement = `${moneyLabel(Math.abs(changeMinor), currency)} ${changeMinor > 0 ? 'higher' : 'lower'} than`;
  const soFarMinor = figureIn(totals.elapsed);
  // The change covers only the days that have passed, so it names its own figure when more is dated ahead.
  const soFar =
    soFarMinor === figureMinor ? '' : `${moneyLabel(soFarMinor, currency, { signed })} up to today. `;
  const netChange =
    before &&
    `${soFar}${changeMinor === 0 ? 'Level with' : movement} ${spanLabel(before.range, timeline.today)}`;
  return (
    <Card wash={ledger.color}>
      <Touchable
        aria-label={[`${word}, ${net}`, netChange].filter(Boolean).join(', ')}
        onPress={() => openFigure(range)}
        style={styles.net}
      >
        <Text variant="label" tone="muted">
          {word}
        </Text>
        <HeroMoney
          amountMinor={figureMinor}
          currency={currency}
          signed={signed}
          tone={signed ? 'sign' : 'text'}
          align="center"
        />
        {netChange ? (
          <Text variant="caption" tone="muted" align="center">
            {netChange}
          </Text>
        ) : null}
      </Touchable>
      <View style={styles.pill}>
        <Side ledger={ledger} overview={overview} type="income" />
        <Side ledger={ledger} overview={overview} type="expense" />
      </View>
      <MovedLine ledger={ledger} range={range} />
    </Card>
  );
}

function Side({ ledger, overview: { range, totals }, type }: TypedSectionProps): ReactNode {
  const { currency } = ledger;
  const name = (ledger.isBusiness ? cashflowWords(ledger) : TYPE_NAMES)[type];
  const styles = useStyles();
  const { amountMinor } = tallyOf(totalsOf(totals.whole), { type });
  const note = noteBeside(totals, { type }, currency);
  const spoken = [name, moneyLabel(amountMinor, currency), note?.label];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openFigure(range, { type })}
      style={styles.side}
    >
      <Text variant="label" tone="muted">
        {name}
      </Text>
      <Money amountMinor={amountMinor} currency={currency} variant="heading" align="center" />
      {note && (
        <Text variant="label" tabular tone={note.tone}>
          {note.label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  net: { alignItems: 'center' },
  // The gap lets the outline colour through as a divider, side by side or stacked.
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  side: {
    flexGrow: 1,
    minWidth: '49%',
    maxWidth: '100%',
    alignItems: 'center',
    padding: SPACE.tight,
    backgroundColor: colors.card,
  },
}));
