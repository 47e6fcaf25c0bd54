import { shareOfBills } from '@cashflow/core/budgets/commitments';
import type { Cycle } from '@cashflow/core/budgets/cycles';
import type { DateRange } from '@cashflow/core/calendar/dates';
import { decimalsOf } from '@cashflow/core/money/currencies';
import { countOf } from '@cashflow/core/text/plural';
import { lookBackOver } from '@cashflow/core/trends/lookBack';
import type { Suggestion } from '@cashflow/core/trends/suggestions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBudgetLook } from '@/hooks/useBudgets';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { billsLabel, isOver, periodNoun } from '@/lib/budgets/wording';
import { amountRule, moneyLabel } from '@/lib/locale/money';
import { textScale } from '@/lib/theme/platformText';
import { SPACE, TOUCH, WRAPPING_ROW } from '@/lib/theme/tokens';
import { FONTS } from '@/lib/theme/typography';
import { themedStyles } from '@/lib/theme/useColors';
import { PeriodStrip, STRIP_INSET } from './PeriodStrip';

interface Props {
  suggestion: Suggestion;
  ranges: readonly DateRange[];
  cycle: Cycle;
  /** Of the card that holds the row. */
  width: number;
  typed: { chosen: boolean; limit: string };
  error?: string;
  onTick: (chosen: boolean) => void;
  onType: (limit: string) => void;
}

export function SuggestionRow({
  suggestion,
  ranges,
  cycle,
  width,
  typed,
  error,
  onTick,
  onType,
}: Props): ReactNode {
  const styles = useStyles();
  const { currency } = useCurrentLedger();
  const { categoryId, spending, bills, openingMinor } = suggestion;
  const { name } = useBudgetLook()(categoryId);
  const limitMinor = amountRule(currency).safeParse(typed.limit).data ?? 0;
  const periods = lookBackOver(ranges, spending, { cycle, limitMinor, bills });
  const held = periods.filter((period) => !isOver(period)).length;
  const opening =
    openingMinor > 0 ? `, and starts with ${moneyLabel(openingMinor, currency)} extra to catch up` : '';
  const saving =
    bills.length > 0
      ? ` It rolls over, to put by ${moneyLabel(shareOfBills(bills, cycle), currency)} a ${periodNoun(cycle)} for ${billsLabel(bills)}${opening}.`
      : '';
  return (
    <View style={styles.row}>
      <View style={styles.top}>
        <Touchable
          role="checkbox"
          aria-checked={typed.chosen}
          aria-label={name}
          onPress={() => onTick(!typed.chosen)}
          style={styles.choice}
        >
          <Icon
            name={typed.chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={typed.chosen ? 'accent' : 'muted'}
          />
          <Text variant="strong" tone={typed.chosen ? 'text' : 'muted'} style={styles.name}>
            {name}
          </Text>
        </Touchable>
        <Input
          aria-label={`${name} limit (${currency})`}
          aria-invalid={!!error}
          inputMode={decimalsOf(currency) === 0 ? 'numeric' : 'decimal'}
          autoComplete="off"
          selectTextOnFocus
          value={typed.limit}
          onChangeText={onType}
          style={styles.limit}
        />
      </View>
      <PeriodStrip periods={periods} width={width - STRIP_INSET} />
      <Text variant="caption" tone={error ? 'expense' : 'muted'} role={error ? 'alert' : undefined}>
        {error ?? `Would have held in ${held} of ${countOf(periods.length, periodNoun(cycle))}.${saving}`}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: SPACE.rowX, paddingTop: SPACE.tight, paddingBottom: SPACE.rowY, gap: 6 },
  top: { ...WRAPPING_ROW, justifyContent: 'flex-end', columnGap: SPACE.tight },
  choice: {
    flexGrow: 1,
    flexBasis: 130 * textScale(),
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
  },
  name: { flexShrink: 1 },
  limit: {
    width: 104 * textScale(),
    maxWidth: '100%',
    minHeight: TOUCH,
    paddingHorizontal: SPACE.between,
    borderRadius: 12,
    backgroundColor: colors.page,
    fontFamily: FONTS.bold,
    textAlign: 'right',
  },
}));
