import { isCurrency } from '@cashflow/core/money/currencies';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();
const currencyByRegion: Record<string, string | undefined> = countryToCurrency;
// A browser tells its region, but not its currency.
const currency = locale.currencyCode ?? currencyByRegion[locale.regionCode ?? ''] ?? '';

export const DEVICE_LOCALE: string = locale.languageTag;
export const DEVICE_CURRENCY: string = isCurrency(currency) ? currency : 'USD';

/** Asked afresh, since a phone travels. */
export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
