import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { useOfferNotice } from './useOffers';

export function OffersRow({ count }: { count?: number }): ReactNode {
  return (
    <Row
      icon="check-decagram-outline"
      title="Check your totals"
      subtitle="Find transfers, refunds and doubles"
      value={count && <Badge tone="accent" label={count.toLocaleString()} />}
      onPress={() => router.push('/offers')}
    />
  );
}

/** Shows in a ledger with likely corrections, until someone has looked at them once. */
export function OffersPrompt({ ledger }: { ledger: Ledger }): ReactNode {
  const count = useOfferNotice(ledger.id, useReadOnlyReason(ledger) === null);
  if (count === 0) return null;
  return (
    <Group>
      <OffersRow count={count} />
    </Group>
  );
}
