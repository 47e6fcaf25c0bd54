import type { Category } from '@cashflow/core/model/rows';
import { CURRENCIES } from '@cashflow/core/money/currencies';
import { DEVICE_CURRENCY } from '@/lib/locale/device';
import type { Option } from '@/components/ui/OptionSheet';

const FIRST_CURRENCIES = [DEVICE_CURRENCY, 'EUR', 'USD', 'GBP'];
const rankOf = (code: string): number =>
  FIRST_CURRENCIES.includes(code) ? FIRST_CURRENCIES.indexOf(code) : FIRST_CURRENCIES.length;

export const CURRENCY_OPTIONS: readonly Option<string>[] = [...CURRENCIES]
  .sort((a, b) => rankOf(a.code) - rankOf(b.code))
  .map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export function categoryOptions(
  categories: readonly Pick<Category, 'id' | 'name' | 'icon' | 'color'>[],
): Option<string>[] {
  return categories.map(({ id, name, icon, color }) => ({ value: id, label: name, icon, iconColor: color }));
}

export function namedOptions(rows: readonly { id: string; name: string }[]): Option<string>[] {
  return rows.map(({ id, name }) => ({ value: id, label: name }));
}
