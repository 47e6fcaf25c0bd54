import type { ChangesReply, LedgersReply, OperationReply } from '@cashflow/core/api/replies';
import type { RowsByKind, User } from '@cashflow/core/model/rows';
import { enteredAmountsOf } from '@cashflow/core/model/derived';
import { operationSchema, type Change, type Operation } from '@cashflow/core/sync/operations';
import type { Connection } from '@/lib/db/connection';
import { eraseEverything, type KeyedRow } from '@/lib/db/keyedRows';
import { createTaskLine } from '@/lib/db/taskLine';
import { logAs, logError } from '@/lib/feedback/errorLog';
import { editsByRow, type AnyRow, type EditedRow } from './edits';
import { grantsMore, settlementOf } from './listing';
import { lostCategories, lostToDeletion } from './lostWork';
import { noticeNote, type LostWork } from './notices';
import { otherSideChanges } from './otherSides';
import { aboutOperation, refuseSecondPlace, stampAfter, withWhatWasSeen } from './prepare';
import type { QueuedOperation, QueueStore } from './queue';
import { progressNote } from './recordCache';
import { Replica, type Changed, type Settlement } from './replica';

const STORAGE_FAILED = 'This device could not store the change. Free some space and try again.';

const pendingEdits = (queue: readonly QueuedOperation[]): Map<string, EditedRow> =>
  editsByRow(queue.filter(({ refusal }) => !refusal).map(({ operation }) => operation));

const rowsOf = ({ operation }: QueuedOperation): EditedRow[] => [...editsByRow([operation]).values()];

/** An operation, the rows that it edits, and those rows as the user sees them. */
interface Prepared {
  operation: Operation;
  revisit: EditedRow[];
  shown: Map<string, AnyRow>;
}

/** Refusals that more rights can lift: no Pro, too low a role, and no access. */
const FOR_LACK_OF_RIGHTS = [402, 403, 404];

/** The queue and the replica, changed together and one step at a time. It never touches the network. */
export class LocalCopy {
  pending: ReadonlyMap<string, EditedRow>;
  /** `isMidPull` says that the change is a page, and that more of them follow. */
  onChange: (changed: Changed, isMidPull: boolean) => void = () => undefined;
  private readonly inTurn = createTaskLine();

  private constructor(
    readonly replica: Replica,
    private readonly queueStore: QueueStore,
    public queue: QueuedOperation[],
  ) {
    this.pending = pendingEdits(queue);
  }

  static async open(connection: Connection, queueStore: QueueStore, user: User): Promise<LocalCopy> {
    const [{ queue, damaged }, stored] = await Promise.all([
      queueStore.load(),
      Replica.load(connection, user),
    ]);
    let replica = stored;
    const fromServer: RowsByKind = replica.storedUser ? {} : { user: [user] };
    if (!replica.storedUser) {
      await eraseEverything(connection.db);
      replica = await Replica.load(connection, user);
    }
    const copy = new LocalCopy(replica, queueStore, queue);
    // The app may have closed between a write's queue transaction and its rows.
    const revisit = [...copy.pending.values(), ...replica.shadowedRows()];
    const notes =
      damaged > 0 ? [noticeNote('damaged', { type: 'damaged', id: 'damaged', count: damaged })] : [];
    await copy.settle(queue, { fromServer, revisit, notes });
    return copy;
  }

  /** Resolves once every step that was asked for has ended. */
  idle(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  /** Reads the replica between two steps. */
  read<T>(read: (replica: Replica) => T | Promise<T>): Promise<T> {
    return this.inTurn(async () => read(this.replica));
  }

  /** Saves some of the device's own bookkeeping. */
  note(notes: readonly KeyedRow[]): Promise<void> {
    return this.inTurn(() => this.settle(this.queue, { notes }));
  }

  write(id: string, now: number, changes: readonly Change[]): Promise<void> {
    return this.inTurn(async () => {
      this.requireLedgers(changes);
      const checked = this.checked({
        id,
        at: now,
        changes: changes.map((change) => this.withCurrency(change)),
      });
      const { operation, revisit, shown } = await this.withOtherSides(checked);
      refuseSecondPlace(revisit, shown);
      const queued = this.nextInQueue(
        {
          id,
          at: stampAfter(now, revisit, shown),
          changes: operation.changes.map((change) => withWhatWasSeen(change, shown)),
        },
        shown,
      );
      try {
        await this.queueStore.add(queued);
        await this.settle([...this.queue, queued], { revisit }, { shown });
      } catch (cause) {
        logError('Save a change', cause);
        await this.queueStore.remove(queued).catch(logAs('Take back a failed save'));
        throw new Error(STORAGE_FAILED, { cause });
      }
    });
  }

  /** Queues changes that the server has refused already, so that the user can see and retry them. */
  keepRefused(id: string, at: number, changes: Change[], refusal: QueuedOperation['refusal']): Promise<void> {
    return this.inTurn(async () => {
      const operation = { id, at, changes: changes.map((change) => this.withCurrency(change)) };
      const queued = { ...this.nextInQueue(operation, new Map()), refusal };
      await this.queueStore.add(queued);
      await this.queueStore.saveRefusal(queued);
      await this.settle([...this.queue, queued], {});
    });
  }

  /** Ends an operation that the server took, with its reply, or one that the user discards. */
  finish(
    queued: QueuedOperation,
    { rows: fromServer, cursors }: OperationReply = { rows: {} },
  ): Promise<void> {
    return this.inTurn(async () => {
      const queue = this.queue.filter(({ operation }) => operation.id !== queued.operation.id);
      if (queue.length === this.queue.length) return;
      const notes = [
        ...this.replica.cursorsMoved(cursors),
        ...(await this.noticesOfLoss(fromServer, lostCategories(queued.operation, fromServer))),
      ];
      // Leaving the stored queue last makes a crash in between a harmless replay.
      await this.settle(queue, { fromServer, revisit: rowsOf(queued), notes });
      await this.queueStore.remove(queued);
    });
  }

  /** A null refusal puts the operation back in line. */
  setRefusal({ operation: { id } }: QueuedOperation, refusal: QueuedOperation['refusal']): Promise<void> {
    return this.inTurn(() => this.mark(({ operation }) => operation.id === id, refusal));
  }

  takeListing(listing: LedgersReply): Promise<void> {
    return this.inTurn(async () => {
      if (grantsMore(listing, this.replica))
        await this.mark(({ refusal }) => FOR_LACK_OF_RIGHTS.includes(refusal?.status ?? 0), null);
      await this.settle(this.queue, settlementOf(listing, this.replica));
    });
  }

  takePage(ledgerId: string, { rows, reset, cursor, hasMore, completeFrom }: ChangesReply): Promise<void> {
    return this.inTurn(async () => {
      const notes = [
        progressNote(ledgerId, { cursor, hasMore, completeFrom }),
        ...(await this.noticesOfLoss(rows)),
      ];
      await this.settle(
        this.queue,
        { fromServer: rows, clear: reset ? [ledgerId] : [], notes },
        { isMidPull: hasMore && !reset },
      );
    });
  }

  private async withOtherSides(given: Operation): Promise<Prepared> {
    const prepare = async (operation: Operation): Promise<Prepared> => {
      const revisit = [...editsByRow([operation]).values()];
      return { operation, revisit, shown: await this.replica.shown(revisit) };
    };
    const alone = await prepare(given);
    const added = await otherSideChanges(alone.revisit, alone.shown, this.replica);
    if (added.length === 0) return alone;
    return prepare({
      ...given,
      changes: [...given.changes, ...added.map((change) => this.withCurrency(change))],
    });
  }

  private nextInQueue(operation: Operation, shown: Map<string, AnyRow>): QueuedOperation {
    const place = (this.queue.at(-1)?.place ?? 0) + 1;
    return { place, operation, about: aboutOperation(operation, shown, this.replica.cache), refusal: null };
  }

  private async mark(
    test: (queued: QueuedOperation) => boolean,
    refusal: QueuedOperation['refusal'],
  ): Promise<void> {
    const marked = new Map(this.queue.filter(test).map((queued) => [queued, { ...queued, refusal }]));
    if (marked.size === 0) return;
    for (const queued of marked.values()) await this.queueStore.saveRefusal(queued);
    const queue = this.queue.map((queued) => marked.get(queued) ?? queued);
    await this.settle(queue, { revisit: [...marked.keys()].flatMap(rowsOf) });
  }

  private async noticesOfLoss(fromServer: RowsByKind, others: LostWork[] = []): Promise<KeyedRow[]> {
    const lost = [...others, ...(await lostToDeletion(this.replica, this.pending, fromServer))];
    return lost.map((notice) => noticeNote(notice.id, notice));
  }

  private async settle(
    queue: QueuedOperation[],
    settlement: Omit<Settlement, 'pending'>,
    { shown, isMidPull = false }: { shown?: Map<string, AnyRow>; isMidPull?: boolean } = {},
  ): Promise<void> {
    const pending = queue === this.queue ? this.pending : pendingEdits(queue);
    const changed = await this.replica.settle({ ...settlement, pending }, shown);
    this.queue = queue;
    this.pending = pending;
    this.onChange(changed, isMidPull);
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
