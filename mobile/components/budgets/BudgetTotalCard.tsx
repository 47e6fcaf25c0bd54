import type { Usage } from '@cashflow/core/budgets/history';
import { paceOf } from '@cashflow/core/budgets/pace';
import type { DateRange } from '@cashflow/core/calendar/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { balanceLabel, isOver, paceLabel, spentLabel } from '@/lib/budgets/wording';
import { moneyLabel } from '@/lib/locale/money';
import { themedStyles } from '@/lib/theme/useColors';
import { BudgetBar } from './BudgetBar';
import { Spread } from './Spread';

/** Several budgets of one period, added up. */
export function BudgetTotalCard({ total }: { total: Usage & DateRange }): ReactNode {
  const styles = useStyles();
  const ledger = useCurrentLedger();
  const today = useToday(ledger);
  const over = isOver(total);
  const pace = over ? null : paceOf(total, today);
  return (
    <Card wash={ledger.color}>
      <View style={styles.figures}>
        <Text tabular variant="figure" tone={over ? 'expense' : 'text'}>
          {balanceLabel(total, ledger.currency, total.end < today)}
        </Text>
        <Text tabular tone="muted">
          {spentLabel(total, ledger.currency)}
        </Text>
      </View>
      <BudgetBar label="All budgets" usage={total} pace={pace} />
      {pace ? (
        <Spread>
          <Text tabular variant="label" weight="semibold">
            {moneyLabel(pace.perDayMinor, ledger.currency)} a day
          </Text>
          <View style={styles.key}>
            <View style={styles.marker} />
            <Text variant="caption" tone="muted" style={styles.keyText}>
              {paceLabel(pace, ledger.currency)}
            </Text>
          </View>
        </Spread>
      ) : null}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { gap: 2 },
  key: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 6, maxWidth: '100%' },
  keyText: { flexShrink: 1 },
  marker: { width: 2, height: 12, borderRadius: 1, backgroundColor: colors.text },
}));
