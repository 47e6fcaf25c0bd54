import type { Purpose } from '@cashflow/core/purposes/purposes';
import type { Line } from './lines';
import { businessOf } from './rowBusiness';
import { isKnownShop, type Seller } from './seller';
import { spreadOver } from './spread';

// A card or an account can have a name such as "ATM Card" or "Fee Free", which its bank then prints on every row.

const LINES_READ = 60;
const ENOUGH_CHAINS = 5;
/** A real fee or round-up after each purchase is half of the rows. */
const MOST = 3 / 4;

/** The purpose that the bank's words would give to most payments at chains, and that they therefore cannot mean. */
export function learnIdlePurpose(lines: Line[], partyOf: (line: Line) => Seller): Purpose | undefined {
  const chainsOf = new Map<Purpose | undefined, Seller['merchant'][]>();
  for (const line of spreadOver(lines, LINES_READ)) {
    const seller = partyOf(line);
    if (!isKnownShop(seller)) continue;
    const asUnknown = { ...seller, merchant: null, purpose: null };
    const purpose = businessOf(asUnknown, line, { type: 'expense' })?.purpose;
    chainsOf.set(purpose, [...(chainsOf.get(purpose) ?? []), seller.merchant]);
  }
  const payments = [...chainsOf.values()].flat().length;
  const isIdle = (chains: Seller['merchant'][]): boolean =>
    chains.length > payments * MOST && new Set(chains).size >= ENOUGH_CHAINS;
  return [...chainsOf].find(([, chains]) => isIdle(chains))?.[0];
}
