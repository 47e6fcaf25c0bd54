import type { UndoableEdit } from '@cashflow/core/ledgers/transactionEdits';
import { NO_CORRECTION, type Correction } from '@cashflow/core/merchants/choices';
import { catalogueIdOf } from '@cashflow/core/merchants/keys';
import type { Category } from '@cashflow/core/model/rows';
import { correctionEdit, setUsualCategory } from '@cashflow/core/sorting/filing';
import { useDevice } from '@/hooks/useDevice';
import { useWriteWithUndo } from '@/hooks/useUndoableWrite';
import type { KnownMerchant } from '@/lib/db/merchantQueries';
import { merchantRows } from '@/lib/db/sortingQueries';
import { showError } from '@/lib/feedback/toast';

interface MerchantEdits {
  /** Null leaves the category to the suggestions. */
  setUsual(category: Category | null): void;
  mergeInto(other: KnownMerchant): void;
  separate(mergedKey: string): void;
  reset(): void;
}

export function useMerchantEdits(ledgerId: string, merchantKey: string): MerchantEdits {
  const device = useDevice();
  const write = useWriteWithUndo();

  function correct(key: string, fields: Partial<Correction>, message: string): void {
    const own = device.scope(ledgerId).book.rows.merchantChoice.find((choice) => choice.merchantKey === key);
    write(correctionEdit({ ledgerId, key, correction: own ?? NO_CORRECTION }, fields), message).catch(
      showError,
    );
  }
  async function usualEdit(category: Category): Promise<UndoableEdit> {
    return setUsualCategory(await merchantRows(device.scope(ledgerId), merchantKey), category);
  }

  return {
    setUsual(category) {
      if (!category) return correct(merchantKey, { categoryId: null }, 'Its category is automatic again');
      usualEdit(category)
        .then((edit) => write(edit, `It now goes under ${category.name}`))
        .catch(showError);
    },
    mergeInto: ({ merchantKey: mergedInto, merchantName: name }) =>
      correct(
        merchantKey,
        { mergedInto, name, catalogueId: catalogueIdOf(mergedInto) },
        `Merged into ${name}`,
      ),
    separate: (key) => correct(key, { mergedInto: null, name: null, catalogueId: null }, 'Separated'),
    reset: () =>
      correct(
        merchantKey,
        { catalogueId: null, name: null, useCategoryIcon: false, categoryId: null },
        'Merchant reset',
      ),
  };
}
