import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FieldError } from '@/components/forms/FieldFrame';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/useLedgers';
import { amountRule } from '@/lib/locale/money';
import { CATEGORY_KINDS, DIRECTIONS, NATURE_LABELS, type Nature } from '@/lib/transactions/nature';
import type { TransactionDraft } from '@/lib/transactions/transactionDraft';
import { CategoryPicker } from './CategoryPicker';
import { SplitFields } from './SplitFields';
import { setAsTyped, type TransactionForm } from './transactionForm';
import { TransferFields } from './TransferFields';
import { useKeptByKind } from './useKeptByKind';

interface Props {
  form: TransactionForm;
  ledger: Ledger;
  stored?: Transaction;
  /** A field here has taken the system's keyboard. */
  onTyping: () => void;
  /** Goes under the type. */
  notice?: ReactNode;
}

type Filing = Pick<TransactionDraft, 'categoryId' | 'parts'>;

const NATURES = Object.entries(NATURE_LABELS).map(([value, label]) => ({ value: value as Nature, label }));
const UNFILED: Filing = { categoryId: null, parts: [] };

/** What the transaction is, and then its categories or, for a transfer, its direction. */
export function NatureFields({ form, ledger, stored, onTyping, notice }: Props): ReactNode {
  const { control } = form;
  const categories = useRecords(ledger.id, 'category');
  const nature = useWatch({ control, name: 'nature' });
  const { field: category, fieldState } = useController({ control, name: 'categoryId' });
  const kind = CATEGORY_KINDS[nature];
  const swap = useKeptByKind<Filing>();

  function choose(next: Nature): void {
    if (next === nature) return;
    const { type, categoryId, parts } = form.getValues();
    const heldKind = categories.find(({ id }) => id === categoryId)?.kind ?? kind ?? type;
    const nextKind = CATEGORY_KINDS[next] ?? heldKind;
    const filing = swap(heldKind, { categoryId, parts }, nextKind) ?? UNFILED;
    // A transfer shows no parts, so one that was never given an amount could not be put right there.
    const kept =
      next === 'transfer'
        ? filing.parts.filter(({ amount }) => amountRule(ledger.currency).safeParse(amount).success)
        : filing.parts;
    setAsTyped(form, { nature: next, type: DIRECTIONS[next] ?? type, ...filing, parts: kept });
  }

  return (
    <>
      <Segmented label="Type" options={NATURES} value={nature} onChange={choose} />
      {notice}
      {nature === 'refund' && !fieldState.error && (
        <Text variant="caption" tone="muted" align="center">
          Money back lowers the category that it was spent in.
        </Text>
      )}
      <FieldError message={fieldState.error?.message} />
      {kind ? (
        <>
          <CategoryPicker
            categories={categories}
            kind={kind}
            value={category.value}
            onChange={category.onChange}
          />
          <SplitFields form={form} ledger={ledger} kind={kind} onTyping={onTyping} />
        </>
      ) : (
        <TransferFields form={form} ledger={ledger} stored={stored} onTyping={onTyping} />
      )}
    </>
  );
}
