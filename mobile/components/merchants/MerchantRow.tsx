import type { Transaction } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryAvatar } from '@/components/entries/EntryAvatar';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useMerchantName } from '@/hooks/useMerchants';

/** Who an imported entry was with, over the bank's own words. It opens the merchant. */
export function MerchantRow({ entry }: { entry: Transaction }): ReactNode {
  const name = useMerchantName(entry);
  const { merchantKey: key, bankText } = entry;
  if (!name && !bankText) return null;
  return (
    <Group>
      <Row
        title={name ?? 'From your bank'}
        subtitle={bankText ?? undefined}
        leading={<EntryAvatar entry={entry} />}
        onPress={key ? () => router.push({ pathname: '/merchant/[key]', params: { key } }) : undefined}
      />
    </Group>
  );
}
