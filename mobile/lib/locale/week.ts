import { getCalendars } from 'expo-localization';

/** 0 is Sunday and 1 is Monday, as in `Date.getDay`. The system counts from 1. */
export const FIRST_WEEKDAY: number = (getCalendars()[0].firstWeekday ?? 2) - 1;
