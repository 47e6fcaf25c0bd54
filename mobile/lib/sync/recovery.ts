import { MAX_RECOVERY_ROWS, type RecoveryReply } from '@cashflow/core/api/recovery';
import { fieldNames, RECORD_KINDS } from '@cashflow/core/model/allKinds';
import type { LedgerKind, RowKind, User } from '@cashflow/core/model/rows';
import { isWritable } from '@cashflow/core/model/writable';
import { changeAll, type Change } from '@cashflow/core/sync/operations';
import { patchOf, type AnyRow } from './edits';
import type { LocalCopy } from './localCopy';
import { noticeNote } from './notices';

interface Sending {
  copy: LocalCopy;
  post(path: string, body: object): Promise<RecoveryReply>;
  newId(): string;
  now(): number;
}

const writableFieldsOf = (kind: RowKind): string[] => fieldNames(kind, ({ writer }) => !writer);

/** Writes the user's own settings again, where the server has older ones. */
export function settingsToPutBack(held: User, stored: User): Change[] {
  const newer = writableFieldsOf('user').filter(
    (field) => (held.stamps[field] ?? 0) > (stored.stamps[field] ?? 0),
  );
  return newer.length > 0 ? [changeAll('user', null, [patchOf(held, newer)])] : [];
}

/**
 * Sends the server every row of a ledger, as the server last gave it. The server keeps what it lacks, so this can
 * be cut off and run again. Queued edits stay out of it, and follow in the usual way.
 */
export async function sendLedgerBack(sending: Sending, ledgerId: string): Promise<void> {
  const { copy } = sending;
  const [ledger] = await copy.read((replica) => replica.serverRecords(ledgerId, 'ledger'));
  if (!ledger) return;
  const { formerUserId } = copy.replica.server;
  const asThisUser = (row: AnyRow): AnyRow =>
    'createdBy' in row && row.createdBy === formerUserId ? { ...row, createdBy: copy.replica.user.id } : row;

  async function send(kind: LedgerKind, rows: readonly AnyRow[]): Promise<RecoveryReply['refused']> {
    const refused = [];
    for (let start = 0; start < rows.length; start += MAX_RECOVERY_ROWS) {
      const batch = rows.slice(start, start + MAX_RECOVERY_ROWS).map(asThisUser);
      const reply = await sending.post(`/ledgers/${ledgerId}/recovery`, { ledger, kind, rows: batch });
      await countPutBack(copy, reply.putBack);
      refused.push(...reply.refused);
    }
    return refused;
  }

  const toRetry: [LedgerKind, AnyRow[]][] = [];
  async function tryOnce(kind: LedgerKind, rows: readonly AnyRow[]): Promise<void> {
    const refused = new Set((await send(kind, rows)).map(({ id }) => id));
    if (refused.size > 0) toRetry.push([kind, rows.filter(({ id }) => refused.has(id))]);
  }

  // An empty batch makes the ledger itself, in case it has no rows.
  await countPutBack(
    copy,
    (await sending.post(`/ledgers/${ledgerId}/recovery`, { ledger, kind: 'tag', rows: [] })).putBack,
  );
  for (const kind of RECORD_KINDS)
    await tryOnce(kind, await copy.read((replica) => replica.serverRecords(ledgerId, kind)));
  for (let after: string | undefined = ''; after !== undefined;) {
    const from: string = after;
    const page = await copy.read((replica) => replica.serverTransactions(ledgerId, from, MAX_RECOVERY_ROWS));
    await tryOnce('transaction', page.rows);
    after = page.lastId;
  }
  // Some are refused only for their place in the order: a category can be deleted once its transactions have left it.
  for (const [kind, rows] of toRetry) await keepRefused(sending, ledgerId, rows, await send(kind, rows));
}

function countPutBack(
  copy: LocalCopy,
  { transaction = 0, ...rest }: RecoveryReply['putBack'],
): Promise<void> {
  const others = Object.entries(rest).reduce((sum, [kind, count]) => sum + (isWritable(kind) ? count : 0), 0);
  if (transaction + others === 0) return Promise.resolve();
  const told = copy.replica.cache.get({ kind: 'notice', id: 'putBack', ledgerId: '' });
  const before = told?.type === 'putBack' ? told : { transactions: 0, others: 0 };
  return copy.note([
    noticeNote('putBack', {
      type: 'putBack',
      id: 'putBack',
      transactions: before.transactions + transaction,
      others: before.others + others,
    }),
  ]);
}

/** The next pull replaces the copy, so what the server would not take is kept among the refused changes. */
async function keepRefused(
  { copy, newId, now }: Sending,
  ledgerId: string,
  rows: readonly AnyRow[],
  refused: RecoveryReply['refused'],
): Promise<void> {
  const live = new Map(
    rows.flatMap((row) => ('deletedAt' in row && row.deletedAt ? [] : [[row.id, row] as const])),
  );
  for (const reason of new Map(refused.map((one) => [one.message, one])).values()) {
    const { kind, status, message } = reason;
    const kept = refused.flatMap((one) => (one.message === message && live.get(one.id)) || []);
    if (!isWritable(kind) || kept.length === 0) continue;
    const patches = kept.map((row) => patchOf(row, writableFieldsOf(kind)));
    await copy.keepRefused(newId(), now(), [changeAll(kind, ledgerId, patches)], { status, message });
  }
}
