import { daysLeftToRestore } from '@cashflow/core/ledgers/retention';
import type { Ledger } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDevice, useDeviceState } from '@/hooks/useDevice';
import { useMayAddLedger } from '@/hooks/useNewLedger';
import { useServerQuery } from '@/hooks/useServerQuery';
import { showError, showToast } from '@/lib/feedback/toast';
import { openPaywall } from '@/lib/navigation/paywall';
import { LedgerRow } from './LedgerRow';

/** Only the server knows these. Nothing is shown while there are none. */
export function DeletedLedgers(): ReactNode {
  const device = useDevice();
  const mayAdd = useMayAddLedger();
  // A deletion that is still in the queue is listed once it has been sent.
  const settled = useDeviceState(({ queue }) => queue.every(({ refusal }) => refusal));
  const offline = useDeviceState(({ syncProblem }) => syncProblem?.offline === true);
  const deleted = useServerQuery<{ ledgers: Ledger[] }>('/ledgers/deleted', { enabled: settled && !offline });
  const restore = useMutation({
    async mutationFn({ id }: Ledger) {
      await device.api.post(`/ledgers/${id}/restore`);
      await Promise.all([device.sync(), deleted.refetch()]);
    },
    onSuccess: (_, { name }) => showToast(`${name} is restored`),
    onError: (error) => showError(error),
  });

  const ledgers = deleted.data?.ledgers ?? [];
  if (ledgers.length === 0)
    return offline ? <Note>Recently deleted ledgers are listed when you are online.</Note> : null;
  return (
    <>
      <SectionHeading title="Recently deleted" />
      <Group>
        {ledgers.map((ledger) => (
          <LedgerRow
            key={ledger.id}
            ledger={ledger}
            subtitle={`${countOf(daysLeftToRestore(ledger.deletedAt ?? '', deleted.dataUpdatedAt), 'day')} left`}
            value={
              <Button
                compact
                kind="tonal"
                label="Restore"
                aria-label={`Restore ${ledger.name}`}
                busy={restore.isPending && restore.variables.id === ledger.id}
                onPress={() => (mayAdd ? restore.mutate(ledger) : openPaywall('restore'))}
              />
            }
          />
        ))}
      </Group>
    </>
  );
}
