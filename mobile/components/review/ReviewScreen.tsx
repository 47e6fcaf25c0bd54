import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { ReadOnlyNotice } from '@/components/ledgers/ReadOnlyNotice';
import { DayHeading } from '@/components/transactions/DayHeading';
import { useTransactionList } from '@/components/transactions/useTransactionList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/ListScreen';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { useOncePerTap } from '@/hooks/useOncePerTap';
import { useReviewCount } from '@/hooks/useReviewCount';
import { transactionsHref } from '@/lib/transactions/filterParams';
import { ReviewItem } from './ReviewItem';
import { useReviewActions } from './useReviewActions';

const WHEN_EMPTY = {
  review: 'New imports will wait here for your approval.',
  auto: 'This ledger accepts its imports automatically.',
};

const SHOW_DISMISSED = (
  <Button
    compact
    kind="text"
    label="Dismissed transactions"
    onPress={() => router.push(transactionsHref({ status: 'dismissed' }))}
  />
);

export function ReviewScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const count = useReviewCount(ledger.id) ?? 0;
  const { acceptAll } = useReviewActions(ledger.id);
  const [accepting, setAccepting] = useState(false);
  const once = useOncePerTap();
  const mayDecide = !useReadOnlyReason(ledger) && count > 0;
  const empty = (
    <Card flush>
      <Empty icon="check-all" title="All caught up" message={WHEN_EMPTY[ledger.importMode]} />
    </Card>
  );
  const list = useTransactionList(
    ledger,
    { status: 'needs_review' },
    {
      empty,
      renderItem: (item) =>
        item.kind === 'day' ? (
          <DayHeading ledger={ledger} date={item.date} />
        ) : (
          <ReviewItem
            ledger={ledger}
            transaction={item.transaction}
            first={item.first}
            last={item.last}
            once={once}
          />
        ),
    },
  );

  function acceptEverything(): void {
    setAccepting(true);
    void acceptAll().finally(() => setAccepting(false));
  }

  return (
    <ListScreen
      title="Review tray"
      accessory={<LedgerPill />}

      footer={
        mayDecide ? <Button label="Accept all" busy={accepting} onPress={acceptEverything} /> : undefined
      }
      list={{ ...list, ListFooterComponent: SHOW_DISMISSED }}
    >
      <ReadOnlyNotice />
      {count > 0 && (
        <Text variant="caption" tone="muted" align="center">
          {count.toLocaleString()} not counted yet.{mayDecide && ' Tap one to edit it.'}
        </Text>
      )}
    </ListScreen>
  );
}
