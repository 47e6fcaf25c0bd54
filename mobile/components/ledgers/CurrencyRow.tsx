import type { Ledger } from '@cashflow/core/model/rows';
import { decimalsOf } from '@cashflow/core/money/currencies';
import { useState, type ReactNode } from 'react';
import { CURRENCY_OPTIONS } from '@/components/forms/options';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { useDevice } from '@/hooks/useDevice';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError, showToast } from '@/lib/feedback/toast';
import { moneyLabel } from '@/lib/locale/money';

const hundredIn = (currency: string): string => moneyLabel(100 * 10 ** decimalsOf(currency), currency);

export function CurrencyRow({ ledger, editable }: { ledger: Ledger; editable: boolean }): ReactNode {
  const device = useDevice();
  const [open, setOpen] = useState(false);

  async function relabel(currency: string): Promise<void> {
    if (currency === ledger.currency) return;
    const leavesAccountsOut = device
      .scope(ledger.id)
      .book.rows.account.some((account) => account.connectionId && account.currency === ledger.currency);
    const accounts = leavesAccountsOut
      ? ` Its bank accounts stay in ${ledger.currency}, so they stop importing and leave its net worth.`
      : '';
    const confirmed = await askToConfirm({
      title: `Change the currency to ${currency}?`,
      message: `Amounts are not converted: ${hundredIn(ledger.currency)} becomes ${hundredIn(currency)}, in every transaction and budget of ${ledger.name}.${accounts}`,
      confirmLabel: 'Change currency',
    });
    if (!confirmed) return;
    // The server can only vouch for the amounts that it has.
    await device.sync();
    if (device.store.getState().queue.some(({ refusal }) => !refusal)) {
      throw new Error('Some changes have not synced yet. Connect, let them sync, and try again.');
    }
    await device.api.put(`/ledgers/${ledger.id}`, { currency });
    await device.sync();
    showToast(`${ledger.name} is now in ${currency}`);
  }

  return (
    <>
      <Row
        icon="cash-multiple"
        title="Currency"
        value={ledger.currency}
        onPress={editable ? () => setOpen(true) : undefined}
      />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Currency"
        options={CURRENCY_OPTIONS}
        value={ledger.currency}
        onChange={(currency) => void relabel(currency).catch(showError)}
      />
    </>
  );
}
