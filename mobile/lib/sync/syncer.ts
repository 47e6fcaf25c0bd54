import { IN_COLUMNS, withRows } from '@cashflow/core/api/columns';
import type { RecoveryReply } from '@cashflow/core/api/recovery';
import type { ChangesReply, LedgersReply, OperationReply } from '@cashflow/core/api/replies';
import { DATA_VERSION, RESTORED_AT_HEADER } from '@cashflow/core/api/versions';
import { fromUtcDate, plusDays } from '@cashflow/core/calendar/dates';
import { ApiError, type Api, type RequestOptions } from '@/lib/api/client';
import { logError } from '@/lib/feedback/errorLog';
import { explainFailure, isRefusal, SERVER_OUTDATED, type SessionEnd } from './failures';
import type { LocalCopy } from './localCopy';
import type { QueuedOperation } from './queue';
import type { PullProgress } from './recordCache';
import { sendLedgerBack, settingsToPutBack } from './recovery';
import { serverNote, whatHappened } from './serverNote';
import { holdsAllSince, type SyncProblem } from './state';

const BULK_TIMEOUT_MS = 60_000;
// One operation that the server keeps failing on must not hold up those behind it for good.
const MAX_SERVER_FAULTS = 5;
/** The server makes the next pages while the device stores one. */
const MOST_PAGES_UNSTORED = 3;
/** During a long history, one page in this many is another ledger's first. */
const PAGES_PER_TURN = 4;

export interface SyncHooks {
  now(): number;
  newId(): string;
  currentLedgerId(): string | undefined;
  onProblem(problem: SyncProblem | null): void;
  onSessionExtended(expiresAt: string): void;
  onSessionEnded(reason: SessionEnd): void;
}

type ProgressReader = (ledgerId: string) => PullProgress | undefined;

/** Sends the queue and pulls what is new. One request runs at a time, so a reply is never older than the copy. */
export class Syncer {
  private running: Promise<boolean> | null = null;
  private listingDue = false;
  /** False at the start and after any failure, when the server may be another version or have other data. */
  private serverChecked = false;
  private serverIsOlder = false;
  /** By ledger, why the server would not take it back during this run. */
  private readonly notRecovered = new Map<string, string>();
  private stopped = false;
  private serverFaults = 0;
  private readonly behind = new Set<string>();

  constructor(
    private readonly copy: LocalCopy,
    private readonly api: Api,
    private readonly hooks: SyncHooks,
  ) {}

  /** Resolves when the device has caught up, or cannot for now. It never rejects. */
  async sync(): Promise<void> {
    this.listingDue = true;
    // A run that began before the network came back may yet fail, and this call deserves a try of its own.
    if (this.running && (await this.running)) return;
    await (this.running ??= Promise.resolve().then(() => this.run()));
  }

  stop(): void {
    this.stopped = true;
  }

  /** Gives whether it caught up. */
  private async run(): Promise<boolean> {
    this.notRecovered.clear();
    try {
      for (let step = this.nextStep(); step && !this.stopped; step = this.nextStep()) {
        await step().catch((error: unknown) => {
          if (!(error instanceof ApiError) || error.code !== 'restored') throw error;
          this.serverChecked = false;
        });
        if (this.holdUp || this.copy.replica.server.toRecover.length === 0) this.hooks.onProblem(this.holdUp);
      }
      return true;
    } catch (error) {
      this.serverChecked = false;
      if (!this.stopped) await this.report(error);
      return false;
    } finally {
      this.running = null;
    }
  }

  /** What keeps some changes from being sent, although the server answers. */
  private get holdUp(): SyncProblem | null {
    if (this.serverIsOlder) return SERVER_OUTDATED;
    const [message] = this.notRecovered.values();
    return message ? { offline: false, holdsOnlyCopy: true, message } : null;
  }

  private async report(error: unknown): Promise<void> {
    const outcome = await explainFailure(error, this.api);
    if (this.stopped) return;
    if (typeof outcome === 'string') this.hooks.onSessionEnded(outcome);
    else this.hooks.onProblem(outcome);
  }

  private nextStep(): (() => Promise<void>) | undefined {
    if (!this.serverChecked) return () => this.list();
    if (!this.serverIsOlder) {
      const { toRecover } = this.copy.replica.server;
      const lacking = toRecover.find((id) => !this.notRecovered.has(id));
      if (lacking) return () => this.recover(lacking);
      const queued = this.copy.queue.find(
        ({ refusal, operation }) =>
          !refusal && !operation.changes.some(({ ledgerId }) => toRecover.includes(ledgerId ?? '')),
      );
      if (queued) return () => this.send(queued);
    }
    // A new device shows Home before it asks again which ledgers there are.
    if (this.listingDue && !this.lacksHome((id) => this.progressOf(id))) return () => this.list();
    return this.behind.size > 0 ? () => this.pull() : undefined;
  }

  private lacksHome(progressOf: ProgressReader): boolean {
    const current = this.hooks.currentLedgerId();
    const monthAgo = plusDays(fromUtcDate(new Date(this.hooks.now())), -31);
    return current !== undefined && this.behind.has(current) && !holdsAllSince(progressOf(current), monthAgo);
  }

  /**
   * First the current ledger, then the other ledgers' first pages, and last their history. A long history gives way
   * to a first page now and then, so that the other ledgers are not blank until it ends.
   */
  private mostUrgent(progressOf: ProgressReader, pagesPulled: number): string | undefined {
    const current = this.hooks.currentLedgerId();
    if (this.lacksHome(progressOf)) return current;
    const urgency = (id: string): number => {
      if (id === current) return (pagesPulled + 1) % PAGES_PER_TURN === 0 ? 1 : 3;
      return progressOf(id)?.cursor ? 0 : 2;
    };
    return [...this.behind].sort((a, b) => urgency(b) - urgency(a))[0];
  }

  private progressOf(ledgerId: string): PullProgress | undefined {
    return this.copy.replica.cache.one('progress', ledgerId);
  }

  private cursorOf(ledgerId: string): string | null {
    return this.copy.replica.cursorOf(ledgerId);
  }

  /** A reply that arrives after sign-out must not reach the erased copy. */
  private async whileRunning<T>(request: Promise<T>): Promise<T> {
    const reply = await request;
    if (this.stopped) throw new Error('Stopped');
    return reply;
  }

  private async send(queued: QueuedOperation): Promise<void> {
    try {
      const reply = await this.whileRunning(
        this.api.post<OperationReply>(`/operations?${IN_COLUMNS}`, queued.operation, this.requestOptions()),
      );
      await this.copy.finish(queued, withRows(reply));
    } catch (error) {
      if (this.stopped || !(error instanceof ApiError)) throw error;
      if (!isRefusal(error) && !(error.status === 500 && ++this.serverFaults >= MAX_SERVER_FAULTS))
        throw error;
      logError('Send a change', error);
      await this.copy.setRefusal(queued, { status: error.status, message: error.message });
    }
    this.serverFaults = 0;
    this.listingDue = true;
  }

  private async list(): Promise<void> {
    const { copy, hooks } = this;
    const { replica } = copy;
    this.listingDue = false;
    const listing = await this.whileRunning(this.api.get<LedgersReply>('/ledgers'));
    const { dataVersion = 1 } = listing;
    hooks.onSessionExtended(listing.sessionExpiresAt);
    this.serverChecked = true;
    this.serverIsOlder = dataVersion < DATA_VERSION;
    this.behind.clear();
    // A server that was downgraded runs on an old backup, and cannot take what it lacks until it is upgraded again.
    if (dataVersion < replica.server.dataVersion)
      return copy.note([serverNote({ ...replica.server, restores: null })]);

    if (whatHappened(replica.server, listing, (id) => this.cursorOf(id)) === 'dataLost') {
      const settings = settingsToPutBack(replica.user, listing.user);
      if (settings.length > 0) await copy.write(hooks.newId(), hooks.now(), settings);
    }
    await copy.takeListing(listing);
    for (const { id, cursor } of listing.ledgers) {
      if (cursor !== this.cursorOf(id) && !replica.server.toRecover.includes(id)) this.behind.add(id);
    }
  }

  private async recover(ledgerId: string): Promise<void> {
    const { copy } = this;
    const { replica } = copy;
    const post = (path: string, body: object): Promise<RecoveryReply> =>
      this.whileRunning(this.api.post(path, body, this.requestOptions()));
    try {
      await sendLedgerBack({ ...this.hooks, copy, post }, ledgerId);
    } catch (error) {
      if (!(error instanceof ApiError) || !isRefusal(error)) throw error;
      logError('Put a ledger back', error);
      const ledger = replica.cache.one('ledger', ledgerId);
      // A guest who lost their place has nothing to put back. An owner's copy may be the only one, so it is kept.
      if (ledger?.role === 'owner') {
        this.notRecovered.set(
          ledgerId,
          `${ledger.name} is kept on this device, but the server would not take it back. ${error.message}`,
        );
        return;
      }
    }
    const toRecover = replica.server.toRecover.filter((id) => id !== ledgerId);
    await copy.note([serverNote({ ...replica.server, toRecover }), ...replica.pullAfresh(ledgerId)]);
    this.listingDue = true;
  }

  private requestOptions(): RequestOptions {
    const restoredAt = this.copy.replica.server.restores?.restoredAt ?? 'never';
    return { timeoutMs: BULK_TIMEOUT_MS, headers: { [RESTORED_AT_HEADER]: restoredAt } };
  }

  /** Null when access was lost since the listing. */
  private async askForPage(ledgerId: string, cursor?: string | null): Promise<ChangesReply | null> {
    const since = cursor ? `&since=${encodeURIComponent(cursor)}` : '';
    const path = `/ledgers/${ledgerId}/changes?${IN_COLUMNS}${since}`;
    try {
      return withRows(await this.whileRunning(this.api.get<ChangesReply>(path, this.requestOptions())));
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) return null;
      throw error;
    }
  }

  /** Pulls until something else is due. Every page that arrived is stored by then, so no newer reply gets ahead of one. */
  private async pull(): Promise<void> {
    const arrived = new Map<string, PullProgress>();
    const progressOf: ProgressReader = (id) => arrived.get(id) ?? this.progressOf(id);
    const stores: Promise<void>[] = [];
    try {
      for (;;) {
        const ledgerId = this.mostUrgent(progressOf, stores.length);
        if (ledgerId === undefined) return;
        const page = await this.askForPage(ledgerId, progressOf(ledgerId)?.cursor);
        if (!page?.hasMore) this.behind.delete(ledgerId);
        if (!page) {
          this.listingDue = true;
          return;
        }
        arrived.set(ledgerId, {
          cursor: page.cursor,
          hasMore: page.hasMore,
          completeFrom: page.completeFrom,
        });
        // If a page cannot be stored, neither are those after it.
        const store = this.whileRunning(stores.at(-1) ?? Promise.resolve()).then(() =>
          this.copy.takePage(ledgerId, page),
        );
        // It may fail before anything waits for it.
        store.catch(() => undefined);
        stores.push(store);
        await stores.at(-MOST_PAGES_UNSTORED);
        if (this.listingDue) return;
      }
    } finally {
      await stores.at(-1);
    }
  }
}
