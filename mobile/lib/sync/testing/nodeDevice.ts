import { randomUUID } from 'node:crypto';
import type { User } from '@cashflow/core/model/rows';
import { createApi } from '@/lib/api/client';
import { connect, type SqlDriver } from '@/lib/db/connection';
import { openNodeDriver } from '@/lib/db/testing/nodeDriver';
import { openDevice, type Device } from '../device';
import type { KeyValueStorage } from '../queue';

export function memoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage & { values: Map<string, string> } {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export interface NodeDeviceOptions {
  user: User;
  /** Left out, the device is always offline. */
  serverUrl?: string;
  token?: string;
  driver?: SqlDriver;
  storage?: KeyValueStorage;
  fetch?: typeof fetch;
  now?: () => number;
}

export interface NodeDevice extends Device {
  /** Set it to cut or restore the network. */
  network: { online: boolean; sessionEnded: false | 'ended' | 'accountDeleted' };
  /** What the app does by itself when it has been idle for a moment. */
  tidy(): Promise<void>;
  /** The app closed and opened again on the same storage. */
  restart(): Promise<NodeDevice>;
}

/** The app's real data layer in Node, on a real SQLite. */
export async function openNodeDevice(options: NodeDeviceOptions): Promise<NodeDevice> {
  const {
    user,
    serverUrl = '',
    token,
    driver = openNodeDriver(),
    storage = memoryStorage(),
    now = Date.now,
  } = options;
  const network: NodeDevice['network'] = { online: serverUrl !== '', sessionEnded: false };
  const send = options.fetch ?? fetch;
  const connection = await connect(driver);
  const device = await openDevice({
    connection,
    storage,
    api: createApi({
      serverUrl,
      token,
      fetch: (url, init) => (network.online ? send(url, init) : Promise.reject(new TypeError('Offline'))),
    }),
    user,
    now,
    newId: randomUUID,
    onSessionEnded: (reason) => void (network.sessionEnded = reason),
    onSessionExtended: () => undefined,
  });
  return {
    ...device,
    network,
    tidy: connection.tidy,
    async restart() {
      await device.stop();
      const next = await openNodeDevice({ ...options, driver, storage });
      next.network.online = network.online;
      return next;
    },
  };
}

/** A user that no server knows, for a device that stays offline. */
export function offlineUser(): User {
  const time = '2025-01-01T00:00:00.000Z';
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'user@example.com',
    displayName: 'user',
    notificationsEnabled: true,
    ledgerOrder: [],
    defaultLedgerId: null,
    isPro: true,
    proExpiresAt: null,
    stamps: { '*': 0 },
    createdAt: time,
    updatedAt: time,
  };
}
