import type { Services } from '../platform/services';
import { writeLedger, type LedgerWrite } from './ledgerWrite';

export const ROWS_PER_STEP = 1_000;

/** The server's own work on very many rows, as a series of short writes, so that others are served in between. */
export async function writeInSteps<Item>(
  services: Services,
  ledgerId: string,
  items: readonly Item[],
  work: (write: LedgerWrite, batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_PER_STEP)
    await writeLedger(services, { ledgerId }, (write) =>
      work(write, items.slice(start, start + ROWS_PER_STEP)),
    );
}
