import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextRow } from '@/components/forms/TextField';
import { Group } from '@/components/ui/Group';
import { DEVICE_LOCALE } from '@/lib/locale/device';
import { amountRule, amountText, moneyLabel } from '@/lib/locale/money';
import { rateTextFor } from '@/lib/transactions/foreignDraft';
import { setForeign } from './shownAmount';
import { setAsTyped, type TransactionForm } from './transactionForm';

interface Props {
  form: TransactionForm;
  /** The ledger's. */
  currency: string;
  onTyping: () => void;
}

/** What a payment in another currency comes to. With a known rate it is one line; either figure can be typed. */
export function RateFields({ form, currency, onTyping }: Props): ReactNode {
  const { control } = form;
  const [foreign, amount] = useWatch({ control, name: ['foreign', 'amount'] });
  const { errors } = useFormState({ control });
  const [isOpen, setOpen] = useState(foreign.rate === '');
  const rateError = errors.foreign?.rate?.message;
  const amountError = errors.foreign ? undefined : errors.amount?.message;

  if (!isOpen && !rateError && !amountError) {
    const amountMinor = amountRule(currency).safeParse(amount).data ?? 0;
    const label = `${moneyLabel(amountMinor, currency)} at ${foreign.rate}`;
    return (
      <Button
        compact
        kind="text"
        icon="swap-horizontal"
        label={label}
        aria-label={`${label}. Change the rate`}
        onPress={() => setOpen(true)}
        style={styles.line}
      />
    );
  }
  const typing = { inputMode: 'decimal', autoComplete: 'off', onFocus: onTyping } as const;
  return (
    <Group>
      <TextRow
        {...typing}
        label={`Rate: 1 ${foreign.currency} in ${currency}`}
        placeholder="Your rate"
        value={foreign.rate}
        error={rateError}
        onChangeText={(rate) => {
          setOpen(true);
          setForeign(form, currency, { rate });
        }}
      />
      <TextRow
        {...typing}
        label={`Comes to (${currency})`}
        hint="Type either one. The ledger remembers the rate."
        placeholder={amountText(0, currency)}
        value={amount}
        error={amountError}
        onChangeText={(text) => {
          const rate = rateTextFor(foreign, text, { currency, locale: DEVICE_LOCALE }) ?? foreign.rate;
          setOpen(true);
          setAsTyped(form, { amount: text, foreign: { ...foreign, rate } });
        }}
      />
    </Group>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'center', maxWidth: '100%', marginVertical: -10 } });
