import type { Category } from '@cashflow/core/model/rows';
import { MAX_TRANSACTIONS_PER_ACTION } from '@cashflow/core/sync/operations';
import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { EditGate } from '@/components/ledgers/EditGate';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { Banner } from '@/components/ui/Banner';
import { FormButtons } from '@/components/forms/FormPage';
import { OptionField } from '@/components/forms/OptionField';
import { categoryOptions } from '@/components/forms/options';
import { useFormActions } from '@/components/forms/useFormActions';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Failure, Loading } from '@/components/ui/States';
import { useCurrentLedger, useRecords } from '@/hooks/useLedgers';
import { askToConfirm } from '@/lib/feedback/confirm';
import { useRoutedCategory } from './CategoryForm';
import { effectSentences, MergeEffectRows } from './MergeEffectRows';
import { useCategoryUse, type CategoryUse } from './useCategoryUse';
import { useCategoryWrites } from './useCategoryWrites';
import { useDeleteCategory, useMergeEffect } from './useDeleteCategory';

const TITLE = 'Delete category';

export function DeleteCategory(): ReactNode {
  return (
    <EditGate title={TITLE} subject={useRoutedCategory()}>
      {(category) => <Counted category={category} />}
    </EditGate>
  );
}

function Counted({ category }: { category: Category }): ReactNode {
  const { data: use, error } = useCategoryUse(category);
  if (use) return <Wizard category={category} use={use} />;
  return (
    <Screen title={TITLE}>
      <SyncBanners ledgerId={category.ledgerId} />
      {error ? <Failure error={error} /> : <Loading label="Counting its transactions" />}
    </Screen>
  );
}

function holdings({ id }: Category, { transactions, rules, budgetedIds }: CategoryUse): string[] {
  return [
    transactions > 0 && countOf(transactions, 'transaction'),
    budgetedIds.includes(id) && 'a budget',
    rules > 0 && countOf(rules, 'schedule'),
  ].filter((part) => part !== false);
}

function consequences(
  category: Category,
  replacement: Category,
  use: CategoryUse,
  onBudget: string | null,
): string {
  const { name } = replacement;
  return [
    use.transactions > 0 &&
      `${name} takes over ${countOf(use.transactions, 'transaction')}, past months included.`,
    use.rules > 0 && `${countOf(use.rules, 'recurring schedule')} will use ${name}.`,
    use.budgetedIds.includes(category.id) &&
      (use.budgetedIds.includes(replacement.id)
        ? `${name} keeps its own budget, and the one for ${category.name} ends, keeping its finished periods.`
        : `The budget carries over to ${name}.`),
    onBudget,
    use.transactions > MAX_TRANSACTIONS_PER_ACTION && 'With so many transactions, this cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

function Wizard({ category, use }: { category: Category; use: CategoryUse }): ReactNode {
  const { id, ledgerId, name, kind } = category;
  const { currency } = useCurrentLedger();
  const { update } = useCategoryWrites(ledgerId);
  const remove = useDeleteCategory(category);
  const candidates = useRecords(ledgerId, 'category').filter(
    (other) => other.kind === kind && other.id !== id && !other.archived,
  );
  const held = holdings(category, use);
  const isKnown = (chosen: string | null): boolean => candidates.some((other) => other.id === chosen);
  const form = useZodForm(
    z.object({
      replacedById: z
        .string()
        .nullable()
        .refine((chosen) => held.length === 0 || isKnown(chosen), 'Choose a replacement'),
    }),
    { replacedById: null },
  );
  const chosenId = useWatch({ control: form.control, name: 'replacedById' });
  const replacement = candidates.find((other) => other.id === chosenId);
  const effect = useMergeEffect(category, replacement);
  const [addsLimit, setAddsLimit] = useState(false);
  const { saving, submit, finishWith } = useFormActions({
    form,
    async onSubmit() {
      const confirmed =
        !replacement ||
        (await askToConfirm({
          title: `Delete ${name}?`,
          message: consequences(
            category,
            replacement,
            use,
            effect && `In the ${replacement.name} budget: ${effectSentences(effect, addsLimit, currency)}`,
          ),
          confirmLabel: 'Delete',
          destructive: true,
        }));
      if (!confirmed) return false;
      await remove(replacement, addsLimit ? effect : null);
    },
  });

  return (
    <Screen
      title={TITLE}
      footer={<FormButtons destructive label={TITLE} saving={saving} onSubmit={submit} />}
    >
      <Group>
        <Row
          title={name}
          subtitle={held.join(' · ') || 'Nothing uses it'}
          icon={category.icon}
          iconColor={category.color}
        />
        {held.length > 0 && (
          <OptionField
            control={form.control}
            name="replacedById"
            label="Replace with"
            hint="Everything in this category moves there, so your totals stay the same."
            options={categoryOptions(candidates)}
          />
        )}
      </Group>
      {effect && replacement ? (
        <MergeEffectRows
          effect={effect}
          category={category}
          replacement={replacement}
          addsLimit={addsLimit}
          onAddsLimit={setAddsLimit}
        />
      ) : null}
      {held.length === 0 && <Note>It can be deleted without a replacement.</Note>}
      {held.length > 0 && candidates.length === 0 && (
        <Banner
          message={`There is no other ${kind} category to replace it with.`}
          action={{
            label: 'Add one',
            onPress: () => router.push({ pathname: '/ledger/category/new', params: { kind } }),
          }}
        />
      )}
      {held.length > 0 && !category.archived && (
        <Group>
          <Row
            icon="archive-outline"
            title="Archive it instead"
            subtitle="Its history stays as it is, and you can bring it back."
            trailing={null}
            onPress={() => finishWith(() => update(id, { archived: true }))}
          />
        </Group>
      )}
    </Screen>
  );
}
