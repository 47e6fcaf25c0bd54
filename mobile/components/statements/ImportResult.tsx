import { monthEnd, monthStart, type DateRange } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import type { StatementResult } from '@cashflow/core/statements/replies';
import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SortingPrompt } from '@/components/sorting/SortingPrompt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { goBack } from '@/lib/navigation/goBack';
import { transactionsHref } from '@/lib/transactions/filterParams';
import { SkippedRows } from './SkippedRows';
import { UndoButton } from './UndoButton';

interface Props {
  ledger: Ledger;
  fileName: string;
  result: StatementResult;
  /** The file's first and last date. */
  range: DateRange;
  onClose: () => void;
}

export function ImportResult({ ledger, fileName, result, range, onClose }: Props): ReactNode {
  const { id, added, duplicates, joined, toJoin, transfers, refunds, skipped } = result;
  const waitsForAll = ledger.importMode === 'review' && added > transfers;
  const needsReview = waitsForAll || toJoin > 0;
  const details = [
    waitsForAll && 'They count once you accept them in the review tray.',
    !waitsForAll &&
      toJoin > 0 &&
      `The review tray asks about ${toJoin.toLocaleString()} that you may have typed.`,
    added > 0 && joined > 0 && `${countOf(joined, 'more was', 'more were')} joined with what you typed.`,
    duplicates > joined && `${countOf(duplicates - joined, 'was', 'were')} already in this ledger.`,
    transfers > 0 && `${countOf(transfers, 'transfer is', 'transfers are')} kept out of the totals.`,
    refunds > 0 && `${countOf(refunds, 'refund lowers its category', 'refunds lower their categories')}.`,
  ];
  const onlyJoined =
    joined > 0 ? `${countOf(joined, 'transaction')} joined with yours` : 'Nothing new to add';

  return (
    <Screen title="Import" footer={<Button label="Done" onPress={goBack} />}>
      <Card>
        <Empty
          icon="check"
          title={added > 0 ? `${countOf(added, 'transaction')} added to ${ledger.name}` : onlyJoined}
          message={details.filter(Boolean).join(' ')}
        />
      </Card>
      <SkippedRows rows={skipped} />
      <Group>
        {needsReview ? (
          <Row icon="inbox-outline" title="Open the review tray" onPress={() => router.push('/review')} />
        ) : (
          <Row
            icon="chart-line"
            title="See trends"
            onPress={() =>
              router.dismissTo(`/insights?from=${monthStart(range.start)}&to=${monthEnd(range.end)}`)
            }
          />
        )}
        <Row
          icon="format-list-bulleted"
          title="See transactions"
          onPress={() => router.push(transactionsHref({ from: range.start, to: range.end }))}
        />
        <Row icon="file-plus-outline" title="Import another file" onPress={onClose} />
      </Group>
      {/* It comes once the rows have synced, so above the others it would move them under the finger. */}
      <SortingPrompt ledger={ledger} />
      {id && (
        <UndoButton
          ledgerId={ledger.id}
          past={{ id, fileName, added, joined }}
          label="Undo import"
          onUndone={onClose}
        />
      )}
    </Screen>
  );
}
