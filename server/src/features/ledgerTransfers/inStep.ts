import {
  areTwoSides,
  changesFigures,
  endsTransfer,
  followingFields,
  mayChangeSideIn,
  STANDING_ALONE,
  UNLINKED,
  type SharedFields,
} from '@cashflow/core/ledgers/transferSides';
import { stampOf } from '@cashflow/core/sync/merge';
import { eq } from 'drizzle-orm';
import { ledgersOf } from '../../platform/access/ledgerAccess';
import { ledgers } from '../../platform/access/ledgerTables';
import { isAnyOf } from '../../platform/db/sql';
import { forbidden } from '../../platform/errors';
import type { Stored } from '../../writes/kinds';
import { writeLedger, type LedgerWrite } from '../../writes/ledgerWrite';
import type { Edit } from '../../writes/types';
import { transactions } from '../transactions/tables';

// A device writes both sides itself. This is for a script, and for a device that had not heard of the link.

type Row = Stored<'transaction'>;
type RowEdit = Edit<'transaction'>;

const ONE_SIDE_ONLY =
  'This is one side of a transfer with a ledger that you cannot change. To change this side alone, set otherSideId to null.';

/** By write, each side that it edited, from how it began to how it ended. */
const editedSides = new WeakMap<LedgerWrite, Map<string, RowEdit>>();

/** The other sides wait until the write ends, as the same operation may go on to edit them. */
export function noteSides(write: LedgerWrite, edits: RowEdit[]): void {
  for (const { before, after } of edits) {
    if (endsTransfer(before, after)) Object.assign(after, UNLINKED);
    if (!before?.otherSideId && !after.otherSideId) continue;
    const noted = editedSides.get(write) ?? new Map<string, RowEdit>();
    editedSides.set(write, noted.set(after.id, { ...(noted.get(after.id) ?? { before }), after }));
  }
}

/** For a write that puts back one ledger of several: the other sides come back with their own ledgers. */
export function trustSides(write: LedgerWrite): void {
  editedSides.delete(write);
}

export async function keepSidesInStep(write: LedgerWrite): Promise<void> {
  const edits = [...(editedSides.get(write)?.values() ?? [])];
  if (edits.length === 0) return;
  editedSides.delete(write);
  const ids = edits.flatMap(({ before, after }) =>
    [before?.otherSideId ?? [], after.otherSideId ?? []].flat(),
  );
  const others = await write.tx.select().from(transactions).where(isAnyOf(transactions.id, ids));
  const editOf = new Map(edits.map((edit) => [edit.after.id, edit]));
  for (const ledgerId of new Set(others.map((other) => other.ledgerId))) {
    const pairs = others.flatMap((other) => {
      const edit = other.ledgerId === ledgerId && editOf.get(other.otherSideId ?? '');
      return edit ? { edit, other } : [];
    });
    if (pairs.length > 0) await follow(write, ledgerId, pairs);
  }
}

/** One of two rows can be edited while another device links them. The later amount then holds for both. */
function amountOnLinking({ before, after }: RowEdit, other: Row): SharedFields {
  const isNewLink = areTwoSides(after, other) && before?.otherSideId !== other.id;
  const isLater = stampOf(after.stamps, 'amountMinor') >= stampOf(other.stamps, 'amountMinor');
  return isNewLink && isLater && after.amountMinor !== other.amountMinor
    ? { amountMinor: after.amountMinor }
    : {};
}

async function follow(
  write: LedgerWrite,
  ledgerId: string,
  pairs: { edit: RowEdit; other: Row }[],
): Promise<void> {
  const { services, tx, userId } = write;
  const [ledger] = await tx.select().from(ledgers).where(eq(ledgers.id, ledgerId));
  const sameCurrency = ledger?.currency === write.ledger.currency;
  const due = pairs
    .map(({ edit, other }) => ({
      ownId: edit.after.id,
      id: other.id,
      fields: {
        ...(sameCurrency && amountOnLinking(edit, other)),
        ...followingFields(edit, other, sameCurrency),
      },
    }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  if (due.length === 0) return;

  const mayWrite = userId
    ? mayChangeSideIn((await ledgersOf(services, tx, userId, eq(ledgers.id, ledgerId)))[0])
    : !ledger?.deletedAt;
  if (mayWrite) {
    const patches = due.map(({ id, fields }) => ({ id, ...fields }));
    await writeLedger(services, { ledgerId, userId: userId ?? undefined, tx }, (there) =>
      there.put('transaction', patches),
    );
    return;
  }
  const parting = due.filter(({ fields }) => changesFigures(fields));
  if (parting.length > 0 && !ledger?.deletedAt) throw forbidden(ONE_SIDE_ONLY);
  await write.put(
    'transaction',
    parting.map(({ ownId }) => ({ id: ownId, ...STANDING_ALONE })),
  );
}
