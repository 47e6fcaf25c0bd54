import type { Transaction } from '@cashflow/core/model/rows';
import { formatMoney, formatShortAmount, type MoneyStyle } from '@cashflow/core/money/format';
import { toTypedAmount, typedAmountField } from '@cashflow/core/model/typedAmount';
import type { ZodType } from 'zod';
import { DEVICE_LOCALE } from './device';

export function moneyLabel(amountMinor: number, currency: string, style?: MoneyStyle): string {
  return formatMoney(amountMinor, currency, DEVICE_LOCALE, style);
}

export function shortAmountLabel(amountMinor: number, currency: string): string {
  return formatShortAmount(amountMinor, currency, DEVICE_LOCALE);
}

/** What an amount field holds for a stored amount. */
export function amountText(amountMinor: number, currency: string): string {
  return toTypedAmount(amountMinor, currency, DEVICE_LOCALE);
}

/** The rule of an amount field: typed text in, minor units out. */
export function amountRule(currency: string): ZodType<number, string> {
  return typedAmountField(currency, DEVICE_LOCALE);
}

/** How amounts of a ledger are typed on this device. */
export function typingIn({ currency }: { currency: string }): { currency: string; locale: string } {
  return { currency, locale: DEVICE_LOCALE };
}

/** What a transaction was in the currency that it was paid in, where that is not the ledger's. */
export function foreignLabel(
  { foreignAmountMinor, foreignCurrency }: Transaction,
  currency: string,
): string | null {
  return foreignAmountMinor && foreignCurrency && foreignCurrency !== currency
    ? moneyLabel(foreignAmountMinor, foreignCurrency)
    : null;
}
