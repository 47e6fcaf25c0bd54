import type { Purpose } from '@cashflow/core/purposes/purposes';
import type { Line } from './lines';
import { businessOf } from './rowBusiness';
import { sells, type Seller } from './seller';

// A card or an account can have a name such as "ATM Card" or "Fee Free", which its bank then prints on every row.

const LINES_READ = 60;
const ENOUGH_CHAINS = 5;
/** A real fee or round-up after each purchase is half of the rows. */
const MOST = 3 / 4;

/** The purpose that the bank's words would give to most payments at chains, and that they therefore cannot mean. */
export function learnIdlePurpose(lines: Line[], partyOf: (line: Line) => Seller): Purpose | undefined {
  const step = Math.ceil(lines.length / LINES_READ);
  const chainsOf = new Map<Purpose | undefined, string[]>();
  for (const line of lines.filter((_, at) => at % step === 0)) {
    const seller = partyOf(line);
    if (!seller.merchant || !sells(seller.purpose)) continue;
    const asUnknown = { ...seller, merchant: null, purpose: null };
    const purpose = businessOf(asUnknown, line, { type: 'expense' })?.purpose;
    chainsOf.set(purpose, [...(chainsOf.get(purpose) ?? []), seller.merchant.id]);
  }
  const payments = [...chainsOf.values()].flat().length;
  const isIdle = (chains: string[]): boolean =>
    chains.length > payments * MOST && new Set(chains).size >= ENOUGH_CHAINS;
  return [...chainsOf].find(([, chains]) => isIdle(chains))?.[0];
}
