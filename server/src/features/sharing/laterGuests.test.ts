import { RECORD_KINDS } from '@cashflow/core/model/allKinds';
import { isWritable } from '@cashflow/core/model/writable';
import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';

const server = await serverForFile();

test('what was deleted before a member joined is blank for them, whatever its kind, and stays so', async () => {
  server.setNow('2025-03-01T12:00:00Z');
  const owner = await server.signIn({ pro: true });
  const { id: ledgerId } = await owner.createLedger();
  const [categoryId, tagId, ruleId, budgetId, choiceId] = Array.from({ length: 5 }, () => randomUUID());
  await owner.put(`/categories/${categoryId}`, { ledgerId, name: 'Secret', kind: 'expense' });
  await owner.put(`/tags/${tagId}`, { ledgerId, name: 'secret' });
  await owner.put(`/rules/${ruleId}`, {
    ...{ ledgerId, frequency: 'monthly', nextRun: '2025-04-01' },
    template: { amountMinor: 424_242, type: 'expense', note: 'Secret' },
  });
  await owner.put(`/budgets/${budgetId}`, {
    ...{ ledgerId, categoryId },
    ...{ limitMinor: 424_242, period: 'monthly', anchorDate: '2025-03-01' },
  });
  await owner.write(
    change('merchantChoice', ledgerId, { id: choiceId, merchantKey: 'secret', name: 'Secret' }),
  );
  // A device whose clock is ahead says when it deleted, and is not believed.
  const deletedAt = '2030-01-01T00:00:00.000Z';
  const ids = { rule: ruleId, budget: budgetId, merchantChoice: choiceId, tag: tagId, category: categoryId };
  await owner.write(...Object.entries(ids).map(([kind, id]) => change(kind, ledgerId, { id, deletedAt })));

  server.setNow('2025-03-02T12:00:00Z');
  const guest = await server.addMember(ledgerId, 'editor');
  const seenBy = async (user) => JSON.stringify(await user.get(`/ledgers/${ledgerId}/changes`));
  expect(await seenBy(owner)).toMatch(/secret/i);
  expect(await seenBy(guest)).not.toMatch(/secret|424242/i);

  for (const kind of RECORD_KINDS.filter((kind) => isWritable(kind) && kind in ids && kind !== 'budget'))
    await guest.write(change(kind, ledgerId, { id: ids[kind], deletedAt: null }));
  await guest.send('POST', '/operations', {
    id: randomUUID(),
    at: Date.parse('2025-03-02T12:00:00Z'),
    changes: [change('budget', ledgerId, { id: budgetId, deletedAt: null })],
  });
  expect(await seenBy(guest)).not.toMatch(/secret|424242/i);
});
