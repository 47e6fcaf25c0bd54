import type { DateRange } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { movedSum } from '@/lib/db/transferQueries';
import { moneyLabel } from '@/lib/locale/money';
import { SPACE, TOUCH } from '@/lib/theme/tokens';
import { transactionsHref } from '@/lib/transactions/filterParams';

/** The money that income and expense leave out. It opens the transfers. */
export function MovedLine({ ledger, range }: { ledger: Ledger; range: DateRange }): ReactNode {
  const filter = { from: range.start, to: range.end, status: 'transfer' } as const;
  const { data: movedMinor } = useLedgerQuery(
    ledger.id,
    ['movedSum', filter],
    (scope) => movedSum(scope, filter),
    {
      keepPrevious: true,
    },
  );
  if (!movedMinor) return null;
  return (
    <Touchable onPress={() => router.push(transactionsHref(filter))} style={styles.line}>
      <Icon name="swap-horizontal" size={18} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.words}>
        {`${moneyLabel(movedMinor, ledger.currency)} moved in transfers`}
      </Text>
      <Icon name="chevron-right" size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -SPACE.tight,
    marginBottom: -SPACE.between,
  },
  words: { flexShrink: 1 },
});
