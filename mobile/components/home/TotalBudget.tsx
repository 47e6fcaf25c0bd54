import { ALL_TIME } from '@cashflow/core/ledgers/rhythm';
import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Spread } from '@/components/budgets/Spread';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { moneyLabel } from '@/lib/locale/money';
import { useColors } from '@/lib/theme/useColors';
import { useMatchingSum } from './useMatchingSum';

/** What is left of the total budget of a trip or a project. */
export function TotalBudget({ ledger }: { ledger: Ledger }): ReactNode {
  const colors = useColors();
  const { totalBudgetMinor, currency } = ledger;
  const sum = useMatchingSum(ledger.id, { from: ALL_TIME.start, to: ALL_TIME.end, status: 'posted' });
  const maySet = !useReadOnlyReason(ledger) && ledger.role === 'owner';
  if (!totalBudgetMinor) {
    return (
      maySet && (
        <Group>
          <Row icon="target" title="Set a total budget" onPress={() => router.push('/ledger/edit')} />
        </Group>
      )
    );
  }
  if (!sum) return <Skeleton height={76} />;
  const leftMinor = totalBudgetMinor - sum.expenseMinor;
  const isOver = leftMinor < 0;
  return (
    <Card role="group" aria-label="Total budget" wash={isOver ? undefined : ledger.color} alarming={isOver}>
      <Spread>
        <Text variant="strong" weight="bold" tabular tone={isOver ? 'expense' : 'text'}>
          {`${moneyLabel(Math.abs(leftMinor), currency)} ${isOver ? 'over' : 'left'}`}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {`Budget ${moneyLabel(totalBudgetMinor, currency)}`}
        </Text>
      </Spread>
      <ProgressBar
        label="Spent of the total budget"
        fraction={sum.expenseMinor / totalBudgetMinor}
        color={isOver ? colors.expenseBar : undefined}
      />
    </Card>
  );
}
