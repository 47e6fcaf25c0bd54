import type { Category } from '../model/rows';

export type CategorySeed = Pick<Category, 'name' | 'kind' | 'icon' | 'color'>;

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

const expense = (name: string, icon: string, color: string): CategorySeed => ({
  name,
  kind: 'expense',
  icon,
  color,
});
const income = (name: string, icon: string, color: string): CategorySeed => ({
  name,
  kind: 'income',
  icon,
  color,
});

export const DEFAULT_CATEGORIES: readonly CategorySeed[] = [
  expense('Groceries', 'cart', PALETTE.teal),
  expense('Eating out', 'silverware-fork-knife', PALETTE.orange),
  expense('Transport', 'bus', PALETTE.blue),
  expense('Fuel', 'gas-station', PALETTE.brown),
  expense('Shopping', 'shopping', PALETTE.pink),
  expense('Housing', 'home', PALETTE.indigo),
  expense('Bills', 'flash', PALETTE.amber),
  expense('Subscriptions', 'autorenew', PALETTE.violet),
  expense('Health', 'heart-pulse', PALETTE.fuchsia),
  expense('Leisure', 'ticket', PALETTE.olive),
  expense('Travel', 'airplane', PALETTE.sky),
  expense('Other', 'dots-horizontal', PALETTE.slate),
  income('Salary', 'briefcase', PALETTE.cyan),
  income('Refunds', 'cash-refund', PALETTE.purple),
  income('Other income', 'cash-plus', PALETTE.slate),
];

export const HOUSEHOLD_CATEGORIES: readonly CategorySeed[] = [
  expense('Groceries', 'cart', PALETTE.teal),
  expense('Housing', 'home', PALETTE.indigo),
  expense('Bills', 'flash', PALETTE.amber),
  expense('Subscriptions', 'autorenew', PALETTE.violet),
  expense('Insurance', 'shield-check', PALETTE.sky),
  expense('Repairs', 'hammer-wrench', PALETTE.brown),
  expense('Furniture', 'sofa', PALETTE.pink),
  expense('Children', 'baby-carriage', PALETTE.fuchsia),
  expense('Pets', 'paw', PALETTE.olive),
  expense('Transport', 'bus', PALETTE.blue),
  expense('Eating out', 'silverware-fork-knife', PALETTE.orange),
  expense('Other', 'dots-horizontal', PALETTE.slate),
  income('Contributions', 'account-cash', PALETTE.cyan),
  income('Refunds', 'cash-refund', PALETTE.purple),
];

export const TRIP_CATEGORIES: readonly CategorySeed[] = [
  expense('Travel', 'airplane', PALETTE.sky),
  expense('Lodging', 'bed', PALETTE.indigo),
  expense('Eating out', 'silverware-fork-knife', PALETTE.orange),
  expense('Groceries', 'cart', PALETTE.teal),
  expense('Transport', 'bus', PALETTE.blue),
  expense('Activities', 'camera', PALETTE.olive),
  expense('Shopping', 'shopping', PALETTE.pink),
  expense('Other', 'dots-horizontal', PALETTE.slate),
  income('Trip fund', 'piggy-bank', PALETTE.cyan),
  income('Refunds', 'cash-refund', PALETTE.purple),
];

export const BUSINESS_CATEGORIES: readonly CategorySeed[] = [
  expense('Software', 'application-cog', PALETTE.violet),
  expense('Equipment', 'laptop', PALETTE.blue),
  expense('Supplies', 'package-variant', PALETTE.brown),
  expense('Workspace', 'office-building', PALETTE.indigo),
  expense('Marketing', 'bullhorn', PALETTE.pink),
  expense('Contractors', 'account-hard-hat', PALETTE.orange),
  expense('Travel', 'airplane', PALETTE.sky),
  expense('Fees', 'percent', PALETTE.amber),
  expense('Tax', 'bank', PALETTE.olive),
  expense('Other', 'dots-horizontal', PALETTE.slate),
  income('Client work', 'handshake', PALETTE.cyan),
  income('Sales', 'storefront', PALETTE.teal),
  income('Refunds', 'cash-refund', PALETTE.purple),
];
