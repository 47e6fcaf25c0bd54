import { namesakeOf } from '@cashflow/core/ledgers/categories';
import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import type { Category, Direction } from '@cashflow/core/model/rows';
import { writableSchemas } from '@cashflow/core/model/writable';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { EditGate } from '@/components/ledgers/EditGate';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { LookFields } from '@/components/looks/LookFields';
import { FormPage } from '@/components/ui/form/FormPage';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { useCurrentLedger, useRecords } from '@/hooks/useLedgers';
import { changedFields } from '@/lib/sync/changedFields';
import { KIND_OPTIONS } from './kinds';
import { useCategoryWrites } from './useCategoryWrites';

const fields = writableSchemas.category.pick({
  name: true,
  kind: true,
  icon: true,
  color: true,
  archived: true,
});

export function CreateCategoryScreen(): ReactNode {
  const kind = useLocalSearchParams<{ kind?: string }>().kind === 'income' ? 'income' : 'expense';
  return (
    <EditGate title="New category" subject={useCurrentLedger().id}>
      {(ledgerId) => <CategoryForm ledgerId={ledgerId} kind={kind} />}
    </EditGate>
  );
}

export function useRoutedCategory(): Category | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRecords(useCurrentLedger().id, 'category').find((category) => category.id === id);
}

export function EditCategory(): ReactNode {
  return (
    <EditGate title="Edit category" subject={useRoutedCategory()}>
      {(category) => <CategoryForm ledgerId={category.ledgerId} kind={category.kind} category={category} />}
    </EditGate>
  );
}

function leastUsedColor(categories: readonly Category[]): string {
  const uses = (color: string): number => categories.filter((category) => category.color === color).length;
  return Object.values(PALETTE).reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

interface Props {
  ledgerId: string;
  kind: Direction;
  category?: Category;
}

function CategoryForm({ ledgerId, kind, category }: Props): ReactNode {
  const { create, update } = useCategoryWrites(ledgerId);
  const [ledger] = useState(useCurrentLedger());
  const others = useRecords(ledgerId, 'category').filter(({ id }) => id !== category?.id);
  const rule = fields.superRefine((values, context) => {
    const namesake = values.name !== category?.name && namesakeOf(others, values);
    if (!namesake) return;
    const message = `There is already ${namesake.archived ? 'an archived' : 'a'} category called ${namesake.name}`;
    context.addIssue({ code: 'custom', path: ['name'], message });
  });
  const form = useZodForm(rule, {
    name: category?.name ?? '',
    kind,
    icon: category?.icon ?? 'tag',
    color: category?.color ?? leastUsedColor(others),
    archived: category?.archived ?? false,
  });
  const { control } = form;
  const chosenKind = useWatch({ control, name: 'kind' });

  return (
    <FormPage
      form={form}
      title={category ? 'Edit category' : 'New category'}
      accessory={<LedgerPicker ledger={ledger} />}
      onSubmit={(values) =>
        category ? update(category.id, changedFields(category, values)) : create(values)
      }
    >
      {!category && (
        <Segmented
          label="Kind"
          options={KIND_OPTIONS}
          value={chosenKind}
          onChange={(next) => form.setValue('kind', next)}
        />
      )}
      <Group>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Name the category"
          autoFocus={!category}
        />
      </Group>
      <LookFields control={control} />
      {category && (
        <Group>
          <SwitchField
            control={control}
            name="archived"
            label="Archived"
            hint="Keeps its history, and is not offered for new transactions."
          />
          <Row
            destructive
            icon="trash-can-outline"
            title="Delete category"
            onPress={() =>
              router.replace({ pathname: '/ledger/category/delete', params: { id: category.id } })
            }
          />
        </Group>
      )}
    </FormPage>
  );
}
