import { NEVER_RESTORED, type Restores } from '@cashflow/core/api/recovery';
import type { LedgersReply } from '@cashflow/core/api/replies';
import type { KeyedRow } from '@/lib/db/keyedRows';

/** What the device remembers of the server's database. */
export interface ServerNote {
  dataVersion: number;
  /** Null when the copy came from another database. */
  restores: Restores | null;
  /** Ledgers that the server may lack rows of. Each is sent back before anything else is done with it. */
  toRecover: string[];
  /** The id that the user had in that other database. */
  formerUserId?: string;
}

export const SERVER_NOTE = { kind: 'server', id: '', ledgerId: '' } as const;

/** Cashflow 0.1.0 kept no note. */
export const FIRST_NOTE: ServerNote = { dataVersion: 1, restores: NEVER_RESTORED, toRecover: [] };

export const serverNote = (body: ServerNote): KeyedRow => ({ ...SERVER_NOTE, body });

/** A cursor starts with its epoch and its number. The number falls when the database's files are put back by hand. */
function wentBack(held: string | null, listed: string): boolean {
  const [[heldEpoch, heldAt], [epoch, at]] = [held?.split('_') ?? [], listed.split('_')];
  return epoch === heldEpoch && Number(at) < Number(heldAt);
}

/** What has happened to the database since the device last listed its ledgers. */
export function whatHappened(
  { restores: known }: ServerNote,
  { restores = NEVER_RESTORED, ledgers }: LedgersReply,
  cursorOf: (ledgerId: string) => string | null,
): 'nothing' | 'dataLost' | 'undone' {
  if (!known) return 'dataLost';
  if (restores.restoredAt === known.restoredAt)
    return ledgers.some(({ id, cursor }) => wentBack(cursorOf(id), cursor)) ? 'dataLost' : 'nothing';
  return (restores.undoneAt ?? '') > (known.undoneAt ?? '') ? 'undone' : 'dataLost';
}
