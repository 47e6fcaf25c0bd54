import type { Direction, Transaction } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { MerchantGate } from '@/components/merchants/MerchantGate';
import { useTotalOf } from '@/components/merchants/useTotalOf';
import { useTransactionList } from '@/components/transactions/useTransactionList';
import { Group } from '@/components/ui/Group';
import { ListScreen } from '@/components/ui/ListScreen';
import { Empty } from '@/components/ui/States';
import { useBook, useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useMerchantName } from '@/hooks/useMerchants';
import { MerchantFiguresCard } from './MerchantFiguresCard';
import { MerchantSettings } from './MerchantSettings';
import { MerchantTrend } from './MerchantTrend';
import { RegularPaymentRow } from './RegularPaymentRow';
import { useRegularPayments } from './useRegularPayments';

const NOTHING_LISTED = (
  <Empty
    icon="tray-full"
    title="Nothing to list yet"
    message="This merchant’s transactions are waiting for review, or were dismissed."
  />
);

export function MerchantScreen({
  askedKey,
  askedType,
}: {
  askedKey: string;
  askedType: Direction;
}): ReactNode {
  const merchantKey = useBook(useCurrentLedger().id).merchants.mainKey(askedKey);
  return (
    <MerchantGate merchantKey={merchantKey} type={askedType}>
      {(typical) => <MerchantTransactions merchantKey={merchantKey} typical={typical} />}
    </MerchantGate>
  );
}

function MerchantTransactions({
  merchantKey,
  typical,
}: {
  merchantKey: string;
  typical: Transaction;
}): ReactNode {
  const ledger = useCurrentLedger();
  const writable = useReadOnlyReason(ledger) === null;
  const name = useMerchantName(typical);
  const type = useTotalOf(typical);
  const list = useTransactionList(ledger, { merchantKey }, { empty: NOTHING_LISTED });
  const regular = useRegularPayments(ledger, merchantKey).data ?? [];
  const edit = (): void => router.push({ pathname: '/merchant/correct', params: { key: merchantKey } });
  return (
    <ListScreen
      title={name ?? 'Merchant'}
      accessory={<LedgerPicker ledger={ledger} />}
      actions={[writable && { icon: 'pencil-outline', label: 'Edit merchant', onPress: edit }]}
      list={list}
      rowsLater
    >
      <MerchantFiguresCard ledger={ledger} merchantKey={merchantKey} type={type} typical={typical} />
      {regular.length > 0 && (
        <Group>
          {regular.map((payment, place) => (
            <RegularPaymentRow key={place} onOwnPage ledger={ledger} payment={payment} />
          ))}
        </Group>
      )}
      <MerchantTrend ledger={ledger} merchantKey={merchantKey} type={type} typical={typical} />
      {writable && <MerchantSettings ledgerId={ledger.id} merchantKey={merchantKey} type={type} />}
    </ListScreen>
  );
}
