import { readOnlyReason } from '@cashflow/core/plans/access';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDevice, useDeviceState } from '@/hooks/useDevice';
import { instantLabel } from '@/lib/locale/dates';
import type { QueuedOperation } from '@/lib/sync/queue';
import { strandedIn } from '@/lib/sync/rehome';
import { describeOperation } from './describeOperation';
import { SyncCard } from './SyncCard';
import { useSyncActions } from './useSyncActions';

const NEEDS_PRO = 402;

export function QueuedCard({ queued }: { queued: QueuedOperation }): ReactNode {
  const { operation, refusal } = queued;
  const { title, lines, place } = describeOperation(queued, useDevice().store.getState());
  const { retry, discard } = useSyncActions();
  const needsPro = refusal?.status === NEEDS_PRO;
  return (
    <SyncCard
      title={title}
      badge={<Badge label={refusal ? 'Refused' : 'Waiting'} tone={refusal ? 'expense' : 'muted'} />}
      lines={lines}
      caption={[instantLabel(new Date(operation.at).toISOString()), place].filter(Boolean).join(' · ')}
      reason={
        refusal
          ? `${refusal.message}${needsPro ? ' This is sent by itself once you have Pro.' : ''}`
          : undefined
      }
    >
      {refusal && (
        <>
          <Button compact kind="text" destructive label="Discard" onPress={() => discard(queued)} />
          <Button compact kind="text" label="Retry" onPress={() => retry(queued)} />
          {needsPro && (
            <Button compact kind="tonal" label="See Pro" onPress={() => router.navigate('/paywall')} />
          )}
          <SaveElsewhere refused={queued} />
        </>
      )}
    </SyncCard>
  );
}

/** Shown for new transactions, when another ledger in their currency can take them. */
function SaveElsewhere({ refused }: { refused: QueuedOperation }): ReactNode {
  const [open, setOpen] = useState(false);
  const { saveTo } = useSyncActions();
  const ledgers = useDeviceState((state) => state.ledgers);
  const stranded = strandedIn(
    refused,
    useDeviceState(({ queue }) => queue),
  );
  const targets = ledgers.filter(
    (ledger) =>
      ledger.currency === stranded?.currency &&
      !readOnlyReason(ledger) &&
      refused.operation.changes.every(({ ledgerId }) => ledgerId !== ledger.id),
  );
  if (!stranded || targets.length === 0) return null;
  return (
    <>
      <Button compact kind="tonal" label="Save to another ledger" onPress={() => setOpen(true)} />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Save to"
        options={targets.map(({ id, name, icon, color }) => ({
          value: id,
          label: name,
          icon,
          iconColor: color,
        }))}
        onChange={(chosen) =>
          targets.filter(({ id }) => id === chosen).forEach((ledger) => void saveTo(ledger, stranded))
        }
      />
    </>
  );
}
