import type { Tag } from '@cashflow/core/model/rows';
import { writableSchemas } from '@cashflow/core/model/writable';
import { sameName } from '@cashflow/core/text/fold';
import { countOf } from '@cashflow/core/text/plural';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { EditGate } from '@/components/ledgers/EditGate';
import { FormButtons } from '@/components/forms/FormPage';
import { namedOptions } from '@/components/forms/options';
import { TextField } from '@/components/forms/TextField';
import { useFormActions } from '@/components/forms/useFormActions';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useCurrentLedger, useRecords } from '@/hooks/useLedgers';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { transactionsHref } from '@/lib/transactions/filterParams';
import { useTagUse } from './useTagUse';
import { useTagWrites } from './useTagWrites';

// As in a transaction's tag field, where "#" is dropped and a comma begins the next tag.
const rule = z.object({
  name: z
    .string()
    .refine((name) => !name.includes(','), 'A tag cannot contain a comma')
    .transform((name) => name.replace(/^\s*#/, ''))
    .pipe(writableSchemas.tag.shape.name),
});

export function EditTag(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tag = useRecords(useCurrentLedger().id, 'tag').find((own) => own.id === id);
  return (
    <EditGate title="Edit tag" subject={tag}>
      {(held) => <TagForm tag={held} />}
    </EditGate>
  );
}

function TagForm({ tag: { id, ledgerId, name } }: { tag: Tag }): ReactNode {
  const writes = useTagWrites(ledgerId, id);
  const others = useRecords(ledgerId, 'tag').filter((other) => other.id !== id);
  const use = useTagUse(ledgerId);
  const tagged = use ? countOf(use[id] ?? 0, 'transaction') : 'its transactions';
  const [merging, setMerging] = useState(false);
  const form = useZodForm(rule, { name });

  async function remove(into?: Tag): Promise<boolean> {
    const confirmed = await askToConfirm({
      title: into ? `Merge “${name}” into “${into.name}”?` : `Delete “${name}”?`,
      message: into
        ? `“${into.name}” takes its place on ${tagged}. This cannot be undone.`
        : `The tag comes off ${tagged}. No transaction is deleted.`,
      confirmLabel: into ? 'Merge' : 'Delete',
      destructive: !into,
    });
    if (!confirmed) return false;
    await writes.remove(into?.id ?? null);
    showToast(into ? `Merged into “${into.name}”` : `“${name}” is deleted`);
    return true;
  }

  const { saving, submit, finishWith } = useFormActions({
    form,
    onSubmit(values) {
      if (values.name === name) return;
      const namesake = others.find((other) => sameName(other.name, values.name));
      return namesake ? remove(namesake) : writes.rename(values.name);
    },
  });

  return (
    <Screen title="Edit tag" footer={<FormButtons saving={saving} onSubmit={submit} />}>
      <Group>
        <TextField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Group>
      <Group>
        <Row
          icon="format-list-bulleted"
          title={`Show ${tagged}`}
          onPress={() => router.push(transactionsHref({ tagId: id }))}
        />
        {others.length > 0 && (
          <Row icon="call-merge" title="Merge into another tag" onPress={() => setMerging(true)} />
        )}
        <Row
          destructive
          icon="trash-can-outline"
          title="Delete tag"
          onPress={() => finishWith(() => remove())}
        />
      </Group>
      <OptionSheet
        open={merging}
        onClose={() => setMerging(false)}
        title="Merge into"
        options={namedOptions(others)}
        onChange={(intoId) => {
          const into = others.find((other) => other.id === intoId);
          if (into) finishWith(() => remove(into));
        }}
      />
    </Screen>
  );
}
