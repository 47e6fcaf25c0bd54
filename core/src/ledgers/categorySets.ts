import type { Category } from '../model/rows';
import { PURPOSES, type Purpose } from '../purposes/purposes';

export type CategorySeed = Pick<Category, 'name' | 'kind' | 'icon' | 'color'> &
  Partial<Pick<Category, 'purpose'>>;

/** For ledgers and categories. Green and red are left to money. */
export const PALETTE = {
  indigo: '#6366F1',
  violet: '#8B5CF6',
  purple: '#A855F7',
  fuchsia: '#C026D3',
  pink: '#EC4899',
  orange: '#EA6A12',
  amber: '#D99008',
  brown: '#A1724E',
  olive: '#849324',
  teal: '#0FA394',
  cyan: '#0E8CA8',
  sky: '#0EA5E9',
  blue: '#3473E6',
  slate: '#64748B',
} as const;

/** A category for a purpose, with the purpose's own name and icon unless others are given. */
export function seedFor(
  purpose: Purpose,
  color: string,
  name = PURPOSES[purpose].label,
  icon = PURPOSES[purpose].icon,
): CategorySeed {
  return { name, kind: PURPOSES[purpose].kind === 'income' ? 'income' : 'expense', icon, color, purpose };
}

export const DEFAULT_CATEGORIES: readonly CategorySeed[] = [
  seedFor('groceries', PALETTE.teal),
  seedFor('eating_out', PALETTE.orange),
  seedFor('transport', PALETTE.blue),
  seedFor('fuel', PALETTE.brown),
  seedFor('shopping', PALETTE.pink),
  seedFor('housing', PALETTE.indigo),
  seedFor('bills', PALETTE.amber),
  seedFor('subscriptions', PALETTE.violet),
  seedFor('health', PALETTE.fuchsia),
  seedFor('leisure', PALETTE.olive),
  seedFor('travel', PALETTE.sky),
  seedFor('insurance', PALETTE.cyan),
  seedFor('cash', PALETTE.purple),
  seedFor('fees', PALETTE.brown),
  seedFor('other', PALETTE.slate),
  seedFor('pay', PALETTE.cyan),
  seedFor('refund', PALETTE.purple),
  seedFor('other_income', PALETTE.slate),
];

export const HOUSEHOLD_CATEGORIES: readonly CategorySeed[] = [
  seedFor('groceries', PALETTE.teal),
  seedFor('housing', PALETTE.indigo),
  seedFor('bills', PALETTE.amber),
  seedFor('subscriptions', PALETTE.violet),
  seedFor('insurance', PALETTE.sky),
  seedFor('repairs', PALETTE.brown),
  seedFor('home', PALETTE.slate, 'Furniture'),
  seedFor('shopping', PALETTE.pink),
  seedFor('children', PALETTE.purple),
  seedFor('pets', PALETTE.olive),
  seedFor('transport', PALETTE.blue),
  seedFor('eating_out', PALETTE.orange),
  seedFor('health', PALETTE.fuchsia),
  seedFor('leisure', PALETTE.cyan),
  seedFor('travel', PALETTE.sky),
  seedFor('cash', PALETTE.brown),
  seedFor('other', PALETTE.slate),
  seedFor('contributions', PALETTE.cyan),
  seedFor('pay', PALETTE.teal),
  seedFor('refund', PALETTE.purple),
  seedFor('other_income', PALETTE.slate),
];

export const TRIP_CATEGORIES: readonly CategorySeed[] = [
  seedFor('travel', PALETTE.sky),
  seedFor('lodging', PALETTE.indigo),
  seedFor('eating_out', PALETTE.orange),
  seedFor('groceries', PALETTE.teal),
  seedFor('transport', PALETTE.blue),
  seedFor('leisure', PALETTE.olive, 'Activities', 'camera'),
  seedFor('shopping', PALETTE.pink),
  seedFor('cash', PALETTE.purple),
  seedFor('fees', PALETTE.amber),
  seedFor('other', PALETTE.slate),
  seedFor('contributions', PALETTE.cyan, 'Trip fund', 'piggy-bank'),
  seedFor('refund', PALETTE.purple),
];

export const BUSINESS_CATEGORIES: readonly CategorySeed[] = [
  seedFor('software', PALETTE.violet),
  seedFor('electronics', PALETTE.blue, 'Equipment'),
  seedFor('supplies', PALETTE.brown),
  seedFor('workspace', PALETTE.indigo),
  seedFor('advertising', PALETTE.pink),
  seedFor('services', PALETTE.orange, 'Contractors', 'account-hard-hat'),
  seedFor('travel', PALETTE.sky),
  seedFor('food', PALETTE.fuchsia, 'Meals', 'silverware-fork-knife'),
  seedFor('insurance', PALETTE.cyan),
  seedFor('fees', PALETTE.amber),
  seedFor('tax', PALETTE.olive),
  seedFor('other', PALETTE.slate),
  seedFor('client_work', PALETTE.cyan),
  seedFor('sales', PALETTE.teal),
  seedFor('refund', PALETTE.purple),
];
