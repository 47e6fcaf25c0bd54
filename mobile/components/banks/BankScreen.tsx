import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { ReadOnlyNotice } from '@/components/ledgers/ReadOnlyNotice';
import { LogoSwitchCard } from '@/components/merchants/LogoSwitchCard';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Empty } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason, useRecords } from '@/hooks/useLedgers';
import { useReviewCount } from '@/hooks/useReviewCount';
import { openPaywall } from '@/lib/navigation/paywall';
import { transactionsHref } from '@/lib/transactions/filterParams';
import { ConnectButton } from './ConnectButton';
import { ConnectionCard } from './ConnectionCard';
import { ImportModeCard } from './ImportModeCard';
import { ReconnectBanner } from './ReconnectBanner';

const FOLD = { after: 770, each: 45 };

export function BankScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const readOnly = useReadOnlyReason(ledger);
  const waiting = useReviewCount(ledger.id);
  const connections = useRecords(ledger.id, 'connection').filter(({ status }) => status !== 'disconnected');

  return (
    <Screen title="Bank connections" accessory={<LedgerPill />}>
      <ReadOnlyNotice />
      <ReconnectBanner />
      {connections.length > 0 && !ledger.ownerIsPro && !readOnly && (
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          message="Bank sync is paused without Pro. It picks up where it stopped when you renew."
          action={{ label: 'Renew Pro', onPress: () => openPaywall('bank') }}
        />
      )}
      {connections.map((connection) => (
        <ConnectionCard key={connection.id} ledger={ledger} connection={connection} />
      ))}
      {connections.length > 0 ? (
        <ConnectButton ledger={ledger} another />
      ) : (
        <Card flush>
          <Empty
            icon="bank-outline"
            title="No bank connected"
            message={`${ledger.ownerIsPro ? 'A' : 'With Pro, a'} connected bank brings in your transactions and balances by itself.`}
          >
            <ConnectButton ledger={ledger} />
          </Empty>
        </Card>
      )}

      {!readOnly && (
        <Group>
          <Row
            icon="file-upload-outline"
            title="Import a statement"
            subtitle="CSV, Excel, OFX and more, on any plan"
            onPress={() => router.push('/import')}
          />
        </Group>
      )}

      <SectionHeading title="Imported transactions" />
      <LogoSwitchCard />
      <InViewFirst {...FOLD}>
        <SectionHeading title="Import mode" />
        <ImportModeCard ledger={ledger} />
        <SectionHeading title="More" />
        <Group>
          <Row icon="scale-balance" title="Accounts & net worth" onPress={() => router.push('/accounts')} />
          <Row
            icon="inbox-arrow-down"
            title="Review tray"
            value={waiting ? waiting.toLocaleString() : undefined}
            onPress={() => router.push('/review')}
          />
          <Row
            icon="swap-horizontal"
            title="Transfers"
            subtitle="Between your own accounts"
            onPress={() => router.push(transactionsHref({ status: 'transfer' }))}
          />
        </Group>
      </InViewFirst>
    </Screen>
  );
}
