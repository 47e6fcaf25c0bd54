import type { Ledger } from '@cashflow/core/model/rows';
import type { PreviewJoin, PreviewMatch, StatementPreview } from '@cashflow/core/statements/replies';
import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { Decision } from '@/components/review/Decision';
import { Remark } from '@/components/review/Remark';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import type { RowAnswers } from '@/lib/statements/upload';
import { joinSentence } from '@/lib/transactions/joinWording';
import { MatchSheet } from './MatchSheet';

interface Props {
  ledger: Ledger;
  preview: StatementPreview;
  answers: RowAnswers;
  onAnswer: (row: number, answer: RowAnswers[number]) => void;
}

/** The rows that will not simply be added: those that join typed ones, those left out, and transfers. */
export function PreviewMatches({ ledger, preview, answers, onAnswer }: Props): ReactNode {
  const [open, setOpen] = useState<'joins' | 'leftOut' | null>(null);
  const lookOf = useCategoryLook(ledger.id);
  const { joins, leftOut, transfers, joined, toJoin, duplicates, accounts } = preview;
  const omitted = duplicates - joined;
  const questions = joins.filter(({ isUnsure, row }) => isUnsure && !answers[row]).length;
  const putBack = leftOut.filter(({ row }) => answers[row] === 'keep').length;
  const overlaps = accounts.flatMap((account) => account.overlaps);
  if (joins.length + leftOut.length + omitted + transfers === 0) return null;

  function joinAnswer({ row, text, other, categoryId, isUnsure }: PreviewJoin): ReactNode {
    const answer = answers[row] ?? (isUnsure ? undefined : 'join');
    const sentence = joinSentence(other.text || lookOf(categoryId).name, other.date, !answer);
    return (
      <>
        <Remark
          icon={answer === 'keep' ? 'plus' : 'link-variant'}
          text={answer === 'keep' ? 'Added as a payment of its own.' : sentence}
          asks={!answer}
        />
        <Decision
          about={text}
          no={answer === 'keep' ? undefined : { label: 'Keep both', onPress: () => onAnswer(row, 'keep') }}
          yes={answer === 'join' ? undefined : { label: 'Join', onPress: () => onAnswer(row, 'join') }}
        />
      </>
    );
  }

  function leftOutAnswer({ row, text, other }: PreviewMatch): ReactNode {
    const isKept = answers[row] === 'keep';
    const where = other.text ? `Already in ${other.text}.` : 'Already in this ledger.';
    return (
      <>
        <Remark
          icon={isKept ? 'plus' : 'content-duplicate'}
          text={isKept ? 'Added as a payment of its own.' : where}
        />
        <Decision
          about={text}
          no={{
            label: isKept ? 'Leave out' : 'Put back',
            onPress: () => onAnswer(row, isKept ? undefined : 'keep'),
          }}
        />
      </>
    );
  }

  const sheet = { currency: ledger.currency, onClose: () => setOpen(null) };
  return (
    <>
      <Group>
        {joins.length > 0 && (
          <Row
            icon={questions > 0 ? 'help-circle-outline' : 'link-variant'}
            title={`${countOf(Math.max(joins.length, joined + toJoin), 'row')} that you typed or scheduled`}
            subtitle={
              questions > 0
                ? `${questions.toLocaleString()} to confirm, here or in the review tray`
                : 'Joined with the bank’s, to count once'
            }
            onPress={() => setOpen('joins')}
          />
        )}
        {omitted + putBack > 0 && (
          <Row
            icon="content-duplicate"
            title={`${omitted.toLocaleString()} already in ${overlaps.length === 1 ? overlaps[0] : 'this ledger'}`}
            subtitle={putBack > 0 ? `Left out. You put back ${putBack.toLocaleString()} more.` : 'Left out'}
            onPress={leftOut.length > 0 ? () => setOpen('leftOut') : undefined}
          />
        )}
        {transfers > 0 && (
          <Row
            icon="swap-horizontal"
            title={countOf(transfers, 'transfer')}
            subtitle="Neither income nor spending"
          />
        )}
      </Group>
      <MatchSheet
        {...sheet}
        title="The same payments?"
        open={open === 'joins'}
        matches={joins}
        renderAnswer={joinAnswer}
      />
      <MatchSheet
        {...sheet}
        title={omitted > leftOut.length ? `First ${leftOut.length} left out` : 'Left out'}
        open={open === 'leftOut'}
        matches={leftOut}
        renderAnswer={leftOutAnswer}
      />
    </>
  );
}
