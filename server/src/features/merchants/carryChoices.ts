import { correctionPatch, isCorrected } from '@cashflow/core/merchants/choices';
import type { MerchantBook } from '@cashflow/core/merchants/merchantBook';
import type { LedgerWrite } from '../../writes/ledgerWrite';

/** One transaction's key, before and after it is recognised again. */
interface Move {
  from: string | null;
  to: string | null;
}

/**
 * A better recogniser gives some merchants new keys, and the ledger's corrections go with them. An old key that
 * falls apart into many was no merchant, but a bank's own word, so its correction stays behind.
 */
export async function carryChoices(
  write: LedgerWrite,
  book: MerchantBook,
  moves: readonly Move[],
): Promise<void> {
  const destinations = new Map<string, Map<string | null, number>>();
  for (const { from, to } of moves) {
    if (from === null) continue;
    const counts = destinations.get(from) ?? new Map<string | null, number>();
    destinations.set(from, counts.set(to, (counts.get(to) ?? 0) + 1));
  }

  const patches = [...destinations].flatMap(([from, counts]) => {
    const total = [...counts.values()].reduce((sum, count) => sum + count);
    const [to] = [...counts].find(([, count]) => count > total / 2) ?? [];
    if (!to || book.mainKey(to) === book.mainKey(from) || isCorrected(book.correctionOf(to))) return [];
    const correction = book.correctionOf(from);
    if (book.keysOf(from).length > 1) {
      return correctionPatch(write.ledger.id, to, { ...correction, mergedInto: book.mainKey(from) });
    }
    return isCorrected(correction) ? correctionPatch(write.ledger.id, to, correction) : [];
  });
  await write.put('merchantChoice', patches);
}
