import { purposeChain, PURPOSES, type Purpose } from '@cashflow/core/purposes/purposes';

/** A broad line of business. A merchant's name does not come with the trade words of another one. */
export type Sector = (typeof SECTORS)[number] | 'finance' | 'none';

/** The first of these that stands in for a purpose is its sector. */
const SECTORS = [
  'groceries',
  'eating_out',
  'fuel',
  'transport',
  'travel',
  'health',
  'subscriptions',
  'leisure',
  'shopping',
  'bills',
] as const satisfies Purpose[];

const EXCEPTIONS: Partial<Record<Purpose, Sector>> = {
  flights: 'travel',
  car_hire: 'travel',
  phone: 'bills',
  mortgage: 'finance',
  loan: 'finance',
  advertising: 'subscriptions',
};

export function sectorOf(purpose: Purpose | null): Sector {
  if (purpose === null || PURPOSES[purpose].kind === 'transfer') return 'finance';
  const chain: readonly string[] = purposeChain(purpose);
  return (
    EXCEPTIONS[purpose] ??
    (chain.find((each) => SECTORS.some((sector) => sector === each)) as Sector) ??
    'none'
  );
}

const NEIGHBOURS = new Set([
  'fuel groceries',
  'eating_out groceries',
  'groceries shopping',
  'health shopping',
]);

/** One firm may be in both: a filling station sells food, and a chemist is a shop. */
export const isNearSector = (a: Sector, b: Sector): boolean =>
  a === b || NEIGHBOURS.has([a, b].sort().join(' '));
