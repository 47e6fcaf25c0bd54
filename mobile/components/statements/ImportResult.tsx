import { monthEnd, monthStart, type DateRange } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import type { StatementResult } from '@cashflow/core/statements/replies';
import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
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
  const { id, added, duplicates, transfers, skipped } = result;
  const needsReview = ledger.importMode === 'review' && added > transfers;
  const details = [
    needsReview && 'They count once you accept them in the review tray.',
    duplicates > 0 && `Already in this ledger: ${duplicates.toLocaleString()}.`,
    transfers > 0 &&
      `Transfers between your accounts, kept out of the totals: ${transfers.toLocaleString()}.`,
  ];

  return (
    <Screen title="Import" footer={<Button label="Done" onPress={goBack} />}>
      <Card>
        <Empty
          icon="check"
          title={
            added > 0 ? `${countOf(added, 'transaction')} added to ${ledger.name}` : 'Nothing new to add'
          }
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
      {id && (
        <UndoButton
          ledgerId={ledger.id}
          past={{ id, fileName, added }}
          label="Undo import"
          onUndone={onClose}
        />
      )}
    </Screen>
  );
}
