import { useEffect } from 'react';
import { useDevice } from '@/hooks/useDevice';
import { showToast } from '@/lib/feedback/toast';

/** Says so when a shared ledger leaves the device, since another one takes its place on screen. */
export function useLostAccessToast(): void {
  const { store } = useDevice();
  useEffect(
    () =>
      store.subscribe(({ ledgers }, before) => {
        const lost = before.ledgers.filter(
          ({ id, role }) => role !== 'owner' && !ledgers.some((held) => held.id === id),
        );
        if (lost.length > 0)
          showToast(`You no longer have access to ${lost.map(({ name }) => name).join(', ')}`);
      }),
    [store],
  );
}
