import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ExportRows } from '@/components/export/ExportRows';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDeviceState } from '@/hooks/useDevice';
import { useBook, useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { preferredLedger } from '@/lib/sync/state';
import { CurrencyRow } from './CurrencyRow';
import { LedgerPill } from './LedgerPill';
import { ledgerCaption, LedgerRow } from './LedgerRow';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { rhythmName } from './RhythmFields';
import { useLedgerActions } from './useLedgerActions';

const open = (href: Href) => (): void => router.push(href);
const countIfAny = ({ length }: readonly unknown[]): string | undefined =>
  length > 0 ? String(length) : undefined;

export function LedgerSettings(): ReactNode {
  const ledger = useCurrentLedger();
  const { rows } = useBook(ledger.id);
  const readOnly = useReadOnlyReason(ledger);
  const isDefault = useDeviceState((state) => preferredLedger(state)?.id === ledger.id);
  const { makeDefault, setArchived } = useLedgerActions();
  const caption = ledgerCaption(ledger, isDefault);
  const manages = ledger.role === 'owner' && readOnly !== 'expired';
  const editable = manages && !readOnly;

  return (
    <Screen title="Ledger settings" accessory={<LedgerPill />}>
      <ReadOnlyNotice />
      <Group>
        <LedgerRow
          ledger={ledger}
          subtitle={caption}
          trailing={editable ? <Icon name="pencil-outline" size={20} tone="muted" /> : null}
          aria-label={`Edit ${ledger.name}, ${caption}`}
          onPress={editable ? open('/ledger/edit') : undefined}
        />
        <CurrencyRow ledger={ledger} editable={editable} />
        <Row
          icon="calendar-range"
          title="Period"
          value={rhythmName(ledger)}
          onPress={editable ? open('/ledger/edit') : undefined}
        />
        {(!isDefault || ledger.locked) && !ledger.archivedAt && readOnly !== 'expired' && (
          <Row
            icon="star-outline"
            title="Make this my default"
            subtitle={manages ? 'Widgets show it, and it stays editable without Pro.' : 'Widgets show it.'}
            trailing={null}
            onPress={() => makeDefault(ledger)}
          />
        )}
      </Group>
      <Group>
        <Row
          icon="shape-outline"
          title="Categories"
          value={countIfAny(rows.category)}
          onPress={open('/ledger/categories')}
        />
        <Row icon="tag-outline" title="Tags" value={countIfAny(rows.tag)} onPress={open('/ledger/tags')} />
        <Row icon="storefront-outline" title="Merchants" onPress={open('/merchants')} />
        <Row icon="history" title="History" onPress={open('/ledger/history')} />
        <Row icon="swap-horizontal" title="Between ledgers" onPress={open('/ledger/transfers')} />
        <Row icon="file-chart-outline" title="Report" onPress={open('/ledger/report')} />
        <Row icon="delete-restore" title="Recently deleted" onPress={open('/ledger/deleted')} />
        <Row icon="autorenew" title="Recurring" value={countIfAny(rows.rule)} onPress={open('/recurring')} />
        <Row icon="account-multiple-outline" title="Members" onPress={open('/ledger/members')} />
      </Group>
      <InViewFirst after={800}>
        <SectionHeading title="Bank" />
        <Group>
          <Row
            icon="bank-outline"
            title="Bank connections"
            subtitle="Import mode and merchant logos"
            onPress={open('/bank')}
          />
          <Row icon="scale-balance" title="Accounts & net worth" onPress={open('/accounts')} />
          {!readOnly && (
            <Row icon="file-upload-outline" title="Import a statement" onPress={open('/import')} />
          )}
        </Group>
        <ExportRows ledgerId={ledger.id} />
        {manages && (
          <Group>
            {!ledger.archivedAt && (
              <Row
                icon="archive-outline"
                title="Archive ledger"
                subtitle="For a finished ledger. It keeps its history, and you can bring it back."
                trailing={null}
                onPress={() => setArchived(ledger, true)}
              />
            )}
            <Row
              destructive
              icon="trash-can-outline"
              title="Delete ledger"
              onPress={open('/ledger/delete')}
            />
          </Group>
        )}
      </InViewFirst>
    </Screen>
  );
}
