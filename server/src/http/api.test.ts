import { expect, test } from 'vitest';
import { serverForFile } from '../testing/serverForFile';

const server = await serverForFile();

test('says that it is ready, and what it offers, without a session', async () => {
  expect(await server.anonymous.get('/health')).toEqual({ status: 'ready' });
  expect(await server.anonymous.get('/config')).toMatchObject({ mailInTerminal: true, localBilling: true });
});
