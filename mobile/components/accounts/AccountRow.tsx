import { ACCOUNT_KIND_LABELS } from '@cashflow/core/banks/accountKinds';
import { signedBalance } from '@cashflow/core/banks/netWorth';
import type { Account, Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { transactionsHref } from '@/lib/transactions/filterParams';

const ICONS: Record<Account['kind'], string> = {
  depository: 'wallet-outline',
  investment: 'chart-line',
  credit: 'credit-card-outline',
  loan: 'hand-coin-outline',
};

export function AccountRow({ ledger, account }: { ledger: Ledger; account: Account }): ReactNode {
  const { id, name, kind, currency } = account;
  const balance = signedBalance(account);
  const isForeign = currency !== ledger.currency;
  return (
    <Row
      icon={ICONS[kind]}
      iconColor={ledger.color}
      title={name}
      subtitle={
        isForeign
          ? `In ${currency}, so left out of this ${ledger.currency} ledger`
          : ACCOUNT_KIND_LABELS[kind]
      }
      value={balance === null ? undefined : <Money amountMinor={balance} currency={currency} />}
      trailing={balance === null ? undefined : null}
      onPress={isForeign ? undefined : () => router.push(transactionsHref({ accountId: id }))}
    />
  );
}
