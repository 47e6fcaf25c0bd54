import type { StatementQuestion } from '@cashflow/core/statements/reading';
import { hasValue, roughValueOf, type Direction } from './amountCells';
import { balanceMoves } from './balances';
import type { Evidence } from './evidence';
import type { Profile } from './profiles';
import { cellAt } from './table';
import { oneLine, quoted } from './text';
import type { Finding } from './types';
import { CARD_REPAYMENT_TEXT, isBalanceText, MONEY_IN_TEXT, REFUND_TEXT, saysMoneyIn } from './vocabulary';

const MOST_LABELS = 6;
const SIGN_OF = { in: 1, out: -1 };

const isNegative = ({ amount }: Evidence): boolean => amount?.sign === '-';
const isPriced = ({ amount }: Evidence): boolean => hasValue(amount);

/** Whether a column of labels gives the direction, both sides being unsigned. A minus then marks a reversal. */
function followsLabels(rows: readonly Evidence[]): boolean {
  const labelled = rows.filter((row) => row.direction && isPriced(row));
  if (labelled.length === 0) return false;
  const negatives = rows.filter(isNegative);
  const isUnsigned = (side: Direction): boolean => {
    const ofSide = labelled.filter(({ direction }) => direction === side);
    const reversals = ofSide.filter(isNegative).length;
    return reversals < ofSide.length / 2 && reversals <= Math.max(1, ofSide.length / 10);
  };
  return (
    negatives.length === 0 ||
    (negatives.every(({ direction }) => direction) && isUnsigned('in') && isUnsigned('out'))
  );
}

function movesOf(rows: readonly Evidence[]): Map<Evidence, number> {
  if (!rows.some(({ balance }) => balance)) return new Map();
  const sizes = rows.map(({ amount }) => Math.abs(roughValueOf(amount)));
  const moves = balanceMoves(
    rows.map(({ balance }) => roughValueOf(balance)),
    sizes,
  );
  return new Map(rows.flatMap((row, at) => (moves[at] ? [[row, moves[at]]] : [])));
}

/** Gives the sign of each row's amount: 1 for money in, -1 for money out, and 0 when nothing says. */
export function signReader(rows: readonly Evidence[], spending = ''): (row: Evidence) => number {
  const [, column, not, label] = /^(\d+)(!?)=(.*)$/.exec(spending) ?? [];
  const byLabels = !column && followsLabels(rows);
  let moves: Map<Evidence, number> | undefined;
  return (row) => {
    const written = isNegative(row) ? -1 : 1;
    if (row.amount?.direction) return SIGN_OF[row.amount.direction];
    if (column)
      return (oneLine(cellAt(row.cells, Number(column) - 1)) === label) === !not ? written : -written;
    if (spending === 'words') return saysMoneyIn(row.cells) ? 1 : -1;
    if (spending === 'labels' && row.direction) return SIGN_OF[row.direction];
    if (byLabels && row.direction) return SIGN_OF[row.direction] * written;
    if (spending === 'negative' || spending === 'positive')
      return spending === 'negative' ? written : -written;
    const move = (moves ??= movesOf(rows)).get(row);
    return move ? move * (spending === 'debt' ? -1 : 1) : Number(MONEY_IN_TEXT.test(row.text));
  };
}

/** A minus that raises the balance is money in, unless that balance is a debt. */
function minusRaisesBalance(rows: readonly Evidence[]): boolean {
  const dayOf = (row?: Evidence): string => row?.dates.certain ?? row?.dates.dmy ?? row?.dates.mdy ?? '';
  if (!rows.some(({ balance }) => balance)) return false;
  const inOrder = dayOf(rows[0]) > dayOf(rows.at(-1)) ? rows.toReversed() : rows;
  const balances = inOrder.map(({ balance }) => roughValueOf(balance));
  const against = inOrder.filter(
    ({ amount }, at) => (balances[at - 1] ?? NaN) - roughValueOf(amount) === balances[at],
  );
  return against.length > (rows.length - 1) / 2;
}

/** What the labels, signs and words of the rows show about the sign of spending. */
function shownSign(rows: readonly Evidence[]): string | undefined {
  const vote = (voters: readonly Evidence[], isOut: (row: Evidence) => boolean): string | undefined => {
    const forNegative = voters.filter((row) => isNegative(row) === isOut(row)).length;
    if (forNegative * 2 === voters.length) return undefined;
    return forNegative * 2 > voters.length ? 'negative' : 'positive';
  };
  const labelled = vote(
    rows.filter(({ direction }) => direction),
    ({ direction }) => direction === 'out',
  );
  if (labelled) return labelled;
  const negatives = rows.filter(isNegative).length;
  if (negatives === 0) return rows.every(({ text }) => MONEY_IN_TEXT.test(text)) ? 'negative' : undefined;
  if (negatives >= rows.length * 0.75) {
    // In a quiet month, a card's file holds little but its repayments and refunds.
    const isMoneyBack = ({ text }: Evidence): boolean =>
      CARD_REPAYMENT_TEXT.test(text) || REFUND_TEXT.test(text);
    const sample = rows.filter(isNegative).slice(0, 100);
    return sample.filter(isMoneyBack).length < sample.length / 2 ? 'negative' : undefined;
  }
  const [byRepayment, byWords] = [CARD_REPAYMENT_TEXT, MONEY_IN_TEXT].map((words) =>
    vote(
      rows.filter(({ text }) => words.test(text)),
      () => false,
    ),
  );
  // A business pays wages, so those words do not turn a file's signs round.
  if (!byRepayment && byWords === 'positive') return undefined;
  // A bank account makes an "automatic payment" too, among other payments with a minus.
  if (
    byRepayment === 'positive' &&
    negatives > rows.length / 2 &&
    rows.some(({ text }) => /automatic|direct debit/i.test(text))
  )
    return undefined;
  // A card's refunds have a minus, and so have a shop's.
  if (!byRepayment && !byWords && rows.some((row) => isNegative(row) && REFUND_TEXT.test(row.text)))
    return undefined;
  const isPlusIn = rows.some(
    (row) => row.amount?.sign === '+' || (!isNegative(row) && REFUND_TEXT.test(row.text)),
  );
  // Purchases are many and small, and a card's repayments few and large.
  const [minus = 0, plus = 0] = [true, false].map((side) => {
    const sizes = rows.flatMap((row) => (isNegative(row) === side ? Math.abs(roughValueOf(row.amount)) : []));
    return sizes.sort((a, b) => a - b)[sizes.length >> 1];
  });
  const looksSpent =
    negatives > rows.length / 2 ||
    (negatives === rows.length / 2 && (minus <= plus || rows.some(({ balance }) => balance)));
  return byRepayment ?? byWords ?? (looksSpent || isPlusIn ? 'negative' : undefined);
}

export function spendingQuestion(row: number, text: string, figure: string): StatementQuestion {
  const hasMinus = figure.startsWith('-');
  return {
    choice: 'spending',
    message: `The file does not show which sign spending has. Is row ${row}, ${quoted(text)} for ${figure}, money out or money in?`,
    options: [
      { value: hasMinus ? 'negative' : 'positive', label: 'Money out' },
      { value: hasMinus ? 'positive' : 'negative', label: 'Money in' },
    ],
  };
}

/** A column with a few short labels could be the direction, in words that we do not know. Each label may be money in. */
function labelOptions(rows: readonly Evidence[], unused: readonly Profile[]): StatementQuestion['options'] {
  const columns = unused.flatMap(({ index, heading, dates, looksPriced, directions, distinct }) => {
    if (dates > 0 || (looksPriced && directions === 0) || distinct.length > MOST_LABELS) return [];
    const labels = [...new Set(rows.map(({ cells }) => oneLine(cellAt(cells, index))))];
    const areFew = labels.length > 1 && labels.length <= MOST_LABELS;
    const repeat = labels.length < rows.length || (labels.length === 2 && !/\d/.test(labels.join()));
    const areLabels = areFew && repeat && labels.every((label) => /^(\D{0,24}|\d)$/.test(label));
    return areLabels ? { index, heading, labels } : [];
  });
  columns.sort((a, b) => a.labels.join().length - b.labels.join().length);
  return columns.slice(0, 2).flatMap(({ index, heading, labels }, rank) =>
    // Of three labels, two can be money in.
    (rank === 0 && labels.length === 3 ? ['', '!'] : ['']).flatMap((not) =>
      labels.map((label) => ({
        value: `${index + 1}${not}=${label}`,
        label: `Money in ${not ? 'unless' : 'where'} ${heading ? quoted(heading) : `column ${index + 1}`} ${label ? `says ${quoted(label)}` : 'is empty'}`,
      })),
    ),
  );
}

/** For unsigned amounts: the ways of telling their direction that the running balance, if there is one, allows. */
function findUnsigned(all: readonly Evidence[], unused: readonly Profile[]): Finding<string> | undefined {
  const rows = all.filter(isPriced);
  const moves = [...movesOf(all)];
  const falls = moves.filter(([, move]) => move < 0).length;
  const labels = labelOptions(rows, unused);
  const agreeing = (direction: number): string | undefined =>
    labels.find(({ value }) => {
      const signOf = signReader(rows, value);
      return moves.every(([row, move]) => signOf(row) === move * direction);
    })?.value;
  const ask = (message: string, options: StatementQuestion['options']): Finding<string> => ({
    question: { choice: 'spending', message: `The amounts in this file have no signs. ${message}`, options },
    // An earlier file may have had no labels, or only one.
    reusable: options.map(({ value }) => value).filter((value) => !/^(nega|posi)tive$/.test(value)),
  });
  if (moves.length >= rows.length / 2 && falls > 0) {
    // The oldest row has no balance before it, so only its words can show that it is money in.
    const isAllSpent = falls === moves.length && !rows.some(({ text }) => MONEY_IN_TEXT.test(text));
    if (falls > moves.length / 2) return { value: agreeing(1) ?? (isAllSpent ? 'positive' : 'balance') };
    return ask('Is its balance money that you have, or money that you owe?', [
      { value: agreeing(1) ?? 'balance', label: 'Money that I have' },
      { value: agreeing(-1) ?? 'debt', label: 'Money that I owe' },
    ]);
  }
  const worded = rows.slice(0, 1000).filter(({ cells }) => saysMoneyIn(cells)).length;
  if (worded > 0 && worded < rows.length)
    labels.push({ value: 'words', label: 'Pay, deposits, interest and refunds' });
  if (labels.length === 0) return undefined;
  return ask('Which rows are money in?', [
    { value: 'positive', label: 'None: it is all money out' },
    ...labels,
    { value: 'negative', label: 'All of them' },
  ]);
}

/** Among debits and credits, rows of one other kind are asked about. A transfer can run either way. */
function askAboutUnlabelled(rows: readonly Evidence[]): Finding<string> {
  const signOf = signReader(rows);
  const [first, ...rest] = rows.filter((row) => signOf(row) === 0);
  if (
    !first ||
    /transfer|neutral|不计|^[-/]?$/i.test(first.label) ||
    rest.some(({ label }) => label !== first.label)
  )
    return {};
  const text = first.label || first.text;
  return { question: spendingQuestion(first.row, text, first.amount?.figure ?? ''), reusable: [] };
}

/** Asks where many signs contradict their labels or both sides have one sign, and no balance sides with the signs. */
function askAboutLabels(rows: readonly Evidence[]): StatementQuestion | undefined {
  const labelled = rows.filter(({ direction }) => direction);
  const agreeing = labelled.filter((row) => isNegative(row) === (row.direction === 'out')).length;
  const areMany = Math.min(agreeing, labelled.length - agreeing) >= Math.max(2, labelled.length / 10);
  const haveOneSign =
    new Set(labelled.map(isNegative)).size < new Set(labelled.map((row) => row.direction)).size;
  if (!areMany && !haveOneSign) return undefined;
  if ([...movesOf(rows)].filter(([row, move]) => isNegative(row) === move < 0).length > rows.length * 0.75)
    return undefined;
  return {
    choice: 'spending',
    message:
      'The signs in this file disagree with its debit and credit labels. Which tell money out from money in?',
    options: [
      { value: 'labels', label: 'The labels' },
      { value: 'negative', label: 'The signs: a minus is money out' },
      { value: 'positive', label: 'The signs: a minus is money in' },
    ],
  };
}

/** How to tell money out from money in, for amounts that nothing labels as debit or credit. */
export function findSpending(
  all: readonly Evidence[],
  unused: readonly Profile[],
  remembered?: string,
): Finding<string> {
  const priced = all.filter((row) => row.isDated && isPriced(row));
  const rows = priced.filter(({ amount }) => !amount?.direction);
  const example = rows.find((row) => !isNegative(row) && !isBalanceText(row.text)) ?? rows[0];
  if (!example) return {};
  if (followsLabels(rows)) return askAboutUnlabelled(rows);
  const isUnsigned = !rows.some(isNegative);
  // A card statement marks only its credits with "CR", and some banks only their debits.
  const marked = new Set(isUnsigned ? priced.flatMap(({ amount }) => amount?.direction ?? []) : []);
  if (marked.size === 1) return { value: marked.has('in') ? 'positive' : 'negative' };

  const conflict = askAboutLabels(rows);
  if (conflict) return { question: conflict, reusable: ['labels'] };
  const unsigned = isUnsigned ? findUnsigned(all, unused) : undefined;
  if (unsigned) return unsigned;
  const guess = shownSign(rows);
  const shown = guess === 'negative' && minusRaisesBalance(rows) ? undefined : guess;
  if (shown && (remembered ?? shown) === shown) return { value: shown };
  const question = spendingQuestion(
    example.row,
    example.text,
    `${example.amount?.sign}${example.amount?.figure}`,
  );
  // Amounts with a few reversals among them can still have their direction in a column of two short words.
  const labels =
    rows.filter(isNegative).length <= rows.length / 4
      ? unused.filter(({ distinct }) => /^\S{1,8} \S{1,8}$/.test(distinct.join(' ')))
      : [];
  question.options.push(...labelOptions(rows, labels));
  // An earlier answer is not used where this file contradicts it.
  return { question, reusable: shown ? [] : undefined };
}
