import { mayChangeSideIn } from '@cashflow/core/ledgers/transferSides';
import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/forms/OptionField';
import { categoryOptions } from '@/components/forms/options';
import { TextRow } from '@/components/forms/TextField';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useBook, useLedger, useRecords } from '@/hooks/useLedgers';
import { otherSideOf, rowForSide } from '@/lib/db/ledgerTransferQueries';
import { dateLabel } from '@/lib/locale/dates';
import { amountRule, amountText } from '@/lib/locale/money';
import { keepsLink, NO_LINK, oppositeOf, type LinkDraft } from '@/lib/transactions/linkDraft';
import { routeLabel, transactionWords, UNCATEGORISED } from '@/lib/transactions/wording';
import { setAsTyped, type TransactionForm } from './transactionForm';

interface Props {
  form: TransactionForm;
  ledger: Ledger;
  otherLedgerId: string;
  stored?: Transaction;
  onTyping: () => void;
}

function linkNote(stored: Transaction, other: Ledger | undefined, sameCurrency: boolean): string {
  if (!stored.otherSideId) return 'This side stands alone.';
  if (!mayChangeSideIn(other)) return 'You cannot change that ledger, so an edit changes this side alone.';
  return `A new ${sameCurrency ? 'amount, ' : ''}date or note goes to both sides, and so does deleting.`;
}

/** The side of a transfer that lies in another ledger, and whether it counts where it arrives. */
export function OtherLedgerFields({ form, ledger, otherLedgerId, stored, onTyping }: Props): ReactNode {
  const { control } = form;
  const [type, date, amount, link] = useWatch({ control, name: ['type', 'date', 'amount', 'link'] });
  const { errors } = useFormState({ control, name: 'link' });
  const other = useLedger(otherLedgerId);
  const otherBook = useBook(otherLedgerId);
  const currency = other?.currency ?? ledger.currency;
  const linked = keepsLink(stored, type, otherLedgerId) ? stored : undefined;
  const wanted = {
    type: oppositeOf(type),
    date,
    amountMinor: amountRule(currency).safeParse(link.other?.amount ?? amount).data ?? 0,
  };
  const { data: there } = useLedgerQuery(otherLedgerId, ['otherSide', linked?.id ?? wanted], (scope) =>
    linked ? otherSideOf(scope, linked) : rowForSide(scope, wanted),
  );
  const reachesOther = mayChangeSideIn(other) && (!linked || there !== undefined);
  const set = (changed: Partial<LinkDraft>): void => setAsTyped(form, { link: { ...link, ...changed } });

  const [receiver, arrival] =
    type === 'income' ? [ledger, stored] : [other, link.addsRow ? undefined : there];
  const categories = useRecords(receiver?.id ?? '', 'category').filter(
    ({ id, kind, archived }) => kind === 'income' && (!archived || id === arrival?.categoryId),
  );
  const counts = linked !== undefined && arrival?.isTransfer === false;
  const filed = categories.find(({ id }) => id === arrival?.categoryId);
  const income = link.income ?? {
    counts,
    // A category is suggested only for when it starts to count.
    categoryId: (counts ? filed : (filed ?? categories[0]))?.id ?? null,
  };

  return (
    <Group>
      {linked && (
        <Row
          icon={other?.icon ?? 'lock-outline'}
          iconColor={other?.color}
          title={routeLabel(linked, other?.name)}
          subtitle={linkNote(linked, other, currency === ledger.currency)}
        />
      )}
      {reachesOther && currency !== ledger.currency && (
        <TextRow
          label={`${type === 'expense' ? 'Arrives as' : 'Left as'} (${currency})`}
          inputMode="decimal"
          autoComplete="off"
          placeholder={amountText(0, currency)}
          value={link.other?.amount ?? (there ? amountText(there.amountMinor, currency) : '')}
          error={errors.link?.message}
          onFocus={onTyping}
          onChangeText={(text) => set({ other: { amount: text, currency } })}
        />
      )}
      {!linked && there && (
        <SwitchRow
          title={`Use the row in ${other?.name}`}
          subtitle={`${transactionWords(there, otherBook).title}, ${dateLabel(there.date, 'day')}`}
          value={!link.addsRow}
          onChange={(uses) => set({ addsRow: !uses })}
        />
      )}
      {(type === 'income' || reachesOther) && (
        <SwitchRow
          title={`Income in ${receiver?.name}`}
          subtitle={
            income.counts
              ? 'All ledgers still leaves it out.'
              : 'For your own pay. Otherwise neither side counts.'
          }
          value={income.counts}
          onChange={(on) => set({ income: { ...income, counts: on } })}
        />
      )}
      {income.counts && categories.length > 0 && (type === 'income' || reachesOther) && (
        <OptionRow
          label="Category"
          placeholder={UNCATEGORISED}
          options={categoryOptions(categories)}
          value={income.categoryId}
          onChange={(categoryId) => set({ income: { ...income, categoryId } })}
        />
      )}
      {linked && <Button compact kind="text" icon="link-off" label="Unlink" onPress={() => set(NO_LINK)} />}
    </Group>
  );
}
