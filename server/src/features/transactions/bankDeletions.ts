import type { Edit } from '../../writes/types';

/** Once someone deletes or restores a transaction, it is no longer the bank's to bring back. */
export function forgetBankDeletions(edits: Edit<'transaction'>[]): void {
  for (const { before, after } of edits)
    if (after.deletedAt !== before?.deletedAt) after.deletedByBank = null;
}
