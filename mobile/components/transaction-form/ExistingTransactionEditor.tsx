import { statusOf } from '@cashflow/core/transactions/status';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { MoveTransactionRow } from '@/components/selection/MoveTransactionRow';
import { Banner } from '@/components/ui/Banner';

import { askToConfirm } from '@/lib/feedback/confirm';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useDeleteTransaction } from '@/hooks/useDeleteTransaction';
import { useDevice } from '@/hooks/useDevice';
import {
  draftOf,
  transactionSchema,
  type TransactionDraft,
  type TransactionValues,
} from '@/lib/transactions/transactionDraft';
import { amountRule, amountText } from '@/lib/locale/money';
import { TransactionEditor } from './TransactionEditor';
import { TransactionOrigin } from './TransactionOrigin';
import { useSaveTransaction } from './useSaveTransaction';

interface Props {
  opened: Transaction;
  /** The transaction as it is now; undefined once it has been deleted or moved. */
  live: Transaction | undefined;
  ledger: Ledger;
}

export function ExistingTransactionEditor({ opened, live, ledger }: Props): ReactNode {
  const { id } = opened;
  const device = useDevice();
  const saveTransaction = useSaveTransaction(ledger.id, id);
  const deleteTransaction = useDeleteTransaction();
  const draftFor = (transaction: Transaction): TransactionDraft =>
    draftOf(transaction, amountText(transaction.amountMinor, ledger.currency), device.scope(ledger.id).book);
  const [firstDraft] = useState(() => draftFor(opened));
  const [deletedHere, setDeletedHere] = useState(false);
  const form = useZodForm(transactionSchema(amountRule(ledger.currency)), firstDraft);
  const awaitsReview = statusOf(live ?? opened) === 'needs_review';

  // An untouched form follows the transaction. Once it is edited, nothing changes under the user's hands.
  const { isDirty } = useFormState({ control: form.control });
  const shown = useRef({ transaction: opened, draft: firstDraft });
  const follow = useEffectEvent((transaction: Transaction) => {
    if (isDirty || transaction === shown.current.transaction) return;
    shown.current = { transaction, draft: draftFor(transaction) };
    form.reset(shown.current.draft);
  });
  useEffect(() => {
    if (live) follow(live);
  }, [live]);

  function save(values: TransactionValues): Promise<void> {
    const { transaction, draft } = shown.current;
    const before = { ...draft, amount: transaction.amountMinor, tags: draft.tags.names };
    return saveTransaction(values, { before, accept: awaitsReview, restore: !live });
  }

  async function remove(): Promise<boolean> {
    const confirmed = await askToConfirm({
      title: 'Delete this transaction?',
      confirmLabel: 'Delete',
      destructive: true,
    });
    setDeletedHere(confirmed);
    if (confirmed) await deleteTransaction(opened);
    return confirmed;
  }

  return (
    <TransactionEditor
      title="Edit transaction"
      form={form}
      ledger={ledger}
      submitLabel={awaitsReview ? 'Save and accept' : 'Save'}
      closing={live && <MoveTransactionRow transaction={live} />}
      onSubmit={save}
      onDelete={remove}
    >
      {!live && !deletedHere && (
        <Banner
          tone="warning"
          message="This was just deleted or moved on another device. Saving brings it back here."
        />
      )}
      <TransactionOrigin transaction={live ?? opened} ledger={ledger} />
    </TransactionEditor>
  );
}
