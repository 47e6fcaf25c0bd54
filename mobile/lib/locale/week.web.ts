import { DEVICE_LOCALE } from './device';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

// Browsers count from Monday as 1 to Sunday as 7. Firefox does not say.
const locale: LocaleWithWeek = new Intl.Locale(DEVICE_LOCALE);
export const FIRST_WEEKDAY: number = (locale.getWeekInfo?.().firstDay ?? 1) % 7;
