import { readOnlyReason } from '@cashflow/core/plans/access';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { openPaywall } from '@/lib/navigation/paywall';
import { useLedgerActions } from './useLedgerActions';

/** Says why the current ledger cannot be edited, and offers the way out. Nothing when it can. */
export function ReadOnlyNotice(): ReactNode {
  const ledger = useCurrentLedger();
  const { setArchived } = useLedgerActions();
  const isOwner = ledger.role === 'owner';
  switch (readOnlyReason(ledger)) {
    case 'viewer':
      return (
        <Banner
          icon="eye-outline"
          message="You are a viewer here. Only its owner and editors can make changes."
        />
      );
    case 'locked':
      return (
        <Banner
          tone="warning"
          icon="lock-outline"
          message="Without Pro, only your default ledger can be edited. Everything here is kept."
          action={{ label: 'Renew Pro', onPress: () => openPaywall('locked') }}
        />
      );
    case 'archived':
      return (
        <Banner
          icon="archive-outline"
          message="This ledger is archived, so it is read-only."
          action={isOwner ? { label: 'Bring back', onPress: () => setArchived(ledger, false) } : undefined}
        />
      );
    case null:
      return null;
  }
}
