import { statusOf } from '@cashflow/core/entries/status';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { MoveEntryRow } from '@/components/selection/MoveEntryRow';
import { Banner } from '@/components/ui/Banner';

import { askToConfirm } from '@/components/ui/confirm';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useDeleteEntry } from '@/hooks/useDeleteEntry';
import { useDevice } from '@/hooks/useDevice';
import {
  draftOf,
  entryChanges,
  entrySchema,
  type EntryDraft,
  type EntryValues,
} from '@/lib/entries/entryDraft';
import { amountRule, amountText } from '@/lib/locale/money';
import { EntryForm } from './EntryForm';
import { EntryOrigin } from './EntryOrigin';

interface Props {
  opened: Transaction;
  /** The entry as it is now; undefined once it has been deleted or moved. */
  live: Transaction | undefined;
  ledger: Ledger;
}

export function EditEntryForm({ opened, live, ledger }: Props): ReactNode {
  const { id } = opened;
  const device = useDevice();
  const deleteEntry = useDeleteEntry();
  const draftFor = (entry: Transaction): EntryDraft =>
    draftOf(entry, amountText(entry.amountMinor, ledger.currency), device.scope(ledger.id).book);
  const [firstDraft] = useState(() => draftFor(opened));
  const [deletedHere, setDeletedHere] = useState(false);
  const form = useZodForm(entrySchema(amountRule(ledger.currency)), firstDraft);
  const awaitsReview = statusOf(live ?? opened) === 'needs_review';

  // An untouched form follows the entry. Once it is edited, nothing changes under the user's hands.
  const { isDirty } = useFormState({ control: form.control });
  const shown = useRef({ entry: opened, draft: firstDraft });
  const follow = useEffectEvent((entry: Transaction) => {
    if (isDirty || entry === shown.current.entry) return;
    shown.current = { entry, draft: draftFor(entry) };
    form.reset(shown.current.draft);
  });
  useEffect(() => {
    if (live) follow(live);
  }, [live]);

  function save(values: EntryValues): Promise<void> {
    const { entry, draft } = shown.current;
    const before = { ...draft, amount: entry.amountMinor, tags: draft.tags.names };
    return device.write([
      ...entryChanges(values, { ...device.scope(ledger.id), id, newId: randomUUID, before }),
      ...(awaitsReview ? [change('transaction', ledger.id, { id, reviewState: 'accepted' })] : []),
      ...(live ? [] : [change('transaction', ledger.id, { id, deletedAt: null })]),
    ]);
  }

  async function remove(): Promise<boolean> {
    const confirmed = await askToConfirm({
      title: 'Delete this transaction?',
      confirmLabel: 'Delete',
      destructive: true,
    });
    setDeletedHere(confirmed);
    if (confirmed) await deleteEntry(opened);
    return confirmed;
  }

  return (
    <EntryForm
      title="Edit transaction"
      form={form}
      ledger={ledger}
      submitLabel={awaitsReview ? 'Save and accept' : 'Save'}
      closing={live && <MoveEntryRow entry={live} />}
      onSubmit={save}
      onDelete={remove}
    >
      {!live && !deletedHere && (
        <Banner
          tone="warning"
          message="This was just deleted or moved on another device. Saving brings it back here."
        />
      )}
      <EntryOrigin entry={live ?? opened} ledger={ledger} />
    </EntryForm>
  );
}
