import { daysBetween } from '../calendar/dates';
import type { Ledger, Transaction } from '../model/rows';
import { foldText } from '../text/fold';
import type { MatchingRows } from './ledgerTransfers';

/** How long money may take from one ledger's account to the other's. */
export const DAYS_BETWEEN_SIDES = 4;

const OWN_MONEY =
  /\b(drawings?|draw|owners?|directors?|top.?up|own account|privatentnahme|entnahme|\w*einlage|umbuchung|apport|traspaso|giroconto|priveopname)\b/;
/** These say how money went, and two unrelated rows can share them. */
const COMMON_WORDS = new Set(
  'payment payments faster transfer from with card bank credit debit direct standing order online mobile sepa'.split(
    ' ',
  ),
);

/** Whether a row is free to become one side. A bank can still change a pending one. */
export function mayLink(row: Transaction): boolean {
  const isDismissed = row.reviewState === 'dismissed' && !row.isTransfer;
  return !row.deletedAt && row.otherSideId === null && row.bankState === 'posted' && !isDismissed;
}

const textOf = ({ merchantName, bankText, note }: Transaction): string =>
  foldText([merchantName, bankText, note].filter(Boolean).join(' '));

const wordsOf = (text: string): string[] =>
  text.split(/[\s!-@[-`{-~]+/).filter((word) => word.length > 3 && !COMMON_WORDS.has(word));

/** Equal and opposite amounts are not enough: the rent that one ledger pays can equal an invoice in another. */
function readAsOne({ from, to }: MatchingRows, nameOf: (ledgerId: string) => string): boolean {
  const [sent, received] = [textOf(from), textOf(to)];
  if (OWN_MONEY.test(`${sent} ${received}`) || (from.isTransfer && to.isTransfer)) return true;
  const [sentWords, receivedWords] = [wordsOf(sent), wordsOf(received)];
  const share = (words: string[], others: string[]): boolean => words.some((word) => others.includes(word));
  return (
    share(sentWords, [...receivedWords, ...wordsOf(nameOf(to.ledgerId))]) ||
    share(receivedWords, wordsOf(nameOf(from.ledgerId)))
  );
}

/** Of rows with equal and opposite amounts, those worth offering: newest first, and no row twice. */
export function linkOffers(
  candidates: readonly MatchingRows[],
  ledgers: readonly Pick<Ledger, 'id' | 'name'>[],
): MatchingRows[] {
  const nameOf = (ledgerId: string): string =>
    foldText(ledgers.find(({ id }) => id === ledgerId)?.name ?? '');
  const gap = ({ from, to }: MatchingRows): number => Math.abs(daysBetween(from.date, to.date));
  // A row whose other side is on another account of its own ledger is explained already.
  const isFree = (row: Transaction): boolean => mayLink(row) && !row.linkDeclined && row.pairedWith === null;
  const taken = new Set<string>();
  return candidates
    .filter((pair) => isFree(pair.from) && isFree(pair.to) && readAsOne(pair, nameOf))
    .sort((a, b) => gap(a) - gap(b))
    .filter(({ from, to }) => !taken.has(from.id) && !taken.has(to.id) && taken.add(from.id).add(to.id))
    .sort((a, b) => daysBetween(a.from.date, b.from.date));
}
