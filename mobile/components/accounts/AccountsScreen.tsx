import type { Account } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { ConnectButton } from '@/components/banks/ConnectButton';
import { ReconnectBanner } from '@/components/banks/ReconnectBanner';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Empty } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason, useRecords } from '@/hooks/useLedgers';
import { instantLabel } from '@/lib/locale/dates';
import { AccountRow } from './AccountRow';
import { FileAccountRow } from './FileAccountRow';
import { NetWorthChart } from './NetWorthChart';
import { NetWorthSummary } from './NetWorthSummary';

export function AccountsScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const isWritable = useReadOnlyReason(ledger) === null;
  const accounts = [...useRecords(ledger.id, 'account')].sort((a, b) => a.name.localeCompare(b.name));
  const connections = useRecords(ledger.id, 'connection').filter(({ status }) => status !== 'disconnected');
  const unconnected = accounts.filter(
    ({ connectionId }) => !connections.some(({ id }) => id === connectionId),
  );

  const section = (key: string, title: string, listed: Account[], note: string | null): ReactNode =>
    listed.length > 0 && (
      <Fragment key={key}>
        <SectionHeading title={title} />
        <Group>
          {listed.map((account) => {
            const Line = isWritable && account.connectionId === null ? FileAccountRow : AccountRow;
            return <Line key={account.id} ledger={ledger} account={account} />;
          })}
        </Group>
        {note ? <Note>{note}</Note> : null}
      </Fragment>
    );

  return (
    <Screen
      title="Accounts & net worth"
      accessory={<LedgerPill />}
      actions={[{ icon: 'bank-outline', label: 'Bank connections', onPress: () => router.navigate('/bank') }]}
    >
      <ReconnectBanner />
      {connections.length === 0 ? (
        <Card flush>
          <Empty
            icon="scale-balance"
            title="Connect a bank to track net worth"
            message="What you have, less what you owe, recorded every day."
          >
            <ConnectButton ledger={ledger} />
          </Empty>
        </Card>
      ) : (
        <>
          <NetWorthSummary ledger={ledger} accounts={accounts} />
          <NetWorthChart ledger={ledger} />
        </>
      )}
      {connections.map(({ id, institutionName, lastSyncAt }) =>
        section(
          id,
          institutionName,
          accounts.filter(({ connectionId }) => connectionId === id),
          lastSyncAt && `Last synced ${instantLabel(lastSyncAt)}`,
        ),
      )}
      {section('none', 'Not connected', unconnected, 'These have transactions, but no balance.')}
    </Screen>
  );
}
