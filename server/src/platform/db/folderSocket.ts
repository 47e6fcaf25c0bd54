import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The process that holds a data folder listens on a socket in it. The system accepts connections for as long as
// that process lives, however busy or suspended it is, and refuses them from the moment that it dies.

const NAME = 'socket';
const isWindows = process.platform === 'win32';

/** A socket's path may have only about 100 bytes, so the folder is reached through a short link. */
async function withAddress<T>(folder: string, use: (address: string) => Promise<T>): Promise<T> {
  const real = realpathSync(folder);
  if (isWindows) return use(`\\\\.\\pipe\\cashflow-${createHash('sha256').update(real).digest('hex')}`);
  if (Buffer.byteLength(real) < 90) return use(join(real, NAME));
  const near = mkdtempSync(join(tmpdir(), 'cashflow-'));
  symlinkSync(real, join(near, 'data'));
  return use(join(near, 'data', NAME)).finally(() => rmSync(near, { recursive: true }));
}

/** A connection to the folder's holder. Undefined when no process on this machine holds it. */
export function callHolder(folder: string): Promise<Socket | undefined> {
  return withAddress(folder, async (address) => {
    const socket = connect(address);
    await once(socket, 'connect');
    return socket;
  }).catch((error: NodeJS.ErrnoException) => {
    if (['ENOENT', 'ECONNREFUSED'].includes(error.code ?? '')) return undefined;
    throw error;
  });
}

/** Only the user who runs the server can connect. */
export async function listenAsHolder(folder: string): Promise<Server> {
  const server = createServer((socket) => socket.on('error', () => socket.destroy()).resume()).unref();
  rmSync(join(folder, NAME), { force: true });
  await withAddress(folder, (address) => once(server.listen(address), 'listening'));
  if (!isWindows) chmodSync(join(folder, NAME), 0o600);
  return server;
}
