import { mayChangeSideIn } from '@cashflow/core/ledgers/transferSides';
import { statusOf } from '@cashflow/core/transactions/status';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { MoveTransactionRow } from '@/components/selection/MoveTransactionRow';
import { useFilingOffers } from '@/components/sorting/useFilingOffers';
import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { askToConfirm } from '@/lib/feedback/confirm';
import { useZodForm } from '@/components/forms/useZodForm';
import { useDeleteTransaction } from '@/hooks/useDeleteTransaction';
import { useDevice } from '@/hooks/useDevice';
import { useLedger } from '@/hooks/useLedgers';
import { useMerchantName } from '@/hooks/useMerchants';
import { useTransferMarks } from '@/hooks/useTransferMarks';
import {
  draftOf,
  transactionSchema,
  transferChange,
  valuesOf,
  type TransactionDraft,
  type TransactionValues,
} from '@/lib/transactions/transactionDraft';
import { typingIn } from '@/lib/locale/money';
import { RefundRow } from './RefundRow';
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
    draftOf(transaction, typingIn(ledger), device.scope(ledger.id).book);
  const [firstDraft] = useState(() => draftFor(opened));
  const [deletedHere, setDeletedHere] = useState(false);
  const form = useZodForm(transactionSchema(typingIn(ledger)), firstDraft);
  const awaitsReview = statusOf(live ?? opened) === 'needs_review';

  // An untouched form follows the transaction. Once it is edited, nothing changes under the user's hands.
  const { isDirty, defaultValues } = useFormState({ control: form.control });
  const savedNature = defaultValues?.nature ?? firstDraft.nature;
  const shown = useRef(opened);
  const follow = useEffectEvent((transaction: Transaction) => {
    if (isDirty || transaction === shown.current) return;
    shown.current = transaction;
    form.reset(draftFor(transaction));
  });
  useEffect(() => {
    if (live) follow(live);
  }, [live]);

  const nature = useWatch({ control: form.control, name: 'nature' });
  const marking = transferChange({ nature }, { nature: savedNature });
  const merchantName = useMerchantName(live ?? opened);
  const { merchantKey } = live ?? opened;
  const [wholeMerchant, setWholeMerchant] = useState(false);
  const { markMerchant, offerOtherSides } = useTransferMarks(ledger.id);
  const { offerMerchant } = useFilingOffers(ledger.id);

  async function save(values: TransactionValues): Promise<void> {
    const transaction = shown.current;
    await saveTransaction(values, {
      before: valuesOf(transaction, device.scope(ledger.id).book),
      stored: live ?? transaction,
      also: {
        ...(awaitsReview && nature !== 'transfer' && { reviewState: 'accepted' }),
        ...(!live && { deletedAt: null }),
      },
      otherSides: marking === false ? await offerOtherSides([live ?? transaction]) : [],
    });
    if (wholeMerchant && merchantKey && marking !== undefined) await markMerchant(merchantKey, marking);
    const isRefiled = nature !== 'transfer' && values.parts.length === 0 && values.type === transaction.type;
    if (isRefiled && values.merchant.merchantKey === merchantKey)
      await offerMerchant(transaction, values.categoryId);
  }

  const { otherLedgerId, otherSideId } = live ?? opened;
  const otherLedger = useLedger(otherLedgerId);
  const deletesOtherSide = otherSideId !== null && mayChangeSideIn(otherLedger);

  async function remove(): Promise<boolean> {
    const confirmed = await askToConfirm({
      title: 'Delete this transaction?',
      message: deletesOtherSide ? `Its side in ${otherLedger?.name} is deleted too.` : undefined,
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
      stored={live ?? opened}
      submitLabel={awaitsReview && nature !== 'transfer' ? 'Save and accept' : 'Save'}
      typeNotice={
        merchantKey &&
        marking !== undefined && (
          <Group>
            <SwitchRow
              title={`Always for ${merchantName ?? 'this merchant'}`}
              subtitle={`Its past and future transactions ${marking ? 'become transfers' : 'count'} too.`}
              value={wholeMerchant}
              onChange={setWholeMerchant}
            />
          </Group>
        )
      }
      closing={
        live && (
          <>
            {nature === 'expense' && live.type === 'expense' && statusOf(live) === 'posted' && (
              <RefundRow expense={live} />
            )}
            <MoveTransactionRow transaction={live} />
          </>
        )
      }
      onSubmit={save}
      onDelete={remove}
    >
      {!live && !deletedHere && (
        <Banner
          tone="warning"
          message="This was just deleted or moved on another device. Saving brings it back, or changes it where it now is."
        />
      )}
      <TransactionOrigin transaction={live ?? opened} ledger={ledger} />
    </TransactionEditor>
  );
}
