import type { Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useMerchantName } from '@/hooks/useMerchants';
import { openMerchant } from '@/lib/merchants/links';
import { useTotalOf } from './useTotalOf';

/** Who a transaction was with, over the bank's own words. It opens the merchant. */
export function MerchantRow({ transaction }: { transaction: Transaction }): ReactNode {
  const name = useMerchantName(transaction);
  const { merchantKey: key, bankText } = transaction;
  const type = useTotalOf(transaction);
  if (!name && !bankText) return null;
  return (
    <Group>
      <Row
        title={name ?? 'From your bank'}
        subtitle={bankText ?? undefined}
        leading={<TransactionAvatar transaction={transaction} />}
        onPress={key ? () => openMerchant(key, type) : undefined}
      />
    </Group>
  );
}
