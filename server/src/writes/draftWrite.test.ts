import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { transactions } from '../features/transactions/tables';
import { serverForFile } from '../testing/serverForFile';
import { draftsUnderWay } from './draftState';
import { discardDeadDrafts, writeLedgerInBulk } from './draftWrite';

const server = await serverForFile();

/** A bulk write that has added a tag and a transaction, and waits to be told how to end. */
async function halfWritten() {
  const user = await server.signIn();
  const { id: ledgerId } = await user.createLedger();
  const end = { succeed: () => {}, fail: (_: Error) => {} };
  let written!: Promise<void>;
  await new Promise<void>((halfway, failed) => {
    written = writeLedgerInBulk(server.services, { ledgerId, userId: user.id }, async (write) => {
      const tagId = randomUUID();
      await write.add('tag', [{ id: tagId, name: 'bulk' }]);
      await write.add('transaction', [
        { id: randomUUID(), amountMinor: 1, type: 'expense', date: '2025-01-01', tagIds: [tagId] },
      ]);
      await new Promise<void>((succeed, fail) => (Object.assign(end, { succeed, fail }), halfway()));
    });
    written.catch(failed);
  });
  const amounts = async () => (await user.rows(ledgerId, 'transaction')).map((row) => row.amountMinor).sort();
  const stored = () => server.db.$count(transactions, eq(transactions.ledgerId, ledgerId));
  return { user, ledgerId, end, written, amounts, stored };
}

it("shows nothing until it ends, lets other ledgers be written, and makes its own ledger's writes wait", async () => {
  const { user, ledgerId, end, written, amounts } = await halfWritten();
  const waiting = user.addTransaction(ledgerId, { amountMinor: 2 });
  const other = await server.signIn();
  await other.addTransaction((await other.createLedger()).id, { amountMinor: 3 });
  const { cursor } = await user.get(`/ledgers/${ledgerId}/transactions`);
  expect(await amounts()).toEqual([]);
  expect(await user.get('/export')).toMatchObject({ transactions: [], tags: [] });

  end.succeed();
  await Promise.all([written, waiting]);
  expect(await amounts()).toEqual([1, 2]);
  expect((await user.get(`/ledgers/${ledgerId}/transactions?since=${cursor}`)).transactions).toHaveLength(2);
});

it('leaves nothing when it fails', async () => {
  const { user, ledgerId, end, written, stored } = await halfWritten();
  end.fail(new Error('No room'));
  await expect(written).rejects.toThrow('No room');
  expect(await stored()).toBe(0);
  expect(await user.rows(ledgerId, 'tag')).toEqual([]);
});

describe.runIf(server.services.database.embedded)('when its process is killed', () => {
  async function abandoned() {
    const bulk = await halfWritten();
    draftsUnderWay(server.services).delete(bulk.ledgerId);
    return bulk;
  }

  it('is deleted at the next start', async () => {
    const { stored } = await abandoned();
    expect(await stored()).toBe(1);
    await discardDeadDrafts(server.services);
    expect(await stored()).toBe(0);
  });

  it("is never published by the ledger's next write", async () => {
    const { user, ledgerId, amounts } = await abandoned();
    await user.addTransaction(ledgerId, { amountMinor: 2 });
    expect(await amounts()).toEqual([2]);
  });
});
