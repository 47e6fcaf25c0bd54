import { cashflowOf } from '@cashflow/core/transactions/totals';
import { movedAmount, planMove, type Conversion, type MoveRequest } from '@cashflow/core/ledgers/move';
import { previewMove } from '@cashflow/core/ledgers/movePreview';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { typedRateField } from '@cashflow/core/model/typedAmount';
import { isShared } from '@cashflow/core/sharing/members';
import { countOf } from '@cashflow/core/text/plural';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { ledgerOption } from '@/components/ledgers/LedgerPill';
import { LedgerRow } from '@/components/ledgers/LedgerRow';
import { Banner } from '@/components/ui/Banner';
import { FormPage } from '@/components/forms/FormPage';
import { OptionRow } from '@/components/forms/OptionField';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Note } from '@/components/ui/Note';
import { Segmented } from '@/components/ui/Segmented';
import { useDeviceState } from '@/hooks/useDevice';
import { useBook, useUser } from '@/hooks/useLedgers';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { messageOf } from '@/lib/feedback/toast';
import { DEVICE_LOCALE } from '@/lib/locale/device';
import { amountRule, moneyLabel } from '@/lib/locale/money';
import type { MoveSubject } from '@/lib/navigation/move';
import { moveSideOf } from '@/lib/sync/moveSide';
import { MoveMatches, NO_CHOICES } from './MoveMatches';

interface Props {
  subject: MoveSubject;
  from: Ledger;
  targets: [Ledger, ...Ledger[]];
  transactions: Transaction[];
  /** How many of the chosen transactions cannot move. */
  staying: number;
}

const WAYS = [
  { value: 'amount', label: 'Enter the amount' },
  { value: 'rate', label: 'Enter a rate' },
] as const;
type Way = (typeof WAYS)[number]['value'];

function conversionRule(way: Way | null, currency: string): z.ZodType<Conversion | undefined, string> {
  if (way === 'amount') return amountRule(currency).transform((amountMinor) => ({ amountMinor }));
  if (way === 'rate') return typedRateField(DEVICE_LOCALE).transform((rate) => ({ rate }));
  return z.string().transform(() => undefined);
}

/** "€120.00 out, €30.00 in". */
function sumsOf(
  transactions: readonly Pick<Transaction, 'type' | 'amountMinor'>[],
  currency: string,
): string {
  const { expenseMinor, incomeMinor } = cashflowOf(transactions);
  return [
    expenseMinor > 0 && `${moneyLabel(expenseMinor, currency)} out`,
    incomeMinor > 0 && `${moneyLabel(incomeMinor, currency)} in`,
  ]
    .filter(Boolean)
    .join(', ');
}

function outcomeOf(request: MoveRequest): { sums?: string; problem?: string } {
  try {
    const moved = request.transactions.map((transaction) => ({
      type: transaction.type,
      amountMinor: movedAmount(transaction, request),
    }));
    return { sums: sumsOf(moved, request.to.currency) };
  } catch (error) {
    return { problem: messageOf(error) };
  }
}

export function MoveForm({ subject, from, targets, transactions, staying }: Props): ReactNode {
  const write = useUndoableWrite();
  const [toId, setToId] = useState((targets.find((ledger) => !isShared(ledger)) ?? targets[0]).id);
  const [wantedWay, setWay] = useState<Way>('amount');
  const [choices, setChoices] = useState(NO_CHOICES);
  const to = targets.find(({ id }) => id === toId) ?? targets[0];
  const way = from.currency === to.currency ? null : transactions.length === 1 ? wantedWay : 'rate';
  const sides = { from: moveSideOf(from, useBook(from.id)), to: moveSideOf(to, useBook(to.id)) };
  const rule = conversionRule(way, to.currency);
  const form = useZodForm(z.object({ conversion: rule }), { conversion: '' });
  const conversion = rule.safeParse(useWatch({ control: form.control, name: 'conversion' })).data;
  const request = { transactions, ...sides, ...choices, conversion };
  const outcome = conversion && outcomeOf(request);
  // Before its first page a ledger seems to have no categories, and the move would duplicate them.
  const targetUnknown = useDeviceState(({ progress }) => progress[to.id]?.cursor === null);
  const user = useUser();
  const readers = Object.entries(to.memberNames).flatMap(([id, name]) => (id === user.id ? [] : name));
  const counted = countOf(transactions.length, 'transaction');

  async function move(): Promise<boolean> {
    if (targetUnknown) throw new Error(`${to.name} is not on this device yet. Try again once it has synced.`);
    if (outcome?.problem) {
      form.setError('conversion', { message: outcome.problem });
      return false;
    }
    await write(planMove(request, randomUUID, new Date().toISOString()), `${counted} moved to ${to.name}`);
    subject.onMoved?.();
    return true;
  }

  return (
    <FormPage
      form={form}
      title={`Move ${counted}`}
      submitLabel={`Move ${transactions.length.toLocaleString()}`}
      onSubmit={move}
    >
      {staying > 0 && (
        <Banner
          message={`${countOf(staying, 'transaction')} will stay in ${from.name}. Pending ones and transfers between ledgers cannot move.`}
        />
      )}
      <Group>
        <LedgerRow ledger={from} title={`From ${from.name}`} subtitle={sumsOf(transactions, from.currency)} />
        <OptionRow
          label="To"
          options={targets.map(ledgerOption)}
          value={to.id}
          onChange={(id) => {
            if (targets.find((other) => other.id === id)?.currency !== to.currency) form.reset();
            if (id !== to.id) setChoices(NO_CHOICES);
            setToId(id);
          }}
        />
      </Group>
      {readers.length > 0 && (
        <Banner
          tone="warning"
          icon="account-multiple-outline"
          message={`${to.name} is shared. ${readers.join(', ')} will see what you move there.`}
        />
      )}
      {way && transactions.length === 1 && (
        <Segmented
          label="Convert by"
          options={WAYS}
          value={way}
          onChange={(next) => {
            if (next !== way) form.reset();
            setWay(next);
          }}
        />
      )}
      {way && (
        <Group>
          {way === 'amount' ? (
            <AmountField control={form.control} name="conversion" label="Amount" currency={to.currency} />
          ) : (
            <TextField
              control={form.control}
              name="conversion"
              label={`Rate: 1 ${from.currency} in ${to.currency}`}
              inputMode="decimal"
              autoComplete="off"
              placeholder="Exchange rate"
              hint={
                outcome?.sums
                  ? `Comes to ${outcome.sums}.`
                  : (outcome?.problem ?? 'Each amount is converted and rounded on its own.')
              }
            />
          )}
        </Group>
      )}
      <MoveMatches
        preview={previewMove(transactions, sides.from, sides.to)}
        to={to}
        choices={choices}
        onChange={setChoices}
      />
      {isShared(from) && (
        <Note>{`The other members of ${from.name} will see what you moved out, but not where to.`}</Note>
      )}
      {transactions.some(({ accountId }) => accountId) && (
        <Note>{`Accounts stay in ${from.name}. Imported transactions keep their merchant, and are not imported again.`}</Note>
      )}
    </FormPage>
  );
}
