import { namesakeProblem } from '@cashflow/core/ledgers/categories';
import { purposeOf } from '@cashflow/core/merchants/placing';
import type { Category, Direction } from '@cashflow/core/model/rows';
import { writableSchemas } from '@cashflow/core/model/writable';
import { inferPurpose, purposeOfName } from '@cashflow/core/purposes/inferPurpose';
import { PURPOSES } from '@cashflow/core/purposes/purposes';
import { leastUsedColor, purposeAfterRenaming } from '@cashflow/core/sorting/newCategory';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { EditGate } from '@/components/ledgers/EditGate';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { LookFields } from '@/components/looks/LookFields';
import { useFilingOffers } from '@/components/sorting/useFilingOffers';
import { FormPage } from '@/components/forms/FormPage';
import { OptionRow } from '@/components/forms/OptionField';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { useCurrentLedger, useRecords } from '@/hooks/useLedgers';
import { changedFields } from '@/lib/sync/changedFields';
import { KIND_OPTIONS } from './kinds';
import { purposeOptions } from './purposeOptions';
import { useCategoryWrites } from './useCategoryWrites';

const fields = writableSchemas.category.pick({
  name: true,
  kind: true,
  icon: true,
  color: true,
  archived: true,
  purpose: true,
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
    const message = values.name !== category?.name && namesakeProblem(others, values);
    if (message) context.addIssue({ code: 'custom', path: ['name'], message });
  });
  const form = useZodForm(rule, {
    name: category?.name ?? '',
    kind,
    icon: category?.icon ?? 'tag',
    color: category?.color ?? leastUsedColor(others),
    archived: category?.archived ?? false,
    purpose: null,
  });
  const { control } = form;
  const [chosenKind, name, icon, picked] = useWatch({ control, name: ['kind', 'name', 'icon', 'purpose'] });
  const { offerBelonging } = useFilingOffers(ledgerId);
  // Until the user picks one, the purpose follows the name.
  const purpose =
    picked ??
    (category && purposeAfterRenaming(category, name)) ??
    inferPurpose({ name, kind: chosenKind, icon });
  // So does a new category's icon.
  const named = purposeOfName(name, chosenKind);
  const suggestedIcon = named ? PURPOSES[named].icon : 'tag';
  const lastSuggested = useRef('tag');
  useEffect(() => {
    if (!category && form.getValues('icon') === lastSuggested.current) form.setValue('icon', suggestedIcon);
    lastSuggested.current = suggestedIcon;
  }, [category, form, suggestedIcon]);

  async function save(typed: z.output<typeof fields>): Promise<void> {
    const values = { ...typed, purpose };
    if (!category) return offerBelonging(await create(values));
    await update(category.id, changedFields(category, values));
    if (purpose !== purposeOf(category) && !values.archived) await offerBelonging(category.id);
  }

  return (
    <FormPage
      form={form}
      title={category ? 'Edit category' : 'New category'}
      accessory={<LedgerPicker ledger={ledger} />}
      onSubmit={save}
    >
      {!category && (
        <Segmented
          label="Kind"
          options={KIND_OPTIONS}
          value={chosenKind}
          onChange={(next) => {
            form.setValue('kind', next);
            form.setValue('purpose', null);
          }}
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
        <OptionRow
          label="Suggested for"
          options={purposeOptions(chosenKind)}
          value={purpose ?? 'other'}
          onChange={(chosen) => form.setValue('purpose', chosen, { shouldDirty: true })}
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
