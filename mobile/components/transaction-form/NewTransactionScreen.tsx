import { dateInZone } from '@cashflow/core/calendar/zones';
import { namesakeOf } from '@cashflow/core/ledgers/categories';
import type { Ledger } from '@cashflow/core/model/rows';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useZodForm } from '@/components/forms/useZodForm';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useDevice } from '@/hooks/useDevice';
import { useCurrentLedger, useLedgers, useReadOnlyReason } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { showToast } from '@/lib/feedback/toast';
import { typingIn } from '@/lib/locale/money';
import { goBack } from '@/lib/navigation/goBack';
import { clearRequest, waitingRequest } from '@/lib/navigation/newTransaction';
import { NOT_FOREIGN } from '@/lib/transactions/foreignDraft';
import { NO_LINK } from '@/lib/transactions/linkDraft';
import {
  blankDraft,
  draftOf,
  transactionSchema,
  type TransactionDraft,
  type TransactionValues,
} from '@/lib/transactions/transactionDraft';
import { AlreadyImported } from './AlreadyImported';
import { shownAmountOf } from './shownAmount';
import { TransactionEditor } from './TransactionEditor';
import { useSaveTransaction } from './useSaveTransaction';

const TITLE = 'Add transaction';

export function NewTransactionScreen(): ReactNode {
  const ledger = useCurrentLedger();
  // A form that is being filled in stays, even if the ledger turns read-only meanwhile.
  const [readOnly] = useState(useReadOnlyReason(ledger));
  if (!readOnly) return <NewTransactionEditor current={ledger} />;
  return (
    <Screen title={TITLE}>
      <Empty
        icon="lock-outline"
        title="Read-only"
        message={`You cannot add to ${ledger.name} at present.`}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}

function NewTransactionEditor({ current }: { current: Ledger }): ReactNode {
  const device = useDevice();
  const [id] = useState(randomUUID);
  const [chosen, setChosen] = useState(current);
  const live = useLedgers().find((other) => other.id === chosen.id);
  const ledger = live ?? chosen;
  const saveTransaction = useSaveTransaction(ledger.id, id);
  const today = useToday(ledger);
  const [{ refundOf, onAdded }] = useState(waitingRequest);
  useEffect(clearRequest, []);
  const [firstDraft] = useState((): TransactionDraft => {
    if (!refundOf) return blankDraft(today);
    const expense = draftOf(refundOf, typingIn(ledger), device.scope(ledger.id).book);
    return { ...expense, nature: 'refund', type: 'income', date: today };
  });
  const form = useZodForm(transactionSchema(typingIn(ledger)), firstDraft);

  function changeLedger(next: Ledger): void {
    if (next.id === ledger.id) return;
    const { categoryId, parts, date } = form.getValues();
    function twinOf(id: string | null): string | null {
      const category = device.scope(ledger.id).book.categoriesById.get(id ?? '');
      const twin = category && namesakeOf(device.scope(next.id).book.rows.category, category);
      return twin && !twin.archived ? twin.id : null;
    }
    form.setValue('categoryId', twinOf(categoryId));
    form.setValue(
      'parts',
      parts.map((part) => ({ ...part, categoryId: twinOf(part.categoryId) })),
    );
    form.setValue('accountId', null);
    form.setValue('link', NO_LINK);
    if (next.currency !== ledger.currency) {
      form.setValue('amount', shownAmountOf(form.getValues()));
      form.setValue('foreign', NOT_FOREIGN);
    }
    if (date === today) form.setValue('date', dateInZone(new Date(), next.timeZone));
    setChosen(next);
  }

  async function save(values: TransactionValues): Promise<void> {
    if (!live) throw new Error('Choose another ledger at the top first.');
    // A category chosen before Transfer was would stay on the row unseen.
    const unfiled = values.nature === 'transfer' && { categoryId: null, parts: [] };
    await saveTransaction({ ...values, ...unfiled });
    onAdded?.(id, ledger.id);
    if (ledger.id !== current.id)
      showToast(`Saved to ${ledger.name}`, {
        label: 'Switch',
        onPress: () => device.chooseLedger(ledger.id),
      });
  }

  return (
    <TransactionEditor
      title={refundOf ? 'Record a refund' : TITLE}
      form={form}
      ledger={ledger}
      onChangeLedger={refundOf && live ? undefined : changeLedger}
      onSubmit={save}
    >
      {!live && (
        <Banner
          tone="warning"
          message={`${ledger.name} is no longer available. You can save this to another ledger.`}
        />
      )}
      <AlreadyImported ledger={ledger} control={form.control} />
    </TransactionEditor>
  );
}
