import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useReviewCount } from '@/hooks/useReviewCount';

/** Leads to the review tray. Nothing while the tray is empty. */
export function ReviewBadge(): ReactNode {
  const count = useReviewCount(useCurrentLedger().id);
  if (!count) return null;
  return (
    <Group>
      <Row
        icon="inbox-arrow-down"
        title="Review tray"
        aria-label={`Review tray, ${countOf(count, 'transaction')}`}
        value={<Badge tone="accent" label={count.toLocaleString()} />}
        onPress={() => router.push('/review')}
      />
    </Group>
  );
}
