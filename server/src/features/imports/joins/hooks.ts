import { isJoinable, KEPT_APART } from '@cashflow/core/transactions/joins';
import { badInput } from '../../../platform/errors';
import type { Stored } from '../../../writes/kinds';
import type { LedgerWrite } from '../../../writes/ledgerWrite';
import { loadRows } from '../../../writes/store';
import { becameDeleted, type Edit, type WriteHooks } from '../../../writes/types';
import type { TransactionPatch } from '../transactions';
import { lateJoins } from './lateJoins';

type Row = Stored<'transaction'>;
type RowEdit = Edit<'transaction'>;

/** What a typed row takes from the bank's, where it has none of its own. */
const GAINS = [
  'bankText',
  'bankCode',
  'merchantKey',
  'merchantName',
  'merchantLogoUrl',
  'purpose',
  'accountId',
  'categoryId',
] as const satisfies (keyof Row)[];

/** Deleting a row this soon after typing it takes back the typing, and not the bank's row that it joined. */
const UNDO_MS = 5 * 60_000;

const changesJoin = ({ before, after }: RowEdit): boolean =>
  after.joinedWith !== (before?.joinedWith ?? null);

function giveBack(typed: Row): void {
  for (const field of GAINS)
    if (typed.joinedFields?.includes(field) && !(field in typed.stamps)) typed[field] = null;
  typed.joinedFields = null;
}

function take(typed: Row, bank: Row): void {
  if (typed.source === 'import' || bank.bankDate === null || bank.type !== typed.type)
    throw badInput(
      "Only a typed or scheduled transaction can be joined with a bank's, and both must go the same way.",
    );
  const gained = GAINS.filter((field) => typed[field] === null && bank[field] !== null);
  Object.assign(typed, Object.fromEntries(gained.map((field) => [field, bank[field]])), {
    joinedFields: gained,
  });
}

async function exchangeFields(write: LedgerWrite, edits: RowEdit[]): Promise<void> {
  for (const { before, after } of edits) {
    if (before?.mayJoin && after.mayJoin === null) after.partedFrom = before.mayJoin;
  }
  const changed = edits.filter(changesJoin);
  if (changed.length === 0) return;
  const bankIds = changed.flatMap(({ after }) => after.joinedWith ?? []);
  const banks = await loadRows(write.tx, 'transaction', write.ledger.id, bankIds);
  for (const { after } of changed) {
    giveBack(after);
    const bank = banks.get(after.joinedWith ?? '');
    // The bank's row may have gone meanwhile, with an undone import.
    if (bank && !(bank.deletedAt && bank.bankDate === null)) take(after, bank);
    else after.joinedWith = null;
  }
}

/** A script may write only the typed row's `joinedWith`. The bank's row then follows it. */
async function bankRowsFollowing(write: LedgerWrite, edits: RowEdit[]): Promise<TransactionPatch[]> {
  const now = write.now.toISOString();
  const isJustTyped = (edit: RowEdit): boolean =>
    becameDeleted(edit) && write.now.getTime() - Date.parse(edit.after.createdAt) < UNDO_MS;
  const relevant = edits.filter((edit) => changesJoin(edit) || (edit.after.joinedWith && isJustTyped(edit)));
  const bankIds = relevant.flatMap(({ before, after }) =>
    [before?.joinedWith ?? [], after.joinedWith ?? []].flat(),
  );
  if (bankIds.length === 0) return [];
  const banks = await loadRows(write.tx, 'transaction', write.ledger.id, bankIds);

  return relevant.flatMap((edit): TransactionPatch[] => {
    const { before, after: typed } = edit;
    const [was, is] = [banks.get(before?.joinedWith ?? ''), banks.get(typed.joinedWith ?? '')];
    if (is && is === was) {
      const cameFirst = is.createdAt < typed.createdAt;
      return cameFirst
        ? [
            { id: is.id, deletedAt: null, mayJoin: null },
            { id: typed.id, joinedWith: null },
          ]
        : [];
    }
    const returns = was?.deletedAt && was.bankDate !== null && was.withdrawnAt === null;
    return [
      ...(returns ? [{ id: was.id, deletedAt: null, ...KEPT_APART }] : []),
      ...(is && (!is.deletedAt || is.mayJoin !== typed.id)
        ? [{ id: is.id, mayJoin: typed.id, deletedAt: now }]
        : []),
    ];
  });
}

/** Accepting a row that waits to be joined joins it, unless the user was to be asked. */
async function acceptedJoins(write: LedgerWrite, edits: RowEdit[]): Promise<TransactionPatch[]> {
  const accepted = edits
    .filter(({ before, after }) => before?.reviewState === 'needs_review' && after.reviewState === 'accepted')
    .map(({ after }) => after)
    .filter(({ mayJoin, joinIsUnsure, deletedAt }) => mayJoin && !joinIsUnsure && !deletedAt);
  if (accepted.length === 0) return [];
  const typedIds = accepted.flatMap(({ mayJoin }) => mayJoin ?? []);
  const typedRows = await loadRows(write.tx, 'transaction', write.ledger.id, typedIds);
  return accepted.flatMap((bank) => {
    const typed = typedRows.get(bank.mayJoin ?? '');
    return typed && isJoinable(bank, typed) ? { id: typed.id, joinedWith: bank.id } : [];
  });
}

export const joinHooks: WriteHooks['transaction'] = {
  before: exchangeFields,
  async after(write, edits) {
    for (const find of [bankRowsFollowing, acceptedJoins, lateJoins]) {
      const updatedAt = write.now.toISOString();
      const patches = (await find(write, edits)).map((patch) => ({ ...patch, updatedAt }));
      if (patches.length > 0) await write.put('transaction', patches, { stamp: false });
    }
  },
};
