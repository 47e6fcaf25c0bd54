import type { Ledger } from '../model/rows';
import {
  BUSINESS_CATEGORIES,
  DEFAULT_CATEGORIES,
  HOUSEHOLD_CATEGORIES,
  PALETTE,
  TRIP_CATEGORIES,
  type CategorySeed,
} from './categorySets';

export interface LedgerTemplate {
  name: string;
  icon: string;
  color: string;
  categories: readonly CategorySeed[];
  /** Where it differs from a ledger's defaults. */
  settings?: Partial<Pick<Ledger, 'rhythm' | 'isBusiness'>>;
}

export const LEDGER_TEMPLATES = {
  everyday: { name: 'Everyday', icon: 'wallet', color: PALETTE.indigo, categories: DEFAULT_CATEGORIES },
  household: { name: 'Household', icon: 'home', color: PALETTE.teal, categories: HOUSEHOLD_CATEGORIES },
  trip: {
    name: 'Trip',
    icon: 'airplane',
    color: PALETTE.sky,
    categories: TRIP_CATEGORIES,
    settings: { rhythm: 'whole' },
  },
  business: {
    name: 'Side business',
    icon: 'briefcase',
    color: PALETTE.amber,
    categories: BUSINESS_CATEGORIES,
    settings: { isBusiness: true },
  },
  blank: { name: 'Blank', icon: 'notebook', color: PALETTE.slate, categories: [] },
} satisfies Record<string, LedgerTemplate>;

export function templateOf(id: string): LedgerTemplate | undefined {
  return Object.entries(LEDGER_TEMPLATES).find(([own]) => own === id)?.[1];
}
