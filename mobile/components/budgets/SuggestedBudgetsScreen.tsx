import type { Cycle } from '@cashflow/core/budgets/cycles';
import { joinBudgetChanges, newBudgetChanges } from '@cashflow/core/budgets/edits';
import { FREE_BUDGET_LIMIT, mayAddBudget } from '@cashflow/core/plans/limits';
import { countOf } from '@cashflow/core/text/plural';
import { randomUUID } from 'expo-crypto';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { INSET, useWidth } from '@/components/charts/useWidth';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { FormPage } from '@/components/forms/FormPage';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { Opening } from '@/components/ui/Opening';
import { Screen } from '@/components/ui/Screen';
import { Empty, Failure } from '@/components/ui/States';
import { useBudgets, useBudgetWrite } from '@/hooks/useBudgets';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { periodNoun } from '@/lib/budgets/wording';
import type { SuggestedBudgets } from '@/lib/db/budgetOutlook';
import { showError, showToast } from '@/lib/feedback/toast';
import { amountRule, amountText } from '@/lib/locale/money';
import { openPaywall } from '@/lib/navigation/paywall';
import { SuggestionRow } from './SuggestionRow';
import { useSuggestions } from './useSuggestions';

const TITLE = 'Suggested budgets';

export function SuggestedBudgetsScreen(): ReactNode {
  const ledger = useCurrentLedger();
  return useReadOnlyReason(ledger) ? <Redirect href="/budgets" /> : <Suggestions key={ledger.id} />;
}

function Suggestions(): ReactNode {
  const { data, error } = useSuggestions();
  if (data && data.suggestions.length > 0) return <SuggestionsForm offered={data} />;
  if (!data && !error) return <Opening title={TITLE} />;
  return (
    <Screen title={TITLE}>
      {error ? (
        <Failure error={error} />
      ) : (
        <Empty
          icon="auto-fix"
          title="Nothing to suggest"
          message="Suggestions need two whole periods of spending in a category that has no budget yet."
          action={{ label: 'Add budget', onPress: () => router.replace('/budget/new') }}
        />
      )}
    </Screen>
  );
}

/** The limit of each row that is ticked, and null for the others. */
function limitsRule(
  currency: string,
): z.ZodType<{ rows: (number | null)[] }, { rows: { chosen: boolean; limit: string }[] }> {
  const row = z.object({ chosen: z.boolean(), limit: z.string() }).transform(({ chosen, limit }, context) => {
    if (!chosen) return null;
    const { data, error } = amountRule(currency).safeParse(limit);
    if (error) context.addIssue({ code: 'custom', path: ['limit'], message: error.issues[0]?.message });
    return data ?? null;
  });
  return z.object({ rows: z.array(row) });
}

function SuggestionsForm({ offered }: { offered: SuggestedBudgets & { cycle: Cycle } }): ReactNode {
  const ledger = useCurrentLedger();
  const write = useBudgetWrite();
  const [width, measuring] = useWidth(INSET.onPage);
  // A sync must not reorder the rows under what has been typed.
  const [{ suggestions, ranges, cycle, held }] = useState({ ...offered, held: useBudgets().length });
  const hasRoomAfter = (count: number): boolean => mayAddBudget(ledger.ownerIsPro, held + count);
  const form = useZodForm(limitsRule(ledger.currency), {
    rows: suggestions.map(({ categoryId, limitMinor }, place) => ({
      chosen: (categoryId !== null || place === 0) && hasRoomAfter(place),
      limit: amountText(limitMinor, ledger.currency),
    })),
  });
  const rows = useWatch({ control: form.control, name: 'rows' });
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const count = rows.filter(({ chosen }) => chosen).length;

  function tick(place: number, chosen: boolean): void {
    if (!chosen || hasRoomAfter(count))
      return form.setValue(`rows.${place}.chosen`, chosen, { shouldDirty: true });
    const message = `The free plan has ${FREE_BUDGET_LIMIT} budgets. Untick one to choose another.`;
    showToast(message, { label: 'See Pro', onPress: () => openPaywall('budgets') });
  }

  function save({ rows: limits }: { rows: (number | null)[] }): Promise<void> | false {
    if (count === 0) {
      showError('Tick the budgets that you want.');
      return false;
    }
    return write((clock) => {
      const changes = suggestions.flatMap(({ categoryId, bills, openingMinor }, place) => {
        const limitMinor = limits[place];
        const budget = { ...cycle, id: randomUUID(), ledgerId: ledger.id, categoryId, openingMinor };
        return limitMinor
          ? newBudgetChanges({ ...budget, limitMinor, rollover: bills.length > 0 }, clock)
          : [];
      });
      return joinBudgetChanges(ledger.id, changes);
    });
  }

  return (
    <FormPage
      form={form}
      title={TITLE}
      accessory={<LedgerPicker ledger={ledger} />}
      submitLabel={count > 0 ? `Add ${countOf(count, 'budget')}` : 'Add budgets'}
      onSubmit={save}
      onDone={() => router.replace('/budget/history')}
    >
      <Note>
        Limits for a {periodNoun(cycle)}, from your last {countOf(ranges.length, periodNoun(cycle))}. Change
        any of them to see how it would have held.
      </Note>
      <View {...measuring}>
        <Group>
          {suggestions.map((suggestion, place) => (
            <SuggestionRow
              key={suggestion.categoryId}
              suggestion={suggestion}
              ranges={ranges}
              cycle={cycle}
              width={width}
              typed={rows[place] ?? { chosen: false, limit: '' }}
              error={errors.rows?.[place]?.limit?.message}
              onTick={(chosen) => tick(place, chosen)}
              onType={(limit) =>
                form.setValue(`rows.${place}.limit`, limit, {
                  shouldDirty: true,
                  shouldValidate: isSubmitted,
                })
              }
            />
          ))}
        </Group>
      </View>
    </FormPage>
  );
}
