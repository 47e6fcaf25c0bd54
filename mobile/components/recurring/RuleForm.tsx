import type { Ledger, Rule } from '@cashflow/core/model/rows';
import { dueRuns } from '@cashflow/core/recurrence/schedule';
import { countOf } from '@cashflow/core/text/plural';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { CategoryChoice } from '@/components/transaction-form/CategoryChoice';
import { FormPage } from '@/components/forms/FormPage';
import { TagsField } from '@/components/forms/TagsField';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { useBook } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { askToConfirm } from '@/lib/feedback/confirm';
import { dateLabel } from '@/lib/locale/dates';
import { amountRule, amountText } from '@/lib/locale/money';
import {
  blankRuleDraft,
  ruleDraftOf,
  ruleSchema,
  upToDate,
  type RuleValues,
} from '@/lib/recurring/ruleDraft';
import { ScheduleFields } from './ScheduleFields';
import { useRuleWrites } from './useRuleWrites';

export function RuleForm({ ledger, rule }: { ledger: Ledger; rule?: Rule }): ReactNode {
  const { id: ledgerId, currency } = ledger;
  const book = useBook(ledgerId);
  const today = useToday(ledger);
  // The form keeps what it opened with, whatever syncs in meanwhile.
  const [{ id, held, draft }] = useState(() => {
    const held = rule && upToDate(rule, today);
    const draft = held
      ? ruleDraftOf(held, amountText(held.amountMinor, currency), book)
      : blankRuleDraft(today);
    return { id: rule?.id ?? randomUUID(), held, draft };
  });
  const writes = useRuleWrites(ledgerId, id);
  const schema = ruleSchema(amountRule(currency), today, held);
  const form = useZodForm(schema, draft);
  const { control, setValue } = form;
  const [type, categoryId] = useWatch({ control, name: ['type', 'categoryId'] });

  async function save(values: RuleValues): Promise<boolean> {
    const due = countOf(dueRuns(values, today).dates.length, 'transaction');
    const backdated = {
      title: `Add ${due} now?`,
      message: `The schedule starts on ${dateLabel(values.nextRun)}, so every date since then is added.`,
      confirmLabel: 'Add them',
    };
    if (dueRuns(values, today, 2).dates.length > 1 && !(await askToConfirm(backdated))) return false;
    await writes.save(values, held && schema.parse(draft));
    return true;
  }

  async function remove(): Promise<boolean> {
    const confirmed = await askToConfirm({
      title: 'Delete this recurring transaction?',
      message: 'Nothing more is added. The transactions that it made stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await writes.remove();
    return confirmed;
  }

  return (
    <FormPage
      form={form}
      title={held ? 'Edit recurring' : 'New recurring'}
      accessory={<LedgerPicker ledger={ledger} />}
      onSubmit={save}
      remove={held && { label: 'Delete recurring transaction', onPress: remove }}
    >
      <Group>
        <AmountField control={control} name="amount" label="Amount" currency={currency} autoFocus={!held} />
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Such as Rent"
          enterKeyHint="done"
        />
      </Group>
      <CategoryChoice
        categories={book.rows.category}
        type={type}
        categoryId={categoryId}
        onChange={(choice) => {
          setValue('type', choice.type, { shouldDirty: true });
          setValue('categoryId', choice.categoryId, { shouldDirty: true });
        }}
      />
      <ScheduleFields control={control} />
      <Group>
        <TagsField control={control} name="tags" known={book.rows.tag} />
      </Group>
    </FormPage>
  );
}
