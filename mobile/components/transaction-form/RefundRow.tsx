import type { Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { openNewTransaction } from '@/lib/navigation/newTransaction';

export function RefundRow({ expense }: { expense: Transaction }): ReactNode {
  return (
    <Group>
      <Row
        icon="cash-refund"
        title="Record a refund"
        onPress={() => openNewTransaction({ refundOf: expense }, 'replace')}
      />
    </Group>
  );
}
