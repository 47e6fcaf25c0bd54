import type { Category, Transaction } from '@cashflow/core/model/rows';
import { fileUnder, setUsualCategory } from '@cashflow/core/sorting/filing';
import { countOf } from '@cashflow/core/text/plural';
import { useDevice } from '@/hooks/useDevice';
import { useWriteWithUndo } from '@/hooks/useUndoableWrite';
import { merchantRows, transactionsBelongingIn } from '@/lib/db/sortingQueries';
import { askToConfirm } from '@/lib/feedback/confirm';
import { logAs } from '@/lib/feedback/errorLog';
import { showError, showToast } from '@/lib/feedback/toast';
import { namesLabel } from './wording';

/** Offers that follow a save. The save stands whatever becomes of them, so they never reject. */
export interface FilingOffers {
  /** After one transaction's category has changed: the merchant's other and future ones. */
  offerMerchant(before: Transaction, categoryId: string | null): Promise<void>;
  /** After a category is added, or given another purpose: the transactions that belong in it. */
  offerBelonging(categoryId: string): Promise<void>;
}

export function useFilingOffers(ledgerId: string): FilingOffers {
  const device = useDevice();
  const writeUndoably = useWriteWithUndo();
  const categoryWith = (id: string | null): Category | undefined =>
    device.scope(ledgerId).book.rows.category.find((category) => category.id === id);

  async function offerMerchant(before: Transaction, categoryId: string | null): Promise<void> {
    const { merchantKey: key } = before;
    const category = categoryWith(categoryId);
    if (!key || category?.kind !== before.type || categoryId === before.categoryId) return;
    const load = (): ReturnType<typeof merchantRows> => merchantRows(device.scope(ledgerId), key);
    const merchant = await load();
    const { count } = setUsualCategory(merchant, category, before.categoryId);
    if (count === 0 && merchant.correction.categoryId === categoryId) return;

    const name = merchant.correction.name ?? before.merchantName ?? 'this merchant';
    const others =
      count > 0 ? `${count.toLocaleString()} more from ${name}, and future ones,` : `${name} in future`;
    const accept = async (): Promise<void> =>
      writeUndoably(
        setUsualCategory(await load(), category, before.categoryId),
        `${name} now goes under ${category.name}`,
      );
    showToast(`File ${others} under ${category.name}?`, {
      label: count > 0 ? 'File all' : 'Always',
      onPress: () => void accept().catch(showError),
    });
  }

  async function offerBelonging(categoryId: string): Promise<void> {
    const category = categoryWith(categoryId);
    const rows = category ? await transactionsBelongingIn(device.scope(ledgerId), category) : [];
    if (!category || rows.length === 0) return;
    const sums = new Map<string, number>();
    for (const { merchantName, amountMinor } of rows) {
      if (merchantName) sums.set(merchantName, (sums.get(merchantName) ?? 0) + amountMinor);
    }
    const names = [...sums].sort(([, a], [, b]) => b - a).map(([name]) => name);
    const counted = countOf(rows.length, 'transaction');
    const agreed = await askToConfirm({
      title: `File ${counted} under ${category.name}?`,
      message: `From ${namesLabel(names)}. Exceptions that you made stay where they are.`,
      confirmLabel: 'File them',
      cancelLabel: 'Not now',
    });
    if (!agreed) return;
    await writeUndoably(
      fileUnder(ledgerId, rows, category.id),
      `${counted} filed under ${category.name}`,
    ).catch(showError);
  }

  return {
    offerMerchant: (...offer) => offerMerchant(...offer).catch(logAs('Offering a merchant’s transactions')),
    offerBelonging: (id) => offerBelonging(id).catch(logAs('Offering a category’s transactions')),
  };
}
