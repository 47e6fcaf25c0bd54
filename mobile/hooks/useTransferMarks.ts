import { markMerchantTransfers, markTransfers } from '@cashflow/core/ledgers/transactionEdits';
import type { Transaction } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import { signedAmount } from '@cashflow/core/transactions/totals';
import { merchantTransactionsToMark, otherSidesOf } from '@/lib/db/transferQueries';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showUndo } from '@/lib/feedback/toast';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { transactionWords } from '@/lib/transactions/wording';
import { useDevice } from './useDevice';
import { useUndoableWrite } from './useUndoableWrite';

export interface TransferMarks {
  mark(transactions: readonly Transaction[], isTransfer: boolean): Promise<void>;
  /** The merchant's stored transactions, and its future imports. */
  markMerchant(merchantKey: string, isTransfer: boolean): Promise<void>;
  /** For transfers that are being unmarked: their other sides, if the user wants those to count too. */
  offerOtherSides(transfers: readonly Transaction[]): Promise<Transaction[]>;
}

const outcome = (count: number, isTransfer: boolean): string =>
  isTransfer
    ? `${countOf(count, 'transaction')} marked as ${count === 1 ? 'a transfer' : 'transfers'}`
    : `${countOf(count, 'transaction')} counted again`;

export function useTransferMarks(ledgerId: string): TransferMarks {
  const device = useDevice();
  const write = useUndoableWrite();

  function describe(side: Transaction): string {
    const { currency = '' } = device.store.getState().ledgers.find(({ id }) => id === ledgerId) ?? {};
    const { title } = transactionWords(side, device.scope(ledgerId).book);
    return `${title}, ${moneyLabel(signedAmount(side), currency, { signed: true })} on ${dateLabel(side.date)}`;
  }

  async function offerOtherSides(transfers: readonly Transaction[]): Promise<Transaction[]> {
    const sides = await otherSidesOf(device.scope(ledgerId), transfers);
    const [first, second] = sides;
    if (!first) return [];
    const wanted = await askToConfirm({
      title: `Count the other ${second ? 'sides' : 'side'} too?`,
      message: second
        ? `${sides.length.toLocaleString()} of these are paired with a transfer on another account.`
        : `This transfer is paired with ${describe(first)}.`,
      confirmLabel: 'Count both',
      cancelLabel: second ? 'Only these' : 'Only this one',
    });
    return wanted ? sides : [];
  }

  const withOtherSides = async (
    chosen: readonly Transaction[],
    isTransfer: boolean,
  ): Promise<Transaction[]> => [...chosen, ...(isTransfer ? [] : await offerOtherSides(chosen))];

  return {
    offerOtherSides,
    async mark(transactions, isTransfer) {
      const edit = markTransfers(ledgerId, await withOtherSides(transactions, isTransfer), isTransfer);
      await write(edit, outcome(edit.count, isTransfer));
    },
    async markMerchant(merchantKey, isTransfer) {
      const scope = device.scope(ledgerId);
      const { merchants } = scope.book;
      const choice = { merchantKey: merchants.mainKey(merchantKey), ...merchants.correctionOf(merchantKey) };
      const past = await withOtherSides(
        await merchantTransactionsToMark(scope, merchantKey, isTransfer),
        isTransfer,
      );
      const { changes, undo, count } = markMerchantTransfers(ledgerId, choice, past, isTransfer);
      await device.write(changes);
      const future = isTransfer ? 'Future imports will be transfers' : 'Future imports will count';
      showUndo(count > 0 ? `${outcome(count, isTransfer)}, and so are future ones` : future, () =>
        device.write(undo),
      );
    },
  };
}
