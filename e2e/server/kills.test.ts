import { plusDays } from '@cashflow/core/calendar/dates';
import { change } from '@cashflow/core/sync/operations';
import type { TestUser } from '@cashflow/server/testing/client';
import fc from 'fast-check';
import { randomUUID as uuid } from 'node:crypto';
import { expect, test } from 'vitest';
import { installationForFile } from './support';

const KILLS = Number(process.env.KILLS ?? 2);
const { serve } = await installationForFile();

/** A request that should leave exactly `size` transactions with this note, however often it is sent. */
interface Work {
  note: string;
  size: number;
  send: (user: TestUser) => Promise<unknown>;
  acknowledged?: boolean;
}

function twoTransactions(user: TestUser, ledgerId: string, note: string): Work {
  const transaction = () =>
    ({ id: uuid(), amountMinor: 1, type: 'expense', date: '2020-01-01', note }) as const;
  const operation = user.operation(
    change('transaction', ledgerId, transaction()),
    change('transaction', ledgerId, transaction()),
  );
  return { note, size: 2, send: (sender) => sender.post('/operations', operation) };
}

let [filesImported, rowsImported] = [0, 0];

function statementImport(_user: TestUser, ledgerId: string, note: string): Work {
  // Every second one is large enough to be written as a draft on the embedded database.
  const length = ++filesImported % 2 === 0 ? 3_000 : 200;
  const rows = Array.from({ length }, () => `2020-01-02,Corner shop,-${++rowsImported}.50,${note}`);
  const body = ['Date,Description,Amount,Note', ...rows].join('\n');
  const send = async (sender: TestUser) => {
    const reply = await sender.fetch(`/ledgers/${ledgerId}/statements`, { method: 'POST', body });
    const text = await reply.text();
    if (!reply.ok) throw new Error(text);
  };
  return { note, size: rows.length, send };
}

/** Its transactions are made afterwards, by a job. */
function overdueRule(_user: TestUser, ledgerId: string, note: string): Work {
  const [id, size] = [uuid(), 30];
  const schedule = { frequency: 'daily', nextRun: '2020-02-01', endDate: plusDays('2020-02-01', size - 1) };
  const body = { ledgerId, ...schedule, template: { amountMinor: 1, type: 'expense', note } };
  return { note, size, send: (sender) => sender.put(`/rules/${id}`, body) };
}

async function countsByNote(user: TestUser, ledgerId: string) {
  const counts: Record<string, number> = {};
  for (const { note } of await user.rows(ledgerId, 'transaction')) counts[note] = (counts[note] ?? 0) + 1;
  return counts;
}

test(
  `a server killed ${KILLS} times during writes, imports and jobs loses nothing that it acknowledged, and doubles nothing`,
  { timeout: (KILLS + 2) * 60_000 },
  async () => {
    const tally = { acknowledged: 0, interrupted: 0, transactions: 0 };
    let program = await serve();

    // Up to past the workers' one-second poll, so that some kills land in a job.
    for (const killAfterMs of fc.sample(fc.noBias(fc.integer({ min: 0, max: 1_300 })), KILLS)) {
      const doomed = program;
      let user = await doomed.signIn();
      const { id: ledgerId } = await user.createLedger();
      const sent: Work[] = [];
      let killed = false;

      const keepSending = async (make: typeof twoTransactions, atMost = Infinity) => {
        for (let turn = 0; turn < atMost && !killed; turn++) {
          const work = make(user, ledgerId, `${make.name} ${sent.length}`);
          sent.push(work);
          work.acknowledged = await work.send(user).then(
            () => true,
            (error) => (killed ? false : Promise.reject(error)),
          );
        }
      };
      await keepSending(twoTransactions, 1);
      setTimeout(() => ((killed = true), doomed.stop('SIGKILL')), killAfterMs);
      await Promise.all([
        ...[twoTransactions, twoTransactions, statementImport].map((make) => keepSending(make)),
        keepSending(overdueRule, 15),
        doomed.ended,
      ]);

      program = await serve();
      user = program.resume(user);
      const survived = await countsByNote(user, ledgerId);
      for (const { note, size, acknowledged } of sent) {
        const isOwed = acknowledged && !note.startsWith(overdueRule.name);
        expect(survived[note] ?? 0, note).toBeOneOf(isOwed ? [size] : [0, size]);
      }

      // As a device does, send again only what got no reply.
      const interrupted = sent.filter(({ acknowledged }) => !acknowledged);
      for (const work of interrupted) await work.send(user);
      const expected = Object.fromEntries(sent.map(({ note, size }) => [note, size]));
      await expect
        .poll(() => countsByNote(user, ledgerId), { timeout: 40_000, interval: 250 })
        .toEqual(expected);

      tally.acknowledged += sent.length - interrupted.length;
      tally.interrupted += interrupted.length;
      tally.transactions += sent.reduce((sum, { size }) => sum + size, 0);
    }
    if (process.env.KILLS) console.log({ kills: KILLS, ...tally });
  },
);
