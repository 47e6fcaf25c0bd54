import { PURPOSE_IDS, purposeChain, PURPOSES, type Purpose } from '@cashflow/core/purposes/purposes';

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

function findSector(purpose: Purpose): Sector {
  if (PURPOSES[purpose].kind === 'transfer') return 'finance';
  const broader = purposeChain(purpose).flatMap((each) => SECTORS.find((sector) => sector === each) ?? []);
  return EXCEPTIONS[purpose] ?? broader[0] ?? 'none';
}

const SECTOR_OF = new Map(PURPOSE_IDS.map((purpose) => [purpose, findSector(purpose)]));

export const sectorOf = (purpose: Purpose | null): Sector => (purpose ? SECTOR_OF.get(purpose)! : 'finance');

const NEIGHBOURS = new Set([
  'fuel groceries',
  'eating_out groceries',
  'groceries shopping',
  'health shopping',
]);

/** One firm may be in both: a filling station sells food, and a chemist is a shop. */
export const isNearSector = (a: Sector, b: Sector): boolean =>
  a === b || NEIGHBOURS.has([a, b].sort().join(' '));
