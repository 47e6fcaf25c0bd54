import type { Transaction } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useMerchantName } from '@/hooks/useMerchants';

/** Who an imported transaction was with, over the bank's own words. It opens the merchant. */
export function MerchantRow({ transaction }: { transaction: Transaction }): ReactNode {
  const name = useMerchantName(transaction);
  const { merchantKey: key, bankText } = transaction;
  if (!name && !bankText) return null;
  return (
    <Group>
      <Row
        title={name ?? 'From your bank'}
        subtitle={bankText ?? undefined}
        leading={<TransactionAvatar transaction={transaction} />}
        onPress={key ? () => router.push({ pathname: '/merchant/[key]', params: { key } }) : undefined}
      />
    </Group>
  );
}
