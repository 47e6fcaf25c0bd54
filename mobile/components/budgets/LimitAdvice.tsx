import { limitAdvice } from '@cashflow/core/trends/limitAdvice';
import type { Cycle } from '@cashflow/core/budgets/cycles';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { useRecentSpending } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { periodNoun } from '@/lib/budgets/wording';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';

interface Props {
  /** Null is all spending. */
  categoryId: string | null;
  cycle: Cycle;
  /** Null while none is typed. */
  limitMinor: number | null;
  onUse: (limitMinor: number) => void;
}

const PLOT_HEIGHT = 44;

/** How the limit being typed would have fared in recent periods. */
export function LimitAdvice({ categoryId, cycle, limitMinor, onUse }: Props): ReactNode {
  const styles = useStyles();
  const { currency } = useCurrentLedger();
  const spending = useRecentSpending(categoryId, cycle).data ?? [];
  const advice = limitAdvice(spending, limitMinor);
  if (!advice) return null;

  const heightOf = (amountMinor: number): number =>
    (amountMinor / Math.max(limitMinor ?? 0, ...spending)) * PLOT_HEIGHT;
  const recent = countOf(spending.length, periodNoun(cycle));
  return (
    <>
      <Divider />
      <View style={styles.advice}>
        <View style={styles.words}>
          <Text variant="label" tone="muted">
            {spending.length === 1 ? `Last ${periodNoun(cycle)}` : `Average of the last ${recent}`}
          </Text>
          <Text tabular variant="strong">
            {moneyLabel(advice.averageMinor, currency)}
          </Text>
        </View>
        <View aria-hidden style={styles.plot}>
          {spending.map((spentMinor, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                limitMinor !== null && (spentMinor > limitMinor ? styles.over : styles.held),
                { height: Math.max(2, heightOf(spentMinor)) },
              ]}
            />
          ))}
          {limitMinor !== null && <View style={[styles.limit, { bottom: heightOf(limitMinor) }]} />}
        </View>
      </View>
      <View aria-live="polite" style={styles.verdict}>
        {advice.held === null ? (
          <Button compact kind="tonal" label="Use the average" onPress={() => onUse(advice.averageMinor)} />
        ) : (
          <Text variant="caption">
            This limit would have held in {advice.held} of {recent}.
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  advice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACE.between,
    paddingHorizontal: SPACE.rowX,
    paddingTop: SPACE.rowY,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 4 },
  plot: { height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 4, paddingHorizontal: 4 },
  bar: { width: 12, borderRadius: 3, backgroundColor: colors.muted },
  held: { backgroundColor: colors.incomeBar },
  over: { backgroundColor: colors.expenseBar },
  limit: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  verdict: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.rowX,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.rowY,
  },
}));
