import { MAX_PARTS } from '@cashflow/core/model/fields';
import type { Direction, Ledger } from '@cashflow/core/model/rows';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { categoryOptions } from '@/components/forms/options';
import { Group } from '@/components/ui/Group';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { useRecords } from '@/hooks/useLedgers';
import { PartRow, RestRow } from './SplitRows';
import type { TransactionForm } from './transactionForm';

interface Props {
  form: TransactionForm;
  ledger: Ledger;
  kind: Direction;
  onTyping: () => void;
}

/** One quiet button, until the transaction has parts. */
export function SplitFields({ form, ledger, kind, onTyping }: Props): ReactNode {
  const { control } = form;
  const lookOf = useCategoryLook(ledger.id);
  const [choosing, setChoosing] = useState(false);
  const { fields: parts, append, remove } = useFieldArray({ control, name: 'parts' });
  const categoryId = useWatch({ control, name: 'categoryId' });
  const used = [categoryId, ...parts.map((part) => part.categoryId)];
  const offered = useRecords(ledger.id, 'category').filter(
    (category) => category.kind === kind && !category.archived && !used.includes(category.id),
  );
  const [added, setAdded] = useState<string>();

  function addPart(id: string): void {
    onTyping();
    setAdded(id);
    append({ categoryId: id, amount: '' }, { shouldFocus: false });
  }

  const addButton = offered.length > 0 && parts.length < MAX_PARTS && (
    <Button
      compact
      kind="text"
      icon={parts.length > 0 ? 'plus' : 'call-split'}
      label={parts.length > 0 ? 'Add a part' : 'Split'}
      onPress={() => setChoosing(true)}
      style={parts.length === 0 && styles.alone}
    />
  );
  return (
    <>
      {parts.length === 0 ? (
        addButton
      ) : (
        <Group>
          <RestRow form={form} look={lookOf(categoryId)} currency={ledger.currency} />
          {parts.map((part, place) => (
            <PartRow
              key={part.id}
              form={form}
              place={place}
              look={lookOf(part.categoryId)}
              currency={ledger.currency}
              isNew={part.categoryId === added}
              onFocus={onTyping}
              onRemove={() => remove(place)}
            />
          ))}
          {addButton}
        </Group>
      )}
      <OptionSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title="Give a part to"
        options={categoryOptions(offered)}
        onChange={addPart}
      />
    </>
  );
}

const styles = StyleSheet.create({ alone: { alignSelf: 'center', marginVertical: -8 } });
