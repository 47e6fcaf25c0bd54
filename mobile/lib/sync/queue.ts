import type { Operation } from '@cashflow/core/sync/operations';
import { NEWER_DATA_MESSAGE } from '@/lib/db/migrations';

/** The part of AsyncStorage that the device uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface QueuedOperation {
  place: number;
  operation: Operation;
  /** Why the server refused it. It then changes nothing on the device until it is retried. */
  refusal: { status: number; message: string } | null;
}

export interface QueueStore {
  load(): Promise<QueuedOperation[]>;
  add(queued: QueuedOperation): Promise<void>;
  saveRefusal(queued: QueuedOperation): Promise<void>;
  remove(queued: QueuedOperation): Promise<void>;
}

const FORMAT = 1;
// Android cannot read back a value of more than 2 MB, so a large operation continues under further keys.
const PART_LENGTH = 400_000;

function partsOf(operation: Operation): string[] {
  // Escaping keeps a cut from falling inside a surrogate pair.
  const text = JSON.stringify({ format: FORMAT, operation }).replace(
    /[\ud800-\udfff]/g,
    (half) => `\\u${half.charCodeAt(0).toString(16)}`,
  );
  return Array.from({ length: Math.ceil(text.length / PART_LENGTH) }, (_, part) =>
    text.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH),
  );
}

/** Each user has a queue of their own, so a change of account never drops or sends another's writes. */
export function openQueueStore(storage: KeyValueStorage, userId: string): QueueStore {
  const prefix = `queue/${userId}/`;
  const keyOf = (place: number, part: number | 'refusal' = 0): string =>
    `${prefix}${place}${part === 0 ? '' : `/${part}`}`;
  const partKeys = (place: number, count: number): string[] =>
    Array.from({ length: count }, (_, part) => keyOf(place, part));

  return {
    async load() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const values = new Map(await storage.multiGet(keys));
      const places = keys.map((key) => Number(key.slice(prefix.length))).filter(Number.isInteger);
      const used = new Set<string>();
      const take = (key: string): string | undefined => (used.add(key), values.get(key) ?? undefined);
      const queue = places
        .sort((a, b) => a - b)
        .map((place) => {
          let text = '';
          for (let part = 0; values.has(keyOf(place, part)); part++) text += take(keyOf(place, part));
          const { format, operation } = JSON.parse(text) as { format: number; operation: Operation };
          if (format > FORMAT) throw new Error(NEWER_DATA_MESSAGE);
          return {
            place,
            operation,
            refusal: JSON.parse(take(keyOf(place, 'refusal')) ?? 'null') as QueuedOperation['refusal'],
          };
        });
      const leftovers = keys.filter((key) => !used.has(key));
      if (leftovers.length > 0) await storage.multiRemove(leftovers);
      return queue;
    },

    async add({ place, operation }) {
      const pairs = partsOf(operation).map((text, part): [string, string] => [keyOf(place, part), text]);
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

    remove: ({ place, operation }) =>
      storage.multiRemove([...partKeys(place, partsOf(operation).length), keyOf(place, 'refusal')]),
  };
}
