import { resolveTags, typedTagsField } from '@cashflow/core/transactions/tagging';
import { retagTransactions, type UndoableEdit } from '@cashflow/core/ledgers/transactionEdits';
import type { Transaction } from '@cashflow/core/model/rows';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { TagsField } from '@/components/forms/TagsField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Sheet } from '@/components/ui/Sheet';
import { useRecords } from '@/hooks/useLedgers';
import { logError } from '@/lib/feedback/errorLog';
import { messageOf } from '@/lib/feedback/toast';

interface Props {
  open: boolean;
  onClose: () => void;
  ledgerId: string;
  transactions: readonly Transaction[];
  onSave: (edit: UndoableEdit) => Promise<void>;
}

const rule = z.object({ names: typedTagsField });

export function RetagSheet(props: Props): ReactNode {
  return (
    <Sheet open={props.open} onClose={props.onClose} title="Add or remove tags">
      <RetagForm {...props} />
    </Sheet>
  );
}

function RetagForm({ ledgerId, transactions, onSave, onClose }: Props): ReactNode {
  const tags = useRecords(ledgerId, 'tag');
  const form = useZodForm(rule, { names: { names: [], draft: '' } });
  const { isSubmitting } = useFormState({ control: form.control });
  const [remove, setRemove] = useState<string[]>([]);
  const carried = new Set(transactions.flatMap(({ tagIds }) => tagIds));

  const save = form.handleSubmit(async ({ names }) => {
    try {
      const { tagIds: add, changes } = resolveTags(names, ledgerId, tags, randomUUID);
      const edit = retagTransactions(ledgerId, transactions, { add, remove });
      await onSave({ ...edit, changes: [...changes, ...edit.changes] });
      onClose();
    } catch (error) {
      logError('Change tags', error);
      form.setError('names', { message: messageOf(error) });
    }
  });

  return (
    <>
      <Group>
        <TagsField control={form.control} name="names" known={tags} />
        {carried.size > 0 && (
          <FieldFrame label="Remove">
            <ChipRow wrap>
              {tags
                .filter(({ id }) => carried.has(id))
                .map(({ id, name }) => (
                  <Chip
                    key={id}
                    role="checkbox"
                    icon="minus"
                    label={name}
                    aria-label={`Remove ${name}`}
                    selected={remove.includes(id)}
                    onPress={() =>
                      setRemove(
                        remove.includes(id) ? remove.filter((other) => other !== id) : [...remove, id],
                      )
                    }
                  />
                ))}
            </ChipRow>
          </FieldFrame>
        )}
      </Group>
      <Button label="Apply" busy={isSubmitting} onPress={save} />
    </>
  );
}
