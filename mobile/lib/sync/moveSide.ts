import type { MoveSide } from '@cashflow/core/ledgers/movePreview';
import type { Ledger } from '@cashflow/core/model/rows';
import type { LedgerBook } from '@/lib/db/book';

export function moveSideOf(
  { id, currency }: Pick<Ledger, 'id' | 'currency'>,
  { rows }: LedgerBook,
): MoveSide {
  return { id, currency, categories: rows.category, tags: rows.tag };
}
