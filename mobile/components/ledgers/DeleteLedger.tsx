import { RESTORE_DAYS } from '@cashflow/core/ledgers/retention';
import { sameName } from '@cashflow/core/text/fold';
import { countOf } from '@cashflow/core/text/plural';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { Banner } from '@/components/ui/Banner';
import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useCurrentLedger, useRecords } from '@/hooks/useLedgers';
import { useLedgerWrites } from '@/hooks/useLedgerWrites';
import { countMatching } from '@/lib/db/transactionQueries';
import { showToast } from '@/lib/feedback/toast';
import { LedgerRow } from './LedgerRow';

export function DeleteLedger(): ReactNode {
  // Held, so that the screen never turns to the ledger that becomes current next.
  const [ledger] = useState(useCurrentLedger());
  const { id, name } = ledger;
  const { remove } = useLedgerWrites(id);
  const budgets = useRecords(id, 'budget');
  const { data: transactions } = useLedgerQuery(id, ['transactionCount'], (scope) =>
    countMatching(scope, {}),
  );
  const form = useZodForm(
    z.object({ typed: z.string().refine((typed) => sameName(typed, name), `Type “${name}” to confirm`) }),
    { typed: '' },
  );
  if (ledger.role !== 'owner') return <Redirect href="/ledger/settings" />;

  return (
    <FormPage
      destructive
      form={form}
      title="Delete ledger"
      submitLabel="Delete ledger"
      onSubmit={remove}
      onDone={() => {
        showToast(`${name} is deleted`);
        router.dismissTo('/');
      }}
    >
      <Group>
        <LedgerRow
          ledger={ledger}
          subtitle={
            transactions === undefined
              ? ' '
              : `${countOf(transactions, 'transaction')} · ${countOf(budgets.length, 'budget')}`
          }
        />
      </Group>
      <Banner
        tone="warning"
        message={`Every member loses this ledger. You can restore it from All ledgers for ${RESTORE_DAYS} days; after that it is erased for good.`}
      />
      <Group>
        <TextField
          control={form.control}
          name="typed"
          label={`Type “${name}” to delete it`}
          placeholder="Ledger name"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Group>
    </FormPage>
  );
}
