import type { UseFormReturn } from 'react-hook-form';
import type { TransactionDraft, TransactionValues } from '@/lib/transactions/transactionDraft';

export type TransactionForm = UseFormReturn<TransactionDraft, unknown, TransactionValues>;

/** Sets fields as if the user had typed them. */
export function setAsTyped(form: TransactionForm, values: Partial<TransactionDraft>): void {
  for (const [name, value] of Object.entries(values))
    form.setValue(name as keyof TransactionDraft, value, { shouldDirty: true });
  // One field's rule can depend on another, so after a refused Save all are checked again.
  if (form.formState.isSubmitted) void form.trigger();
}
