import { sql } from 'drizzle-orm';
import { ledgers } from '../../platform/access/ledgerTables';
import { sessions } from '../../platform/access/userTables';
import { ApiError } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { formatCursor, type Cursor } from '../../writes/cursor';

export const MAX_STREAMS_PER_USER = 20;
const MAX_STREAMS = 10_000;
/** Pro and sessions also end by the clock, which sends no notification, and a killed instance may not have sent its own. */
const RECHECK_MS = 5_000;

export interface Stream {
  ledgerId: string;
  ownerId: string;
  userId: string;
  tokenHash: string;
  send: (cursor: string) => void;
  close: () => void;
}

/** This instance's open event streams. The database's notifications reach them from every instance. */
export class Streams {
  private readonly byLedger = new Map<string, Set<Stream>>();
  private readonly countByUser = new Map<string, number>();
  private readonly lastSent = new WeakMap<Stream, Cursor>();
  private count = 0;
  private timer?: NodeJS.Timeout;

  constructor(private readonly services: Services) {}

  async start(): Promise<void> {
    const { database } = this.services;
    const catchUp = (): void => void this.recheck(this.all(), { announce: true });
    const byChannel = {
      ledger_moved: (payload: string) => this.onLedgerMoved(payload),
      access_changed: (userId: string) => this.onAccessChanged(userId),
    };
    await database.listen(byChannel, catchUp);
    this.timer = setInterval(() => void this.recheck(this.all(), { announce: false }), RECHECK_MS);
  }

  stop(): void {
    clearInterval(this.timer);
    for (const stream of this.all()) stream.close();
  }

  /** Sends the first event. Returns the way to forget the stream once it has closed. */
  add(stream: Stream): () => void {
    const { ledgerId, userId } = stream;
    if ((this.countByUser.get(userId) ?? 0) >= MAX_STREAMS_PER_USER || this.count >= MAX_STREAMS) {
      throw new ApiError(429, 'too_many_streams', 'Too many event streams are open. Close one first.');
    }
    const peers = this.byLedger.get(ledgerId) ?? new Set();
    this.byLedger.set(ledgerId, peers.add(stream));
    this.tally(userId, 1);
    // The cursor is read after joining, so that no write falls between the two.
    void this.recheck([stream], { announce: true });
    return () => {
      if (!peers.delete(stream)) return;
      if (peers.size === 0) this.byLedger.delete(ledgerId);
      this.tally(userId, -1);
    };
  }

  private tally(userId: string, step: number): void {
    this.count += step;
    const open = (this.countByUser.get(userId) ?? 0) + step;
    if (open > 0) this.countByUser.set(userId, open);
    else this.countByUser.delete(userId);
  }

  private all(): Stream[] {
    return [...this.byLedger.values()].flatMap((streams) => [...streams]);
  }

  private onLedgerMoved(payload: string): void {
    const [ledgerId = '', epoch = '', seq] = payload.split(' ');
    for (const stream of this.byLedger.get(ledgerId) ?? [])
      this.sendIfNew(stream, { epoch, seq: Number(seq) });
  }

  private send(stream: Stream, head: Cursor): void {
    this.lastSent.set(stream, head);
    stream.send(formatCursor(head));
  }

  /** The same news can come twice, and from two instances out of order. */
  private sendIfNew(stream: Stream, head: Cursor): void {
    const last = this.lastSent.get(stream);
    if (last?.epoch !== head.epoch || last.seq < head.seq) this.send(stream, head);
  }

  private onAccessChanged(userId: string): void {
    const affected = this.all().filter((stream) => stream.userId === userId || stream.ownerId === userId);
    void this.recheck(affected, { announce: true });
  }

  /** Closes the streams that have lost their session or their ledger, and brings the others up to date, in one query. */
  private async recheck(streams: Stream[], { announce }: { announce: boolean }): Promise<void> {
    if (streams.length === 0) return;
    const now = this.services.now().toISOString();
    const given = JSON.stringify(
      streams.map(({ ledgerId, tokenHash }, place) => ({ place, ledgerId, tokenHash })),
    );
    const allowed = await this.services.db
      .execute<{ place: number; epoch: string; seq: number }>(
        sql`select given.place, epoch, seq
        from json_to_recordset(${given}::text::json) given (place int, "ledgerId" uuid, "tokenHash" text)
        join ${sessions} on ${sessions.tokenHash} = given."tokenHash" and ${sessions.expiresAt} > ${now}
        join ledger_access(${sessions.userId}, ${now}) access on access."ledgerId" = given."ledgerId"
        join ${ledgers} on ${ledgers.id} = given."ledgerId" and not access.deleted`,
      )
      // When access cannot be checked the streams close, and their devices poll.
      .catch(() => ({ rows: [] }));
    const heads = new Map(allowed.rows.map((head) => [head.place, head]));
    streams.forEach((stream, place) => {
      const head = heads.get(place);
      if (!head) stream.close();
      else if (announce) this.send(stream, head);
      else this.sendIfNew(stream, head);
    });
  }
}
