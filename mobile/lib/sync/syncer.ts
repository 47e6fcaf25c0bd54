import type { ChangesReply, LedgersReply, OperationReply } from '@cashflow/core/api/replies';
import { fromUtcDate, plusDays } from '@cashflow/core/calendar/dates';
import { ApiError, type Api } from '@/lib/api/client';
import type { LocalCopy } from './localCopy';
import type { QueuedOperation } from './queue';
import type { PullProgress } from './recordCache';
import { holdsAllSince, type DeviceState } from './state';

const BULK = { timeoutMs: 60_000 };
// One operation that the server keeps failing on must not hold up those behind it for good.
const MAX_SERVER_FAULTS = 5;

export interface SyncHooks {
  now(): number;
  currentLedgerId(): string | undefined;
  onProblem(problem: DeviceState['syncProblem']): void;
  onSessionExtended(expiresAt: string): void;
  onSessionEnded(): void;
}

const isRefusal = ({ status }: ApiError): boolean =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

/** Sends the queue and pulls what is new. One request runs at a time, so a reply is never older than the copy. */
export class Syncer {
  private running: Promise<boolean> | null = null;
  private listingDue = false;
  private stopped = false;
  private serverFaults = 0;
  /** The next page of a long pull, asked for while the last one is stored. */
  private ahead: { ledgerId: string; page: Promise<ChangesReply> } | null = null;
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
    try {
      for (let step = this.nextStep(); step && !this.stopped; step = this.nextStep()) {
        await step();
        this.hooks.onProblem(null);
      }
      return true;
    } catch (error) {
      if (!this.stopped) this.report(error);
      return false;
    } finally {
      this.running = this.ahead = null;
    }
  }

  private report(error: unknown): void {
    if (!(error instanceof ApiError)) {
      this.hooks.onProblem({
        offline: false,
        message: 'This device could not store what it synced. Free some space.',
      });
    } else if (error.status === 401) this.hooks.onSessionEnded();
    else this.hooks.onProblem({ offline: error.status === 0, message: error.message });
  }

  private nextStep(): (() => Promise<void>) | undefined {
    // It comes before anything else, so that no newer reply is stored ahead of it.
    const { ahead } = this;
    this.ahead = null;
    if (ahead) return () => this.pull(ahead.ledgerId, ahead.page);
    const queued = this.copy.queue.find(({ refusal }) => !refusal);
    if (queued) return () => this.send(queued);
    if (this.listingDue) return () => this.list();
    const ledgerId = this.mostUrgent();
    if (ledgerId === undefined) return undefined;
    return () => this.pull(ledgerId, this.askForPage(ledgerId, this.cursorOf(ledgerId)));
  }

  /** First what Home needs, then every ledger's first page, and only then old history. */
  private mostUrgent(): string | undefined {
    const current = this.hooks.currentLedgerId();
    const monthAgo = plusDays(fromUtcDate(new Date(this.hooks.now())), -31);
    const urgency = (id: string): number => {
      if (id === current) return holdsAllSince(this.progressOf(id), monthAgo) ? 1 : 3;
      return this.cursorOf(id) ? 0 : 2;
    };
    return [...this.behind].sort((a, b) => urgency(b) - urgency(a))[0];
  }

  private progressOf(ledgerId: string): PullProgress | undefined {
    return this.copy.replica.cache.one('progress', ledgerId);
  }

  private cursorOf(ledgerId: string): string | null {
    return this.progressOf(ledgerId)?.cursor ?? null;
  }

  /** A reply that arrives after sign-out must not reach the erased copy. */
  private async whileRunning<T>(request: Promise<T>): Promise<T> {
    const reply = await request;
    if (this.stopped) throw new Error('Stopped');
    return reply;
  }

  private async send(queued: QueuedOperation): Promise<void> {
    try {
      const { rows } = await this.whileRunning(
        this.api.post<OperationReply>('/operations', queued.operation, BULK),
      );
      await this.copy.finish(queued, rows);
    } catch (error) {
      if (this.stopped || !(error instanceof ApiError)) throw error;
      if (!isRefusal(error) && !(error.status === 500 && ++this.serverFaults >= MAX_SERVER_FAULTS))
        throw error;
      await this.copy.setRefusal(queued, { status: error.status, message: error.message });
    }
    this.serverFaults = 0;
    this.listingDue = true;
  }

  private async list(): Promise<void> {
    this.listingDue = false;
    const listing = await this.whileRunning(this.api.get<LedgersReply>('/ledgers'));
    await this.copy.takeListing(listing);
    this.hooks.onSessionExtended(listing.sessionExpiresAt);
    this.behind.clear();
    for (const { id, cursor } of listing.ledgers) if (cursor !== this.cursorOf(id)) this.behind.add(id);
  }

  private askForPage(ledgerId: string, cursor: string | null): Promise<ChangesReply> {
    const path = `/ledgers/${ledgerId}/changes${cursor ? `?since=${encodeURIComponent(cursor)}` : ''}`;
    const page = this.api.get<ChangesReply>(path, BULK);
    // A page that was asked for ahead may fail before anything waits for it.
    page.catch(() => undefined);
    return page;
  }

  private async pull(ledgerId: string, asked: Promise<ChangesReply>): Promise<void> {
    try {
      const page = await this.whileRunning(asked);
      if (page.hasMore && !page.reset && !this.listingDue && this.mostUrgent() === ledgerId)
        this.ahead = { ledgerId, page: this.askForPage(ledgerId, page.cursor) };
      await this.copy.takePage(ledgerId, page);
      if (!page.hasMore) this.behind.delete(ledgerId);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 404) throw error;
      // Access was lost since the listing, which will now say so.
      this.listingDue = true;
    }
  }
}
