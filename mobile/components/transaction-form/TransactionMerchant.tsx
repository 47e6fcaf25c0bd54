import { isChosenCategory } from '@cashflow/core/merchants/choices';
import type { Transaction } from '@cashflow/core/model/rows';
import { useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { MerchantField } from '@/components/merchants/MerchantField';
import { useRecords } from '@/hooks/useLedgers';
import type { KnownMerchant } from '@/lib/db/merchantQueries';
import { CATEGORY_KINDS } from '@/lib/transactions/nature';
import { setAsTyped, type TransactionForm } from './transactionForm';

interface Props {
  form: TransactionForm;
  ledgerId: string;
  /** The transaction being edited. */
  stored?: Transaction;
  onFocus: () => void;
  onSuggest: () => void;
}

/** A known merchant brings its usual category, unless the user has chosen one. */
export function TransactionMerchant({ form, ledgerId, stored, ...handlers }: Props): ReactNode {
  const categories = useRecords(ledgerId, 'category');
  const { field, fieldState } = useController({ control: form.control, name: 'merchant' });
  // An import's category came with its merchant, and stays only until a known one brings another.
  const [suggested] = useState(stored && !isChosenCategory(stored) ? stored.categoryId : null);
  const brought = useRef(suggested);

  function bringCategory(known: KnownMerchant | undefined): void {
    const { nature, categoryId } = form.getValues();
    if (categoryId !== null && categoryId !== brought.current) return;
    const usual = categories.find(({ id, archived }) => id === known?.categoryId && !archived);
    const kind = CATEGORY_KINDS[nature];
    // On a new form nobody chose Expense, so an employer may make it Income.
    const becomesIncome = !stored && nature === 'expense' && usual?.kind === 'income';
    const kept = categories.find((category) => category.id === suggested && category.kind === kind);
    brought.current = usual && (usual.kind === kind || becomesIncome) ? usual.id : (kept?.id ?? null);
    setAsTyped(form, {
      categoryId: brought.current,
      ...(becomesIncome && { nature: 'income', type: 'income' }),
    });
  }

  return (
    <MerchantField
      ledgerId={ledgerId}
      value={field.value}
      onChange={(value, known) => {
        field.onChange(value);
        bringCategory(known);
      }}
      {...handlers}
      hint={stored && fieldState.isDirty ? 'Changes this transaction alone.' : undefined}
      error={fieldState.error?.message}
    />
  );
}
