import type { ChangesReply, LedgersReply } from '@cashflow/core/api/replies';
import type { RowsByKind, Stamped, User } from '@cashflow/core/model/rows';
import { enteredAmountsOf } from '@cashflow/core/model/derived';
import { missingFields, stampOf } from '@cashflow/core/sync/merge';
import { operationSchema, type Change, type Operation } from '@cashflow/core/sync/operations';
import type { Connection } from '@/lib/db/connection';
import { eraseEverything, type KeyedRow } from '@/lib/db/keyedRows';
import { createTaskLine } from '@/lib/db/taskLine';
import { editsByRow, keyOf, type AnyRow, type EditedRow } from './edits';
import type { QueuedOperation, QueueStore } from './queue';
import type { PullProgress } from './recordCache';
import { Replica, type Changed, type Settlement } from './replica';
import { LISTING } from './state';

const STORAGE_FAILED = 'This device could not store the change. Free some space and try again.';

const pendingEdits = (queue: readonly QueuedOperation[]): Map<string, EditedRow> =>
  editsByRow(queue.filter(({ refusal }) => !refusal).map(({ operation }) => operation));

const rowsOf = ({ operation }: QueuedOperation): EditedRow[] => [...editsByRow([operation]).values()];

const progressNote = (ledgerId: string, body: PullProgress): KeyedRow => ({
  kind: 'progress',
  id: ledgerId,
  ledgerId,
  body,
});

/** A stamp later than any that this device has seen on the fields it is about to write. */
function stampAfter(now: number, edited: readonly EditedRow[], shown: ReadonlyMap<string, AnyRow>): number {
  let at = now;
  for (const row of edited) {
    const held = shown.get(keyOf(row)) as Stamped | undefined;
    const fields = Object.assign({}, ...row.edits.map((edit) => edit.fields)) as object;
    if (held) for (const field of Object.keys(fields)) at = Math.max(at, stampOf(held.stamps, field) + 1);
    else if (missingFields(row.kind, fields).length > 0)
      throw new Error('That item is no longer in this ledger.');
  }
  return at;
}

/** The queue and the replica, changed together and one step at a time. It never touches the network. */
export class LocalCopy {
  pending: ReadonlyMap<string, EditedRow>;
  onChange: (changed: Changed) => void = () => undefined;
  private readonly inTurn = createTaskLine();

  private constructor(
    readonly replica: Replica,
    private readonly queueStore: QueueStore,
    public queue: QueuedOperation[],
  ) {
    this.pending = pendingEdits(queue);
  }

  static async open(connection: Connection, queueStore: QueueStore, user: User): Promise<LocalCopy> {
    const queue = await queueStore.load();
    let replica = await Replica.load(connection, user);
    const fromServer: RowsByKind = replica.storedUser ? {} : { user: [user] };
    if (!replica.storedUser) {
      await eraseEverything(connection.db);
      replica = await Replica.load(connection, user);
    }
    const copy = new LocalCopy(replica, queueStore, queue);
    // The app may have closed between a write's queue transaction and its rows.
    await copy.settle(queue, { fromServer, revisit: [...copy.pending.values(), ...replica.shadowedRows()] });
    return copy;
  }

  /** Resolves once every step that was asked for has ended. */
  idle(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  write(id: string, now: number, changes: readonly Change[]): Promise<void> {
    return this.inTurn(async () => {
      this.requireLedgers(changes);
      const operation = this.checked({
        id,
        at: now,
        changes: changes.map((change) => this.withCurrency(change)),
      });
      const revisit = [...editsByRow([operation]).values()];
      const shown = await this.replica.shown(revisit);
      const place = (this.queue.at(-1)?.place ?? 0) + 1;
      const queued = {
        place,
        operation: { ...operation, at: stampAfter(now, revisit, shown) },
        refusal: null,
      };
      try {
        await this.queueStore.add(queued);
        await this.settle([...this.queue, queued], { revisit }, shown);
      } catch (cause) {
        await this.queueStore.remove(queued).catch(() => undefined);
        throw new Error(STORAGE_FAILED, { cause });
      }
    });
  }

  /** Ends an operation that the server took, with the rows it answered, or one that the user discards. */
  finish(queued: QueuedOperation, fromServer: RowsByKind = {}): Promise<void> {
    return this.inTurn(async () => {
      const queue = this.queue.filter(({ place }) => place !== queued.place);
      // Leaving the stored queue last makes a crash in between a harmless replay.
      await this.settle(queue, { fromServer, revisit: rowsOf(queued) });
      await this.queueStore.remove(queued);
    });
  }

  /** A null refusal puts the operation back in line. */
  setRefusal(queued: QueuedOperation, refusal: QueuedOperation['refusal']): Promise<void> {
    return this.inTurn(async () => {
      const marked = { ...queued, refusal };
      await this.queueStore.saveRefusal(marked);
      await this.settle(
        this.queue.map((other) => (other.place === queued.place ? marked : other)),
        { revisit: rowsOf(queued) },
      );
    });
  }

  takeListing({ user, ledgers }: LedgersReply): Promise<void> {
    return this.inTurn(async () => {
      const { cache } = this.replica;
      const listed = new Set(ledgers.map(({ id }) => id));
      const isGone = (id: string): boolean =>
        !listed.has(id) && !this.replica.isUnsent({ kind: 'ledger', id, ledgerId: id });
      const arrivals = ledgers.filter(({ id }) => !cache.one('ledger', id));
      await this.settle(this.queue, {
        clear: cache.ledgerIds().filter(isGone),
        fromServer: {
          user: [user],
          // A new currency waits for the page that also brings the amounts in it.
          ledger: ledgers.map(({ cursor, ...ledger }) => ({
            ...ledger,
            currency: cache.one('ledger', ledger.id)?.currency ?? ledger.currency,
          })),
        },
        notes: [
          { ...LISTING, body: true },
          ...arrivals.map(({ id }) => progressNote(id, { cursor: null, hasMore: true, completeFrom: null })),
        ],
      });
    });
  }

  takePage(ledgerId: string, { rows, reset, cursor, hasMore, completeFrom }: ChangesReply): Promise<void> {
    const notes = [progressNote(ledgerId, { cursor, hasMore, completeFrom })];
    return this.inTurn(() =>
      this.settle(this.queue, { fromServer: rows, clear: reset ? [ledgerId] : [], notes }),
    );
  }

  private async settle(
    queue: QueuedOperation[],
    settlement: Omit<Settlement, 'pending'>,
    shown?: Map<string, AnyRow>,
  ): Promise<void> {
    const pending = queue === this.queue ? this.pending : pendingEdits(queue);
    const changed = await this.replica.settle({ ...settlement, pending }, shown);
    this.queue = queue;
    this.pending = pending;
    this.onChange(changed);
  }

  /** A form can outlive its ledger, and what was typed is better left there than queued for a refusal. */
  private requireLedgers(changes: readonly Change[]): void {
    const isHeld = (id: string): boolean =>
      this.replica.cache.one('ledger', id) !== undefined ||
      changes.some(({ kind, ledgerId }) => kind === 'ledger' && ledgerId === id);
    if (changes.some(({ ledgerId }) => ledgerId && !isHeld(ledgerId)))
      throw new Error('That ledger is no longer available.');
  }

  private withCurrency(change: Change): Change {
    if (change.currency || !change.ledgerId || enteredAmountsOf(change.kind).length === 0) return change;
    return { ...change, currency: this.replica.cache.one('ledger', change.ledgerId)?.currency };
  }

  private checked(operation: Operation): Operation {
    const parsed = operationSchema.safeParse(operation);
    if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
    return parsed.data;
  }
}
