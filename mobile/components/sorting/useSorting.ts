import { nextPosition } from '@cashflow/core/ledgers/categories';
import type { CategorySeed } from '@cashflow/core/ledgers/categorySets';
import type { UndoableEdit } from '@cashflow/core/ledgers/transactionEdits';
import { defaultsOf } from '@cashflow/core/model/derived';
import type { Category, Direction } from '@cashflow/core/model/rows';
import {
  fileUnder,
  joinEdits,
  newCategoryEdit,
  sortMerchant,
  sortMerchantAsTransfer,
  type MerchantRows,
} from '@cashflow/core/sorting/filing';
import { MAX_TRANSACTIONS_PER_ACTION, type Change } from '@cashflow/core/sync/operations';
import { countOf } from '@cashflow/core/text/plural';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useDevice } from '@/hooks/useDevice';
import { useLedgerQuery } from '@/hooks/useLedgerQuery';
import { useOncePerTap } from '@/hooks/useOncePerTap';
import {
  merchantRows,
  sortingQueue,
  transactionsBelongingIn,
  type SortingQueue,
  type UnsortedMerchant,
} from '@/lib/db/sortingQueries';
import { showError } from '@/lib/feedback/toast';

/** One merchant dealt with. A skipped one has nothing to undo. */
interface Step {
  merchant: UnsortedMerchant;
  message: string;
  undo: Change[] | null;
}

export interface Sorting {
  queue: SortingQueue | undefined;
  error: Error | null;
  /** The merchants of a type that are still to come, as far as they are loaded. */
  waiting(type: Direction): UnsortedMerchant[];
  skipped(type: Direction): number;
  last: Step | undefined;
  file(merchant: UnsortedMerchant, category: Category): void;
  fileUnderNew(merchant: UnsortedMerchant, seed: CategorySeed): void;
  markTransfer(merchant: UnsortedMerchant): void;
  skip(merchant: UnsortedMerchant): void;
  revisitSkipped(): void;
  undo(): void;
}

/** Merchants are loaded ahead in batches, so that the next one is there as soon as one is filed. */
const BATCH = 10;

const isSame = (a: UnsortedMerchant, b: UnsortedMerchant): boolean => a.key === b.key && a.type === b.type;

export function useSorting(ledgerId: string): Sorting {
  const device = useDevice();
  const [steps, setSteps] = useState<Step[]>([]);
  const once = useOncePerTap();
  const isWriting = useRef(false);
  const skippedSteps = steps.filter(({ undo }) => undo === null);
  const limit = (Math.ceil(skippedSteps.length / BATCH) + 1) * BATCH;
  const { data: queue, error } = useLedgerQuery(
    ledgerId,
    ['sortingQueue', limit],
    (scope) => sortingQueue(scope, limit),
    { keepPrevious: true },
  );

  /** A second tap while the first is being saved would file the same merchant twice. */
  function oneAtATime(work: () => Promise<void>): void {
    if (isWriting.current) return;
    isWriting.current = true;
    void work()
      .catch(showError)
      .finally(() => (isWriting.current = false));
  }

  function take(
    merchant: UnsortedMerchant,
    outcome: string,
    plan: (rows: MerchantRows) => UndoableEdit | Promise<UndoableEdit>,
  ): void {
    const save = async (): Promise<void> => {
      const { changes, undo, count } = await plan(await merchantRows(device.scope(ledgerId), merchant.key));
      await device.write(changes);
      const message = `${countOf(count, 'transaction')} ${outcome}`;
      setSteps((earlier) => [...earlier, { merchant, message, undo }]);
    };
    once(() => oneAtATime(save));
  }

  async function newCategoryPlan(
    rows: MerchantRows,
    type: Direction,
    seed: CategorySeed,
  ): Promise<UndoableEdit> {
    const scope = device.scope(ledgerId);
    const fields = { ...seed, id: randomUUID(), position: nextPosition(scope.book.rows.category) };
    const category = { ...defaultsOf('category'), ...fields } as Category;
    const own = sortMerchant(rows, type, category);
    const alike = (await transactionsBelongingIn(scope, category))
      .filter(
        ({ categoryId, merchantKey }) =>
          categoryId === null && scope.book.merchants.mainKey(merchantKey ?? '') !== rows.key,
      )
      .slice(0, MAX_TRANSACTIONS_PER_ACTION - own.count);
    const created = newCategoryEdit(ledgerId, fields, new Date().toISOString());
    return joinEdits(created, own, fileUnder(ledgerId, alike, category.id));
  }

  const last = steps.at(-1);
  return {
    queue,
    error,
    last,
    waiting: (type) =>
      queue?.merchants[type].first.filter((one) => !steps.some(({ merchant }) => isSame(merchant, one))) ??
      [],
    skipped: (type) => skippedSteps.filter(({ merchant }) => merchant.type === type).length,
    file: (merchant, category) =>
      take(merchant, `filed under ${category.name}`, (rows) => sortMerchant(rows, merchant.type, category)),
    fileUnderNew: (merchant, seed) =>
      take(merchant, `filed under ${seed.name}`, (rows) => newCategoryPlan(rows, merchant.type, seed)),
    markTransfer: (merchant) => take(merchant, 'kept out of the totals', sortMerchantAsTransfer),
    skip: (merchant) => setSteps([...steps, { merchant, message: 'Skipped', undo: null }]),
    revisitSkipped: () => setSteps(steps.filter(({ undo }) => undo !== null)),
    undo: () =>
      oneAtATime(async () => {
        if (last?.undo) await device.write(last.undo);
        setSteps((earlier) => earlier.filter((step) => step !== last));
      }),
  };
}
