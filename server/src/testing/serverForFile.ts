import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from './server';

/** One server for a whole test file: `const server = await serverForFile()`, at the top level. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
