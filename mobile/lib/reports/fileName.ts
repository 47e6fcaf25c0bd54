/** "Studio 2025-04-06 to 2026-04-05.xlsx", without the characters that file systems refuse. */
export function reportFileName(ledgerName: string, { from, to }: { from?: string; to?: string }): string {
  const name = ledgerName.replace(/[\\/:*?"<>|%#.\s]+/g, ' ').trim() || 'Ledger';
  return `${name} ${from && to ? `${from} to ${to}` : 'transactions'}.xlsx`;
}
