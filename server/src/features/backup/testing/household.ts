import { seedEveryKind } from '../../../testing/everyKind';
import type { TestServer } from '../../../testing/server';
import { connectSandbox } from '../../banks/testing/linkPage';

export const HOUSEHOLD_TIME = '2025-03-10T12:00:00Z';

/** A little of everything that a server stores, with awkward text. */
export async function seedHousehold(server: TestServer) {
  const owner = await server.signIn({ email: 'owner@example.com', pro: true });
  const { ledger } = await seedEveryKind(server, owner, 'Καφές ☕ "a"\t\\n');
  await owner.addTransaction(ledger.id, { note: 'two\nlines\u2028and more', amountMinor: 999_999_999_999 });
  await server.addMember(ledger.id, 'editor');
  await (await connectSandbox(owner, ledger.id)).run('hold');
  const body = 'Date,Description,Amount\n2025-02-14,TESCO STORES 2041,-12.50\n';
  await owner.fetch(`/ledgers/${ledger.id}/statements`, { method: 'POST', body });
  await server.drainJobs();
  return { owner, ledgerId: ledger.id };
}
