import { ACCOUNT_KIND_LABELS } from '@cashflow/core/banks/accountKinds';
import { signedBalance } from '@cashflow/core/banks/netWorth';
import { daysBetween } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import type { Account, Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/hooks/useToday';
import { dateLabel } from '@/lib/locale/dates';
import { transactionsHref } from '@/lib/transactions/filterParams';
import { ACCOUNT_ICONS } from './icons';

interface Props {
  ledger: Ledger;
  account: Account;
  /** A button follows it, in the chevron's place. */
  hasButton?: boolean;
}

export function AccountRow({ ledger, account, hasButton }: Props): ReactNode {
  const { id, name, kind, currency } = account;
  const balance = signedBalance(account);
  const isForeign = currency !== ledger.currency;
  const today = useToday(ledger);
  const balanceDate = dateInZone(new Date(account.updatedAt), ledger.timeZone);
  const isOld = balance !== null && daysBetween(balanceDate, today) > 1;
  const label = ACCOUNT_KIND_LABELS[kind];
  const facts = [label !== name && label, isOld && `Balance of ${dateLabel(balanceDate, 'day')}`];
  return (
    <Row
      icon={ACCOUNT_ICONS[kind]}
      iconColor={ledger.color}
      title={name}
      subtitle={
        isForeign
          ? `In ${currency}, so left out of this ${ledger.currency} ledger`
          : facts.filter(Boolean).join(' · ')
      }
      value={balance === null ? undefined : <Money amountMinor={balance} currency={currency} />}
      trailing={balance === null && !hasButton ? undefined : null}
      onPress={isForeign ? undefined : () => router.push(transactionsHref({ accountId: id }))}
    />
  );
}
