import { toTypedRate, typedRate } from '@cashflow/core/model/rateField';
import type { Transaction } from '@cashflow/core/model/rows';
import { toTypedAmount, typedAmountField } from '@cashflow/core/model/typedAmount';
import { convertAmount, impliedRate } from '@cashflow/core/money/exchange';
import * as z from 'zod';

/** What was paid in another currency, as it is typed. Without a currency the rest is unused. */
export interface ForeignDraft {
  currency: string | null;
  amount: string;
  rate: string;
}

/** These are always written together, so that two devices' edits cannot mix them. */
export type ForeignFields = Pick<Transaction, 'foreignCurrency' | 'foreignAmountMinor' | 'exchangeRate'>;

/** The ledger's currency, and the locale that its amounts are typed in. */
export interface Typing {
  currency: string;
  locale: string;
}

export const NOT_FOREIGN: ForeignDraft = { currency: null, amount: '', rate: '' };

export function foreignField(locale: string): z.ZodType<ForeignFields, ForeignDraft> {
  return z.custom<ForeignDraft>().transform(({ currency, ...typed }, context) => {
    if (!currency) return { foreignCurrency: null, foreignAmountMinor: null, exchangeRate: null };
    const rule = z.object({ amount: typedAmountField(currency, locale), rate: typedRate(locale) });
    const { data, error } = rule.safeParse(typed);
    if (data) return { foreignCurrency: currency, foreignAmountMinor: data.amount, exchangeRate: data.rate };
    for (const { message, path } of error.issues) context.addIssue({ code: 'custom', message, path });
    return z.NEVER;
  });
}

export function foreignFieldsOf({
  foreignCurrency,
  foreignAmountMinor,
  exchangeRate,
}: Transaction): ForeignFields {
  return { foreignCurrency, foreignAmountMinor, exchangeRate };
}

export function foreignDraftOf(transaction: Transaction, { currency, locale }: Typing): ForeignDraft {
  const { foreignCurrency: paidIn, foreignAmountMinor: paidMinor, exchangeRate, amountMinor } = transaction;
  if (!paidIn || !paidMinor || paidIn === currency) return NOT_FOREIGN;
  // The amount can have been changed without the rate, by a script or a bank.
  const holds = exchangeRate && convertAmount(paidMinor, paidIn, currency, exchangeRate) === amountMinor;
  const rate = holds ? exchangeRate : impliedRate(paidMinor, paidIn, amountMinor, currency);
  return {
    currency: paidIn,
    amount: toTypedAmount(paidMinor, paidIn, locale),
    rate: toTypedRate(rate, locale),
  };
}

/** What it comes to in the ledger's currency, as typed text. Empty until both figures can be read. */
export function convertedText(foreign: ForeignDraft, { currency, locale }: Typing): string {
  const { foreignCurrency, foreignAmountMinor, exchangeRate } =
    foreignField(locale).safeParse(foreign).data ?? {};
  return foreignCurrency && foreignAmountMinor && exchangeRate
    ? toTypedAmount(
        convertAmount(foreignAmountMinor, foreignCurrency, currency, exchangeRate),
        currency,
        locale,
      )
    : '';
}

/** The rate at which it comes to this amount. Undefined until both amounts can be read. */
export function rateTextFor(
  foreign: ForeignDraft,
  amount: string,
  { currency, locale }: Typing,
): string | undefined {
  if (!foreign.currency) return undefined;
  const paidMinor = typedAmountField(foreign.currency, locale).safeParse(foreign.amount).data;
  const amountMinor = typedAmountField(currency, locale).safeParse(amount).data;
  return paidMinor && amountMinor
    ? toTypedRate(impliedRate(paidMinor, foreign.currency, amountMinor, currency), locale)
    : undefined;
}
