import { get, createServer, type IncomingMessage } from 'node:http';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type { Database } from '../../platform/db/database';
import { withSnapshot, type SnapshotSource } from './snapshot';

// One process has the embedded database, so `cashflow backup` asks it for the snapshot over the folder's socket.

const STALLED_MS = 30_000;

export function answerBackupCommands({ db, socket }: Database): void {
  const http = createServer((_request, response) => {
    withSnapshot(db)((lines) => pipeline(lines, response)).catch(() => response.destroy());
  });
  // The snapshot takes room on disk, so a command that has stopped reading is cut off.
  http.setTimeout(STALLED_MS);
  socket?.on('connection', (caller) => http.emit('connection', caller));
}

export function snapshotFrom(holder: Socket): SnapshotSource {
  return async (use) => {
    const [response] = await once(get({ createConnection: () => holder }), 'response');
    await use((response as IncomingMessage).setEncoding('utf8'));
  };
}
