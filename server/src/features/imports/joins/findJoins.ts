import { JOIN_OFFSETS } from '@cashflow/core/transactions/joins';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { isSamePayee } from '../../merchants/bankText';
import type { Describer } from '../../merchants/describer';
import { pairOff } from '../pairing';
import { dayNumber, directionOf, groupedBy, isRound, type Payment } from '../payments';

/** Below this, two different purchases in a week often cost the same. */
const SMALL_MINOR = 1000;
/** Bounds the search for a rival on a day with very many rows of one amount. */
const MAX_RIVALS = 50;

/** A row that a person or a schedule made, and that no bank's row has joined. */
export interface TypedRow {
  id: string;
  accountId: string | null;
  date: CalendarDate;
  /** Positive is money in. */
  amountMinor: number;
  /** Its merchant's name and its note. */
  text: string;
  categoryId: string | null;
  isScheduled: boolean;
  isTransfer: boolean;
}

export interface Join<Bank extends Payment = Payment> {
  bank: Bank;
  typed: TypedRow;
  /** The user is to be asked. */
  isUnsure: boolean;
}

type Likeness = 'payee' | 'category' | 'nothing' | 'otherCategory' | 'otherPayee';

const isCatalogued = (merchantKey: string | null): boolean =>
  merchantKey !== null && !merchantKey.startsWith('~');

function likenessOf(bank: Payment, typed: TypedRow, describe: Describer): Likeness {
  const { merchantKey, merchantName, categoryId } = bank.description;
  if (typed.text) {
    const noted = describe(typed.text, directionOf(typed)).merchantKey;
    const isSame =
      (noted !== null && noted === merchantKey) ||
      [bank.text, merchantName].some((name) => name && isSamePayee(typed.text, name));
    if (isSame) return 'payee';
    if (isCatalogued(noted)) return isCatalogued(merchantKey) ? 'otherPayee' : 'otherCategory';
  }
  if (typed.categoryId === null || categoryId === null) return 'nothing';
  return typed.categoryId === categoryId ? 'category' : 'otherCategory';
}

function isSure(bank: Payment, typed: TypedRow, likeness: Likeness): boolean {
  if (typed.accountId && bank.accountId && typed.accountId !== bank.accountId) return false;
  if (likeness === 'payee') return true;
  if (typed.isScheduled) return likeness !== 'otherCategory' || !isRound(bank);
  // A bank books a purchase on its day or later.
  if (dayNumber(typed) - dayNumber(bank) > 1) return false;
  if (likeness === 'category') return true;
  if (isRound(bank)) return likeness === 'nothing' && (typed.isTransfer || typed.accountId !== null);
  return likeness === 'nothing' || Math.abs(bank.amountMinor) >= SMALL_MINOR;
}

/** Matches banks' rows with typed ones of the same amount and direction, one to one, the likest first. */
export async function findJoins<Bank extends Payment & { partedFrom?: string | null }>(
  bankRows: readonly Bank[],
  typedRows: readonly TypedRow[],
  describe: Describer,
): Promise<Join<Bank>[]> {
  if (typedRows.length === 0) return [];
  const amounts = new Set(typedRows.map(({ amountMinor }) => amountMinor));
  const banks = new Set(bankRows.filter(({ amountMinor }) => amounts.has(amountMinor)));
  const typed = new Set(typedRows);

  const found: (Join<Bank> & { likeness: Likeness })[] = [];
  for (const likeness of ['payee', 'category', 'nothing', 'otherCategory'] as const) {
    const pairs = await pairOff(banks, typed, {
      rowKey: ({ amountMinor }) => amountMinor,
      otherKey: ({ amountMinor }) => amountMinor,
      dayOffsets: JOIN_OFFSETS,
      accepts: (bank, other) =>
        bank.partedFrom !== other.id && likenessOf(bank, other, describe) === likeness,
    });
    for (const [bank, other] of pairs)
      found.push({ bank, typed: other, likeness, isUnsure: !isSure(bank, other, likeness) });
  }

  // Where only the amount speaks, another merchant's row of that amount could be the one.
  const left = groupedBy(banks, (bank) => `${dayNumber(bank)} ${bank.amountMinor}`);
  const hasRival = ({ bank, typed: row }: Join<Bank>): boolean =>
    JOIN_OFFSETS.some((offset) =>
      left
        .get(`${dayNumber(row) - offset} ${row.amountMinor}`)
        ?.slice(0, MAX_RIVALS)
        .some(({ description }) => description.merchantKey !== bank.description.merchantKey),
    );
  return found.map(({ likeness, ...join }) => ({
    ...join,
    isUnsure: join.isUnsure || (likeness !== 'payee' && likeness !== 'category' && hasRival(join)),
  }));
}
