import type { OperationReply } from '@cashflow/core/api/replies';
import type { Ledger, RecordKind, RowKind, RowsByKind, Transaction, User } from '@cashflow/core/model/rows';
import type { Connection } from '@/lib/db/connection';
import { withDefaults } from '@/lib/db/defaults';
import {
  clearLedger,
  readKeyed,
  removeKeyed,
  saveKeyed,
  type KeyedRow,
  type RowAddress,
} from '@/lib/db/keyedRows';
import { countHeld, transactionsAfter } from '@/lib/db/recoveryQueries';
import { records, shadows } from '@/lib/db/tables';
import { readTransactionsById } from '@/lib/db/transactionRows';
import { writeTransactions } from '@/lib/db/transactionWrites';
import { keyOf, replayEdits, type AnyRow, type EditedRow } from './edits';
import { progressNote, RecordCache } from './recordCache';
import { FIRST_NOTE, SERVER_NOTE, type ServerNote } from './serverNote';

type Version = KeyedRow<RowKind, AnyRow | null>;

export interface Settlement {
  /** Every edit that is queued and not refused. */
  pending: ReadonlyMap<string, EditedRow>;
  /** Rows whose queued edits have changed. */
  revisit?: Iterable<RowAddress<RowKind>>;
  fromServer?: RowsByKind;
  /** Ledgers whose rows are dropped first. */
  clear?: readonly string[];
  /** The device's own bookkeeping, saved with the rows. */
  notes?: readonly KeyedRow[];
}

export interface Changed {
  ledgerIds: Set<string>;
  /** Those among them whose small tables changed. */
  bookIds: Set<string>;
}

function ledgerIdOf(kind: RowKind, row: AnyRow): string {
  if ('ledgerId' in row) return row.ledgerId;
  return kind === 'ledger' ? row.id : '';
}

/**
 * The device's copy. Every row shows as the server's version with the queued edits laid over it.
 * The server's version is kept as a shadow meanwhile, so a refused edit can be taken back exactly.
 */
export class Replica {
  readonly cache = new RecordCache();
  private readonly shadows = new Map<string, Version>();

  private constructor(
    private readonly connection: Connection,
    /** As at sign-in; used until the copy has its own. */
    private readonly signedIn: User,
  ) {}

  static async load(connection: Connection, user: User): Promise<Replica> {
    const replica = new Replica(connection, user);
    const [stored, shadowed] = await Promise.all([
      readKeyed(connection.db, records),
      readKeyed<Version>(connection.db, shadows),
    ]);
    for (const row of stored) replica.cache.put(row);
    for (const row of shadowed) replica.shadows.set(keyOf(row), row);
    return replica;
  }

  get user(): User {
    return this.storedUser ?? this.signedIn;
  }

  get storedUser(): User | undefined {
    return this.cache.get({ kind: 'user', id: this.signedIn.id, ledgerId: '' });
  }

  get server(): ServerNote {
    return this.cache.get(SERVER_NOTE) ?? FIRST_NOTE;
  }

  cursorOf(ledgerId: string): string | null {
    return this.cache.one('progress', ledgerId)?.cursor ?? null;
  }

  /** The note that makes the next pull start over. The rows stay until its first page replaces them. */
  pullAfresh(ledgerId: string): KeyedRow[] {
    const progress = this.cache.one('progress', ledgerId);
    return progress ? [progressNote(ledgerId, { ...progress, cursor: null })] : [];
  }

  /** The notes that spare a pull, for the ledgers in which an operation's reply has all that is new. */
  cursorsMoved(cursors: OperationReply['cursors'] = {}): KeyedRow[] {
    return Object.entries(cursors).flatMap(([ledgerId, { from, to }]) => {
      const progress = this.cache.one('progress', ledgerId);
      return progress?.cursor === from ? progressNote(ledgerId, { ...progress, cursor: to }) : [];
    });
  }

  countTransactions(ledgerId: string): Promise<number> {
    return countHeld(this.connection.db, ledgerId);
  }

  /** A ledger's rows of one kind as the server last gave them, without the queued edits. */
  serverRecords(ledgerId: string, kind: RecordKind | 'ledger'): AnyRow[] {
    return this.withoutEdits(kind, this.cache.all(ledgerId, kind));
  }

  /** The same for a page of its transactions. `lastId` starts the next page, if there may be one. */
  async serverTransactions(
    ledgerId: string,
    after: string,
    limit: number,
  ): Promise<{ rows: AnyRow[]; lastId?: string }> {
    const shown = await transactionsAfter(this.connection.db, ledgerId, after, limit);
    return { rows: this.withoutEdits('transaction', shown), lastId: shown[limit - 1]?.id };
  }

  /** Files the copy under another account, keeping the user's settings. Load it again afterwards. */
  async renameUser({ id, email }: User, notes: readonly KeyedRow[]): Promise<void> {
    const former = { kind: 'user', id: this.signedIn.id, ledgerId: '' };
    await this.connection.transaction(async (tx) => {
      for (const table of [records, shadows]) await removeKeyed(tx, table, [former]);
      await saveKeyed(tx, records, [{ ...former, id, body: { ...this.user, id, email } }, ...notes]);
    });
  }

  shadowedRows(): RowAddress<RowKind>[] {
    return [...this.shadows.values()];
  }

  /** Whether the row was made here and the server has not confirmed it yet. */
  isUnsent(address: RowAddress): boolean {
    return this.shadows.get(keyOf(address))?.body === null;
  }

  /** The rows as the screens see them, by key. */
  async shown(addresses: readonly RowAddress<RowKind>[]): Promise<Map<string, AnyRow>> {
    const transactionIds = addresses.filter(({ kind }) => kind === 'transaction').map(({ id }) => id);
    const transactions = await readTransactionsById(this.connection.db, transactionIds);
    const rows = new Map<string, AnyRow>(
      transactions.map((transaction) => [keyOf({ kind: 'transaction', id: transaction.id }), transaction]),
    );
    for (const address of addresses) {
      const row = this.cache.get(address);
      if (row) rows.set(keyOf(address), row);
    }
    return rows;
  }

  /** Brings the copy up to date in one transaction. Callers take turns. `alreadyRead` is `shown` of all its rows. */
  async settle(settlement: Settlement, alreadyRead?: Map<string, AnyRow>): Promise<Changed> {
    const { pending, clear = [], notes = [] } = settlement;
    const bases = await this.serverVersions(settlement, alreadyRead);
    const currencyOf = (ledgerId: string): string | undefined =>
      (
        (bases.get(keyOf({ kind: 'ledger', id: ledgerId }))?.body as Ledger | null) ??
        this.cache.one('ledger', ledgerId)
      )?.currency;

    const keptShadows: Version[] = [];
    const droppedShadows: Version[] = [];
    const transactions: Version[] = [];
    const others: KeyedRow[] = [...notes];
    for (const [key, base] of bases) {
      const edited = pending.get(key);
      if (edited) keptShadows.push(base);
      else if (this.shadows.has(key)) droppedShadows.push(base);
      const shown = edited
        ? { ...base, body: replayEdits(base.body, edited, this.user, currencyOf(base.ledgerId)) }
        : base;
      (base.kind === 'transaction' ? transactions : others).push(shown);
    }
    const changedRecords = others.filter((row) => clear.includes(row.ledgerId) || !this.holds(row));
    const changed = changedLedgers(clear, transactions, changedRecords);
    if (changed.ledgerIds.size + keptShadows.length + droppedShadows.length === 0) return changed;

    await this.connection.transaction(async (tx) => {
      for (const ledgerId of clear) await clearLedger(tx, ledgerId);
      await removeKeyed(tx, shadows, droppedShadows);
      await saveKeyed(tx, shadows, keptShadows);
      await removeKeyed(
        tx,
        records,
        changedRecords.filter(({ body }) => body === null),
      );
      await saveKeyed(
        tx,
        records,
        changedRecords.filter(({ body }) => body !== null),
      );
      await writeTransactions(tx, {
        saved: transactions.filter(({ body }) => body).map(({ body }) => body as Transaction),
        removedIds: transactions.filter(({ body }) => !body).map(({ id }) => id),
        isNew: (id) => alreadyRead?.has(keyOf({ kind: 'transaction', id })) === false,
      });
    });

    for (const ledgerId of clear) this.cache.clearLedger(ledgerId);
    for (const row of changedRecords) this.cache.put(row);
    for (const row of droppedShadows) this.shadows.delete(keyOf(row));
    for (const row of keptShadows) this.shadows.set(keyOf(row), row);
    return changed;
  }

  private withoutEdits(kind: RowKind, shown: readonly AnyRow[]): AnyRow[] {
    return shown.flatMap(
      (row) => (this.shadows.get(keyOf({ kind, id: row.id })) ?? { body: row }).body ?? [],
    );
  }

  private holds(row: KeyedRow): boolean {
    return JSON.stringify(this.cache.get(row as RowAddress<RowKind>) ?? null) === JSON.stringify(row.body);
  }

  /** The server's latest known version of each row that the settlement concerns. */
  private async serverVersions(
    { revisit = [], fromServer = {}, clear = [] }: Settlement,
    alreadyRead?: Map<string, AnyRow>,
  ): Promise<Map<string, Version>> {
    const versions = new Map<string, Version>();
    for (const [kind, rows] of Object.entries(fromServer) as [RowKind, AnyRow[]][]) {
      for (const row of rows) {
        const version = { kind, id: row.id, ledgerId: ledgerIdOf(kind, row), body: withDefaults(kind, row) };
        versions.set(keyOf(version), version);
      }
    }
    for (const [key, shadow] of clear.length > 0 ? this.shadows : []) {
      if (clear.includes(shadow.ledgerId) && !versions.has(key)) versions.set(key, { ...shadow, body: null });
    }
    const unknown = [...revisit].filter((address) => !versions.has(keyOf(address)));
    const shown =
      alreadyRead ?? (await this.shown(unknown.filter((address) => !this.shadows.has(keyOf(address)))));
    for (const { kind, id, ledgerId } of unknown) {
      const key = keyOf({ kind, id });
      versions.set(key, this.shadows.get(key) ?? { kind, id, ledgerId, body: shown.get(key) ?? null });
    }
    return versions;
  }
}

function changedLedgers(
  cleared: readonly string[],
  transactions: readonly RowAddress[],
  others: readonly RowAddress[],
): Changed {
  const inBook = others.filter(({ kind }) => kind !== 'progress' && kind !== 'ledger');
  return {
    ledgerIds: new Set([...cleared, ...[...transactions, ...others].map(({ ledgerId }) => ledgerId)]),
    bookIds: new Set([...cleared, ...inBook.map(({ ledgerId }) => ledgerId)]),
  };
}
