import type { Transaction } from '@cashflow/core/model/rows';
import { WRITABLE_KINDS } from '@cashflow/core/model/writable';
import type { Operation } from '@cashflow/core/sync/operations';
import * as z from 'zod';
import { NEWER_DATA_MESSAGE } from '@/lib/db/migrations';
import { logAs, logError } from '@/lib/feedback/errorLog';

/** The part of AsyncStorage that the device uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Enough to say what an operation is about, even once its ledger has left the device. */
export interface About {
  /** Of the ledgers, categories and tags that it names, by id. */
  names: Record<string, string | undefined>;
  /** The first few of the transactions that it changes, as they were before. */
  transactions: Record<string, Partial<Transaction>>;
}

export interface QueuedOperation {
  place: number;
  operation: Operation;
  /** Cashflow 0.1.0 kept none. */
  about?: About;
  /** Why the server refused it. It then changes nothing on the device until it is retried. */
  refusal: { status: number; message: string } | null;
}

export interface QueueStore {
  /** Also counts the operations that could not be read, and were taken out of the queue. */
  load(): Promise<{ queue: QueuedOperation[]; damaged: number }>;
  add(queued: QueuedOperation): Promise<void>;
  saveRefusal(queued: QueuedOperation): Promise<void>;
  remove(queued: QueuedOperation): Promise<void>;
}

const FORMAT = 1;
// Android cannot read back a value of more than 2 MB, so a large operation continues under further keys.
const PART_LENGTH = 400_000;

const refusalSchema = z.object({ status: z.number(), message: z.string() });

/** Only what the device needs to show an operation. The server checks the values. */
const storedSchema = z.object({
  operation: z.object({
    id: z.string(),
    at: z.number(),
    changes: z
      .array(
        z.looseObject({
          kind: z.enum(WRITABLE_KINDS),
          ledgerId: z.string().nullable(),
          rows: z.array(z.looseObject({ id: z.string() })),
        }),
      )
      .min(1),
  }),
});

type Stored = Pick<QueuedOperation, 'operation' | 'about'>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    logError('Read the queue', error);
    return undefined;
  }
}

function readStored(text: string): Stored | undefined {
  const stored = parseJson(text) as (Stored & { format: number }) | null | undefined;
  if (stored && stored.format > FORMAT) throw new Error(NEWER_DATA_MESSAGE);
  return stored && storedSchema.safeParse(stored).success
    ? { operation: stored.operation, about: stored.about }
    : undefined;
}

function partsOf({ operation, about }: Stored): string[] {
  const text = JSON.stringify({ format: FORMAT, operation, about });
  const parts: string[] = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PART_LENGTH;
    // A cut must not fall inside a surrogate pair, since storage would mangle both halves.
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end--;
    parts.push(text.slice(start, end));
  }
  return parts;
}

/** Each user has a queue of their own, so a change of account never drops or sends another's writes. */
export function openQueueStore(storage: KeyValueStorage, userId: string): QueueStore {
  const prefix = `queue/${userId}/`;
  const keyOf = (place: number, part: number | 'refusal' = 0): string =>
    `${prefix}${place}${part === 0 ? '' : `/${part}`}`;
  const partKeys = (place: number, count: number): string[] =>
    Array.from({ length: count }, (_, part) => keyOf(place, part));
  /** By place, how many keys each stored operation takes. */
  const partCounts = new Map<number, number>();

  return {
    async load() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const values = new Map(await storage.multiGet(keys));
      const places = keys.map((key) => Number(key.slice(prefix.length))).filter(Number.isInteger);
      const unused = new Set(keys);
      const queue: QueuedOperation[] = [];
      const damaged: [string, string][] = [];
      for (const place of places.sort((a, b) => a - b)) {
        let parts = 0;
        while (values.has(keyOf(place, parts))) parts++;
        const own = partKeys(place, parts);
        const text = own.map((key) => values.get(key) ?? '').join('');
        const stored = readStored(text);
        if (!stored) {
          // The text is set aside, since someone may still read an amount from it.
          damaged.push(...own.map((key): [string, string] => [`damaged/${key}`, values.get(key) ?? '']));
          continue;
        }
        partCounts.set(place, parts);
        for (const key of [...own, keyOf(place, 'refusal')]) unused.delete(key);
        const refusal = refusalSchema.safeParse(parseJson(values.get(keyOf(place, 'refusal')) ?? 'null'));
        queue.push({ place, ...stored, refusal: refusal.data ?? null });
      }
      if (damaged.length > 0) await storage.multiSet(damaged).catch(logAs('Set a damaged change aside'));
      if (unused.size > 0) await storage.multiRemove([...unused]);
      return { queue, damaged: places.length - queue.length };
    },

    async add(queued) {
      const { place } = queued;
      const pairs = partsOf(queued).map((text, part): [string, string] => [keyOf(place, part), text]);
      partCounts.set(place, pairs.length);
      try {
        // The first key is written last and removed first, so an operation is found whole or not at all.
        if (pairs.length > 1) await storage.multiSet(pairs.slice(1));
        await storage.multiSet(pairs.slice(0, 1));
      } catch (error) {
        await storage.multiRemove(partKeys(place, pairs.length));
        throw error;
      }
    },

    saveRefusal: ({ place, refusal }) =>
      storage.multiSet([[keyOf(place, 'refusal'), JSON.stringify(refusal)]]),

    remove: ({ place }) =>
      storage.multiRemove([...partKeys(place, partCounts.get(place) ?? 1), keyOf(place, 'refusal')]),
  };
}
