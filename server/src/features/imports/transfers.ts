import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { readsAsTransfer } from '../merchants/bankText';
import { daysAround, pairOff } from './pairing';

export const TRANSFER_DAYS = 5;

/** A posted transaction that could be one side of a payment between the ledger's own accounts. */
export interface TransferLeg {
  id: string;
  accountId: string | null;
  batchId: string | null;
  date: CalendarDate;
  amountMinor: number;
  text: string;
  transferHint: boolean;
  /** Paid to or by a known shop, or spent on a credit card. */
  isPurchase: boolean;
}

function crossesAccounts(a: TransferLeg, b: TransferLeg): boolean {
  return a.accountId === null && b.accountId === null ? a.batchId !== b.batchId : a.accountId !== b.accountId;
}

/** Pairs equal and opposite legs, money out first. At least one of each pair is `fresh`. */
export async function pairTransfers(
  fresh: readonly TransferLeg[],
  earlier: readonly TransferLeg[],
): Promise<[TransferLeg, TransferLeg][]> {
  const all = [...fresh, ...earlier];
  const marked = new Set(all.filter((leg) => leg.transferHint || readsAsTransfer(leg.text)));
  const amounts = new Set([...marked].map((leg) => Math.abs(leg.amountMinor)));
  const legs = all.filter((leg) => amounts.has(Math.abs(leg.amountMinor)));
  const outgoing = new Set(legs.filter((leg) => leg.amountMinor < 0));
  const incoming = new Set(legs.filter((leg) => leg.amountMinor > 0));
  const old = new Set(earlier);

  const bothSaySo = (a: TransferLeg, b: TransferLeg): boolean => marked.has(a) && marked.has(b);
  const oneSaysSo = (a: TransferLeg, b: TransferLeg): boolean =>
    (marked.has(a) ? !b.isPurchase : marked.has(b) && !a.isPurchase) &&
    a.accountId !== null &&
    b.accountId !== null;

  const pairOn = (evidence: typeof bothSaySo): Promise<[TransferLeg, TransferLeg][]> =>
    pairOff(outgoing, incoming, {
      rowKey: (leg) => -leg.amountMinor,
      otherKey: (leg) => leg.amountMinor,
      dayOffsets: daysAround(TRANSFER_DAYS),
      accepts: (a, b) => !(old.has(a) && old.has(b)) && crossesAccounts(a, b) && evidence(a, b),
    });
  return [...(await pairOn(bothSaySo)), ...(await pairOn(oneSaysSo))];
}
