import { toTypedRate } from '@cashflow/core/model/rateField';
import type { Ledger } from '@cashflow/core/model/rows';
import { currencySignOf } from '@cashflow/core/model/typedAmount';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CURRENCY_OPTIONS } from '@/components/forms/options';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { rememberedRates } from '@/lib/db/rateQueries';
import { DEVICE_LOCALE } from '@/lib/locale/device';
import { RADIUS, TOUCH } from '@/lib/theme/tokens';
import { NOT_FOREIGN } from '@/lib/transactions/foreignDraft';
import { setForeign, shownAmountOf } from './shownAmount';
import { setAsTyped, type TransactionForm } from './transactionForm';

interface Props {
  form: TransactionForm;
  ledger: Ledger;
  /** The one that the amount is typed in. */
  currency: string;
}

const NO_RATES: Record<string, string> = {};

/** The sign before the amount. It opens the other currencies, those that the ledger has a rate for first. */
export function CurrencyButton({ form, ledger, currency }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { data: rates = NO_RATES } = useLedgerQuery(ledger.id, ['rememberedRates'], rememberedRates, {
    enabled: open,
  });
  const rateOf = (code: string): string => toTypedRate(rates[code] ?? '', DEVICE_LOCALE);
  const subtitleOf = (code: string): string =>
    code === ledger.currency ? 'This ledger’s' : `1 ${code} = ${rateOf(code)} ${ledger.currency}`;
  const known = [...new Set([ledger.currency, ...Object.keys(rates)])];
  const optionsInOrder = (): Option<string>[] => [
    ...known.flatMap((code) =>
      CURRENCY_OPTIONS.filter(({ value }) => value === code).map((option) => ({
        ...option,
        subtitle: subtitleOf(code),
      })),
    ),
    ...CURRENCY_OPTIONS.filter(({ value }) => !known.includes(value)),
  ];
  // Each key of the keypad renders this, so the list waits until the sheet has been opened.
  const options = open || rates !== NO_RATES ? optionsInOrder() : [];

  function choose(code: string): void {
    if (code === currency) return;
    const amount = shownAmountOf(form.getValues());
    if (code === ledger.currency) setAsTyped(form, { foreign: NOT_FOREIGN, amount });
    else setForeign(form, ledger.currency, { currency: code, amount, rate: rateOf(code) });
  }

  return (
    <>
      <Touchable aria-label={`Paid in ${currency}`} onPress={() => setOpen(true)} style={styles.button}>
        <Icon name="chevron-down" size={18} tone="muted" />
        <Text variant="figure" weight="semibold" tone="muted">
          {currencySignOf(currency, DEVICE_LOCALE)}
        </Text>
      </Touchable>
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Paid in"
        options={options}
        value={currency}
        onChange={choose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS,
  },
});
