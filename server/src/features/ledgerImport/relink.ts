type Side = Record<string, unknown>;

/**
 * Points the sides of each transfer between ledgers at each other's new ids. A side whose other ledger is not in
 * the export stands alone, and so never reaches the row that it was linked with.
 */
export function relinkTransfers(transactions: readonly Side[], newIds: ReadonlyMap<unknown, string>): void {
  for (const side of transactions) {
    if (!side.otherLedgerId) continue;
    side.otherLedgerId = newIds.get(side.otherLedgerId) ?? side.otherLedgerId;
    side.otherSideId = newIds.get(side.otherSideId) ?? null;
  }
}
