import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { TestClient } from '../../testing/client';
import { dumpTables, seedEveryKind } from '../../testing/everyKind';
import { listRoutes, requestsFor, sendParts, type Route } from '../../testing/generatedRequests';
import { serverForFile } from '../../testing/serverForFile';

/** For each route and role. Raise it to search harder. */
const RUNS = Number(process.env.FUZZ_RUNS ?? 8);
const SECRET = 'Zanzibar';

const server = await serverForFile({ now: '2025-03-10T12:00:00Z' });
const routes = await listRoutes(server.anonymous);
const label = ({ method, path }: Route) => `${method} ${path}`;

/** These would end the walk for the user who is making it. */
const endsTheWalk = ({ method, path }: Route) =>
  path === '/auth/sign-out' || (method === 'DELETE' && !path.includes('{')) || path.endsWith('/leave');

async function furnishedLedger(word: string) {
  const owner = await server.signIn({ pro: true });
  const { ledger, ids } = await seedEveryKind(server, owner, word);
  const idsByName: Record<string, string> = { ...ids, ledger: ledger.id, user: owner.id };
  const all = Object.values(idsByName);
  /** The id that a field or a path most likely means, such as the category's for `/categories/{id}`. */
  const likelyId = (name: string) =>
    Object.entries(idsByName).find(([kind]) => name.startsWith(kind.slice(0, -1)))?.[1];
  const idsFor = (route: Route) => (field: string) => {
    const likely = likelyId(field === 'id' ? route.path.slice(1) : field);
    return likely ? fc.constant(likely) : fc.constantFrom(...all);
  };
  return { owner, ledgerId: ledger.id, idsFor };
}

const victim = await furnishedLedger(SECRET);
const untouched = await dumpTables(server.db, victim.ledgerId);

test('every route is described, and needs a session unless it says that it is public', async () => {
  expect(routes.length).toBeGreaterThan(25);
  for (const route of routes.filter(({ isPublic }) => !isPublic)) {
    const [parts] = fc.sample(requestsFor(route, victim.idsFor(route), 0), 1);
    expect((await sendParts(server.anonymous, route, parts!)).status, label(route)).toBe(401);
  }
});

test("a stranger with a ledger's ids is told that they do not exist, learns nothing and changes nothing", async () => {
  const stranger = await server.signIn({ pro: true });
  for (const route of routes.filter((route) => !endsTheWalk(route))) {
    const statuses = new Set<number>();
    for (const parts of fc.sample(requestsFor(route, victim.idsFor(route), 0), RUNS)) {
      const { status, text } = await sendParts(stranger, route, parts);
      expect(text, label(route)).not.toContain(SECRET);
      statuses.add(status);
    }
    // Bad input and too many requests are refused before any ledger is looked for.
    for (const refusal of [400, 429]) statuses.delete(refusal);
    if (!route.isPublic && route.path.includes('{id}'))
      expect.soft([...statuses], label(route)).toEqual([404]);
  }
  expect(await dumpTables(server.db, victim.ledgerId)).toEqual(untouched);
});

test.each(['owner', 'editor', 'viewer', 'stranger', 'nobody'] as const)(
  'bad input from %s never fails the server or reaches another ledger',
  async (role) => {
    const own = await furnishedLedger('Own');
    let client: TestClient = server.anonymous;
    if (role === 'owner') client = own.owner;
    if (role === 'editor' || role === 'viewer') client = await server.addMember(own.ledgerId, role);
    if (role === 'stranger') client = await server.signIn({ pro: true });
    const before = await dumpTables(server.db, own.ledgerId);

    const inTurn = routes.filter(({ isPublic }) => isPublic || role !== 'nobody');
    const lateness = (route: Route) => Number(endsTheWalk(route)) * 2 + Number(route.method === 'DELETE');
    for (const route of inTurn.toSorted((a, b) => lateness(a) - lateness(b))) {
      const idFor = (field: string) =>
        fc.oneof({ arbitrary: own.idsFor(route)(field), weight: 4 }, victim.idsFor(route)(field), fc.uuid());
      for (const parts of fc.sample(requestsFor(route, idFor, 0.15), RUNS)) {
        const { status, text } = await sendParts(client, route, parts);
        const request = `${label(route)} ${JSON.stringify(parts).slice(0, 600)}`;
        expect.soft(status, request).toBeLessThan(500);
        expect(text, request).not.toContain(SECRET);
      }
      if (role === 'owner') await client.send('POST', `/ledgers/${own.ledgerId}/restore`);
    }

    expect(await dumpTables(server.db, victim.ledgerId)).toEqual(untouched);
    if (role === 'owner' || role === 'editor') return;
    // A viewer may leave, and nothing more.
    const { memberships, ledgers, ...rows } = before;
    expect(await dumpTables(server.db, own.ledgerId)).toMatchObject(rows);
  },
);
