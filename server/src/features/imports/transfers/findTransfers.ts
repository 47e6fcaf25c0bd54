import { inBatches } from '../../../writes/store';
import type { Evidence } from '../evidence';
import { daysAround, pairOff } from '../pairing';
import { isRound, type Payment } from '../payments';
import { holdsSavings, sideOf, standsAlone, type Side } from './sides';

/** The longest that money takes from one account to another. */
export const TRANSFER_DAYS = 5;

export interface Leg extends Payment {
  side: Side;
}

export interface Transfers {
  pairs: [paid: Leg, received: Leg][];
  /** The fresh payments that found no other side. */
  unpaired: Leg[];
}

type PairTest = (paid: Leg, received: Leg, evidence: Evidence) => boolean;

const readsAsOne = ({ side }: Leg): boolean => standsAlone(side) || side === 'toIssuer' || side === 'unnamed';

function nameOneParty(a: Leg, b: Leg, { wordingOf }: Evidence): boolean {
  const [fewer = [], more = []] = [a, b]
    .map((leg) => wordingOf(leg).names.filter((name) => name.length > 2))
    .sort((x, y) => x.length - y.length);
  return fewer.length > 0 && fewer.every((name) => more.includes(name));
}

/** Equal and opposite amounts are never enough. These are the further reasons, surest first. */
const PAIR_TESTS: PairTest[] = [
  (paid, received) => paid.side === 'toIssuer' && received.side === 'repaid',
  (paid, received) =>
    readsAsOne(paid) &&
    readsAsOne(received) &&
    !(paid.side === 'saved' && received.side === 'repaid') &&
    !(paid.side === 'toIssuer' && received.side === 'saved'),
  (paid, received) => paid.transferHint && received.transferHint,
  // A card was repaid, and a firm that sells nothing got that amount, or anyone got one that is not round.
  (paid, received, { wordingOf }) => {
    const { says } = wordingOf(paid);
    const isToFirm = says.has('company') || says.has('bank');
    return received.side === 'repaid' && paid.side !== 'saved' && (isToFirm || !isRound(paid));
  },
  // What a card issuer or a bank was paid arrives in an account whose kind is only a guess, or is not round.
  (paid, received, { accounts, wordingOf }) => {
    const account = accounts.get(received.accountId);
    const mayBeCard =
      !account || (account.fingerprint === null && !account.connectionId && !account.isKindChosen);
    const isToBank =
      paid.side === 'toIssuer' || (paid.side === 'unnamed' && wordingOf(paid).says.has('bank'));
    return isToBank && received.side !== 'saved' && (mayBeCard || !isRound(paid));
  },
  // A transfer in the user's own name: to their savings, or with that name on both sides.
  (paid, received, evidence) =>
    [paid, received].some((leg, index) => {
      const other = index === 0 ? received : paid;
      if (leg.side !== 'named') return false;
      const reachesSavings = readsAsOne(other) && holdsSavings(evidence.accounts.get(other.accountId));
      return reachesSavings || nameOneParty(leg, other, evidence);
    }),
];

function crossesAccounts(a: Payment, b: Payment): boolean {
  return a.accountId === null && b.accountId === null ? a.batchId !== b.batchId : a.accountId !== b.accountId;
}

function meanPurchases(payments: readonly Payment[]): Map<string | null, number> {
  const sums = new Map<string | null, { total: number; count: number }>();
  for (const { accountId, amountMinor } of payments) {
    if (amountMinor > 0) continue;
    const sum = sums.get(accountId) ?? { total: 0, count: 0 };
    sums.set(accountId, { total: sum.total - amountMinor, count: sum.count + 1 });
  }
  return new Map([...sums].map(([accountId, { total, count }]) => [accountId, total / count]));
}

/** At least one side of each pair is `fresh`. */
export async function findTransfers(
  fresh: readonly Payment[],
  earlier: readonly Payment[],
  evidence: Evidence,
): Promise<Transfers> {
  const usual = meanPurchases(fresh);
  const legsOf = (payments: readonly Payment[]): Leg[] =>
    payments.flatMap((payment) => {
      const side = sideOf(payment, evidence, usual.get(payment.accountId) ?? 0);
      return side === 'never' ? [] : Object.assign({ side }, payment);
    });
  const legs: Leg[] = [];
  for await (const batch of inBatches(fresh)) legs.push(...legsOf(batch));
  const old = new Set(legsOf(earlier));

  const all = [...legs, ...old];
  const amounts = new Set(all.map(({ amountMinor }) => amountMinor));
  // Every pair has a side that reads as a transfer, and few amounts do.
  const telling = new Set(
    all.flatMap(({ side, amountMinor }) => (side === 'unknown' ? [] : Math.abs(amountMinor))),
  );
  const opposed = all.filter(
    ({ amountMinor }) => amounts.has(-amountMinor) && telling.has(Math.abs(amountMinor)),
  );
  const paid = new Set(opposed.filter(({ amountMinor }) => amountMinor < 0));
  const received = new Set(opposed.filter(({ amountMinor }) => amountMinor > 0));
  let pairs: Transfers['pairs'] = [];
  for (const test of PAIR_TESTS) {
    const found = await pairOff(paid, received, {
      rowKey: (leg) => -leg.amountMinor,
      otherKey: (leg) => leg.amountMinor,
      dayOffsets: daysAround(TRANSFER_DAYS),
      accepts: (a, b) => !(old.has(a) && old.has(b)) && crossesAccounts(a, b) && test(a, b, evidence),
    });
    pairs = pairs.concat(found);
  }
  const paired = new Set(pairs.flat());
  return { pairs, unpaired: legs.filter((leg) => !paired.has(leg)) };
}
