import { DEVICE_LOCALE } from '@/lib/locale/device';
import { convertedText, type ForeignDraft } from '@/lib/transactions/foreignDraft';
import { setAsTyped, type TransactionForm } from './transactionForm';

// The form's large figure is what was paid, in whichever currency that was. `amount` is always in the ledger's.

export function shownAmountOf({
  amount,
  foreign,
}: {
  amount?: string;
  foreign?: Partial<ForeignDraft>;
}): string {
  return (foreign?.currency ? foreign.amount : amount) ?? '';
}

/** Changes what was paid or the rate, and with it the amount in the ledger's currency. */
export function setForeign(form: TransactionForm, currency: string, changed: Partial<ForeignDraft>): void {
  const foreign = { ...form.getValues('foreign'), ...changed };
  setAsTyped(form, { foreign, amount: convertedText(foreign, { currency, locale: DEVICE_LOCALE }) });
}

export function setShownAmount(form: TransactionForm, currency: string, amount: string): void {
  if (form.getValues('foreign').currency) setForeign(form, currency, { amount });
  else setAsTyped(form, { amount });
}
