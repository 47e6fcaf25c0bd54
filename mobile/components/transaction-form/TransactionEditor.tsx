import type { Ledger, Transaction } from '@cashflow/core/model/rows';
import { decimalsOf } from '@cashflow/core/money/currencies';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { LEAST_CELL_SHARE } from '@/components/forms/CategoryGrid';
import { LedgerPicker } from '@/components/ledgers/LedgerPill';
import { ChipFace } from '@/components/ui/Chip';
import { DateTarget } from '@/components/forms/DateTarget';
import { BUTTONS_HEIGHT, FormButtons } from '@/components/forms/FormPage';
import { OptionField } from '@/components/forms/OptionField';
import { namedOptions } from '@/components/forms/options';
import { TagsField } from '@/components/forms/TagsField';
import { useFormActions, type FormHandlers, type Outcome } from '@/components/forms/useFormActions';
import { Group } from '@/components/ui/Group';
import { InViewFirst, type Fold } from '@/components/ui/InViewFirst';
import { Screen } from '@/components/ui/Screen';
import { useBook } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { hideToast } from '@/lib/feedback/toast';
import { dayLabel } from '@/lib/locale/dates';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { withKey } from '@/lib/transactions/keypad';
import { CATEGORY_KINDS } from '@/lib/transactions/nature';
import type { TransactionDraft, TransactionValues } from '@/lib/transactions/transactionDraft';
import { AmountDisplay } from './AmountDisplay';
import { Keypad } from './Keypad';
import { NatureFields } from './NatureFields';
import { NoteField } from './NoteField';
import { RateFields } from './RateFields';
import { setShownAmount, shownAmountOf } from './shownAmount';
import { setAsTyped } from './transactionForm';
import { TransactionMerchant } from './TransactionMerchant';

interface Props extends FormHandlers<TransactionDraft, TransactionValues>, PropsWithChildren {
  title: string;
  ledger: Ledger;
  /** The transaction being edited. */
  stored?: Transaction;
  /** Left out, the form only names its ledger. */
  onChangeLedger?: (ledger: Ledger) => void;
  submitLabel?: string;
  /** Under the choice of type. */
  typeNotice?: ReactNode;
  /** Under the fields. The children go under the amount. */
  closing?: ReactNode;
  /** Given for a transaction that exists. */
  onDelete?: () => Outcome;
}

/** Clears the status bar and the header's buttons. */
const ROOM_ABOVE_FIELDS = 120;
const ABOVE_CATEGORIES = 260;
const KEYPAD_HEIGHT = 190;

export function TransactionEditor({
  title,
  ledger,
  stored,
  onChangeLedger,
  submitLabel,
  typeNotice,
  closing,
  onDelete,
  children,
  ...handlers
}: Props): ReactNode {
  const { control, getValues } = handlers.form;
  const { saving, submit, finishWith } = useFormActions(handlers);
  const { tag, account, category } = useBook(ledger.id).rows;
  const today = useToday(ledger);
  const [date, accountId, foreignCurrency] = useWatch({
    control,
    name: ['date', 'accountId', 'foreign.currency'],
  });
  const paidIn = foreignCurrency ?? ledger.currency;
  const accounts = account.filter(({ id, currency }) => id === accountId || currency === ledger.currency);
  const [keypadOpen, setKeypadOpen] = useState(!onDelete);
  // Fixed on opening, or a field would be built anew as it takes the keypad's place.
  const [fold] = useState((): Fold => {
    const kind = CATEGORY_KINDS[getValues('nature')];
    const cells = category.filter((each) => each.kind === kind && !each.archived).length;
    return {
      after: ABOVE_CATEGORIES + cells * LEAST_CELL_SHARE,
      footer: BUTTONS_HEIGHT + (keypadOpen ? KEYPAD_HEIGHT : 0),
    };
  });
  const closeKeypad = (): void => setKeypadOpen(false);
  // A toast left from the screen before would lie on the keys.
  useEffect(() => {
    if (keypadOpen) hideToast();
  }, [keypadOpen]);

  // A saved amount has all its decimals, so the first digit starts a new one, as on a calculator.
  const keyedIn = useRef(false);
  const scroller = useRef<ScrollView>(null);
  function editAmount(edit: (text: string, untouched: boolean) => string): void {
    const text = shownAmountOf(getValues());
    const untouched = !keyedIn.current && text === shownAmountOf(handlers.form.formState.defaultValues ?? {});
    setShownAmount(handlers.form, ledger.currency, edit(text, untouched));
    keyedIn.current = true;
    // The keys stay in view when the amount has scrolled out of it.
    scroller.current?.scrollTo({ y: 0 });
  }
  // The merchant's suggestions appear under it, where the system's keyboard would cover them.
  const fieldsTop = useRef(0);
  const showSuggestions = (): void =>
    scroller.current?.scrollTo({ y: fieldsTop.current - ROOM_ABOVE_FIELDS });
  const addKey = useLatestCallback((key: string) =>
    editAmount((text, untouched) => withKey(untouched ? '' : text, key, decimalsOf(paidIn))),
  );
  const erase = useLatestCallback(() => editAmount((text) => text.slice(0, -1)));
  const clear = useLatestCallback(() => editAmount(() => ''));

  return (
    <Screen
      scrollRef={scroller}
      title={title}
      actions={[
        onDelete && {
          icon: 'trash-can-outline',
          label: 'Delete transaction',
          onPress: () => finishWith(onDelete),
        },
      ]}
      accessory={
        <View style={styles.chips}>
          <LedgerPicker ledger={ledger} onChange={onChangeLedger} />
          <View style={styles.date}>
            <ChipFace
              icon="calendar-blank-outline"
              label={dayLabel(date, today)}
              trailingIcon="chevron-down"
            />
            <DateTarget
              label="Date"
              value={date}
              onChange={(next) => setAsTyped(handlers.form, { date: next })}
            />
          </View>
        </View>
      }
      footer={
        <>
          {keypadOpen && <Keypad currency={paidIn} onKey={addKey} onErase={erase} onClear={clear} />}
          <FormButtons label={submitLabel} saving={saving} onSubmit={submit} />
        </>
      }
    >
      <AmountDisplay
        form={handlers.form}
        ledger={ledger}
        autoFocus={!onDelete}
        onFocus={() => setKeypadOpen(true)}
        onSubmit={submit}
      />
      {foreignCurrency && (
        <RateFields
          key={foreignCurrency}
          form={handlers.form}
          currency={ledger.currency}
          onTyping={closeKeypad}
        />
      )}
      {children}
      <NatureFields
        key={ledger.id}
        form={handlers.form}
        ledger={ledger}
        stored={stored}
        notice={typeNotice}
        onTyping={closeKeypad}
      />
      <InViewFirst {...fold}>
        <View onLayout={({ nativeEvent }) => (fieldsTop.current = nativeEvent.layout.y)}>
          <Group>
            <TransactionMerchant
              form={handlers.form}
              ledgerId={ledger.id}
              stored={stored}
              onFocus={closeKeypad}
              onSuggest={showSuggestions}
            />
            <NoteField control={control} name="note" placeholder="What was it for?" onFocus={closeKeypad} />
            <TagsField control={control} name="tags" known={tag} onFocus={closeKeypad} />
            {accounts.length > 0 && (
              <OptionField
                control={control}
                name="accountId"
                label="Account"
                options={[{ value: null, label: 'None' }, ...namedOptions(accounts)]}
              />
            )}
          </Group>
        </View>
        {closing}
      </InViewFirst>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { ...WRAPPING_ROW, maxWidth: '100%', justifyContent: 'center', columnGap: SPACE.tight },
  date: { maxWidth: '100%', paddingVertical: 4 },
});
