import type { Account } from '@cashflow/core/model/rows';
import { foldText } from '@cashflow/core/text/fold';
import { wordingReader } from './payments';

type Kind = Account['kind'];

const KIND_WORDS: readonly (readonly [RegExp, Kind])[] = [
  [/\b(checking|chequing|current|savings|debit|prepaid|giro\w*|credit union)\b/, 'depository'],
  [/\b(loan|mortgage|heloc)\b/, 'loan'],
  [/\b(credit|\w*card|visa|amex|kreditkarte|tarjeta|cartao)\b/, 'credit'],
  [/\b(brokerage|invest\w*|ira|roth|401\(?k|pension|retirement|stocks?)\b/, 'investment'],
];

/** What the name of an account, or of its file, says that it is. */
export function kindNamed(name: string): Kind | undefined {
  const words = foldText(name).replaceAll('_', ' ');
  return KIND_WORDS.find(([pattern]) => pattern.test(words))?.[1];
}

/** Only a current account sends or takes these. */
const CURRENT_ACCOUNT_WORDS =
  /\b(standing order|faster payments?|bacs|bgc|fpi|fpo|cheque|dauerauftrag|zelle)\b/i;
/** Enough to tell, however long the file is. */
const ROWS_READ = 1000;

interface Line {
  amountMinor: number;
  text: string;
  categoryName?: string;
}

/** Wages and savings show a current account. A card's money in is its repayments, which name no payer. */
export function kindShownBy(lines: readonly Line[]): 'depository' | 'credit' | undefined {
  const wordingOf = wordingReader();
  const read = lines
    .slice(0, ROWS_READ)
    .map((line) => ({ ...line, ...wordingOf({ text: line.text, remarks: line.categoryName ?? '' }) }));
  const [credits, debits] = [
    read.filter((line) => line.amountMinor > 0),
    read.filter((line) => line.amountMinor < 0),
  ];
  const isCurrent =
    credits.some(({ says }) => says.has('pay') && !says.has('bankItem')) ||
    debits.some(
      ({ says, names }) =>
        says.has('transfer') && (says.has('savings') || says.has('creditCard')) && names.length === 0,
    ) ||
    debits.some(({ text }) => CURRENT_ACCOUNT_WORDS.test(text));
  if (isCurrent) return 'depository';

  const payees = new Set(debits.map(({ names }) => names[0]));
  let lead = 0;
  for (const { says, names, text, amountMinor } of credits) {
    const isThanked = says.has('thanks') && (says.has('payment') || names.length === 0);
    const isBare = names.length === 0 && (says.has('payment') || says.has('creditCard'));
    const isMoneyBack = says.has('refund') || says.has('bankItem') || payees.has(names[0]);
    if (isThanked || (isBare && debits.length > 0 && !CURRENT_ACCOUNT_WORDS.test(text))) lead += amountMinor;
    else if (!isMoneyBack) lead -= amountMinor;
  }
  return lead > 0 ? 'credit' : undefined;
}
