import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { refuseHugeShape, REQUEST_SHAPE } from './jsonShape';

const server = await serverForFile();

test.each([
  ['levels of nesting', 400, '['.repeat(14_000_000)],
  ['lists and objects', 413, `[${'{},'.repeat(4_000_000)}{}]`],
  ['values', 413, `[${'0,'.repeat(7_000_000)}0]`],
])('a body with too many %s is refused unparsed', async (excess, status, body) => {
  const { token } = await server.signIn();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const reply = await fetch(`${server.url}/operations`, { method: 'POST', headers, body });
  expect([reply.status, (await reply.json()).error.message]).toEqual([
    status,
    expect.stringContaining(excess),
  ]);
});

test('brackets, quotes and backslashes inside text count for nothing', () => {
  const notes = ['['.repeat(50), `\\`, `\\"${'{'.repeat(50)}`];
  expect(() => refuseHugeShape(JSON.stringify(notes), REQUEST_SHAPE)).not.toThrow();
  expect(() => refuseHugeShape(`["\\\\", ${'['.repeat(50)}`, REQUEST_SHAPE)).toThrow('nesting');
});
