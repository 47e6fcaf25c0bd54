import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useCurrentLedger, useRecords } from '@/hooks/useLedgers';
import { useBankAccess } from './useBankAccess';
import { useBankActions } from './useBankActions';

/** One banner for each bank of the current ledger that needs a new sign-in. */
export function ReconnectBanner(): ReactNode {
  const ledger = useCurrentLedger();
  const { link } = useBankActions(ledger);
  const { mayLink, paused } = useBankAccess(ledger);
  const connections = useRecords(ledger.id, 'connection');
  if (paused) return null;
  return connections
    .filter(({ status }) => status === 'needs_reauth')
    .map(({ id, institutionName }) => (
      <Banner
        key={id}
        tone="warning"
        icon="bank-off-outline"
        title={institutionName}
        message={`${mayLink ? 'Sign' : 'The ledger’s owner must sign'} in again to keep importing.`}
        action={mayLink ? { label: 'Reconnect', onPress: () => void link({ connectionId: id }) } : undefined}
      />
    ));
}
