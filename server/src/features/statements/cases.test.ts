import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { importingLedger } from './testing/importingLedger';

interface Case {
  file: string;
  currency: string;
  /** Typed into the ledger first. */
  before?: { date: string; amountMinor: number; type: 'income' | 'expense'; note: string }[];
  /** `text` is somewhere in the row, and `logo: null` means that it has none. */
  expected: {
    date: string;
    amountMinor: number;
    text?: string;
    merchant?: string;
    logo?: null;
    isTransfer?: boolean;
  }[];
}

const server = await serverForFile({ now: '2025-11-01T12:00:00Z' });
const fixture = (name: string) =>
  readFileSync(new URL(`../../../fixtures/statements/${name}`, import.meta.url));
const cases: Case[] = JSON.parse(fixture('cases.json').toString());

const inOrder = <T extends { date: string; amountMinor: number }>(rows: T[]) =>
  rows.toSorted((a, b) => a.date.localeCompare(b.date) || a.amountMinor - b.amountMinor);

it.each(cases)('imports $file with no question', async ({ file, currency, before = [], expected }) => {
  const user = await server.signIn();
  const { ledger, send, rows } = await importingLedger(user, { currency });
  for (const typed of before)
    await user.put(`/transactions/${crypto.randomUUID()}`, { ledgerId: ledger.id, ...typed });
  await send(fixture(file));

  const stored = (await rows()).map((row) => ({
    date: row.date,
    amountMinor: row.type === 'income' ? row.amountMinor : -row.amountMinor,
    text: [row.merchantName, row.note, row.bankText].join(' '),
    merchant: row.merchantName,
    logo: row.merchantLogoUrl,
    isTransfer: row.isTransfer,
  }));
  expect(inOrder(stored)).toMatchObject(
    inOrder(expected).map(({ text, merchant, ...rest }) => ({
      ...rest,
      ...(text && { text: expect.stringContaining(text) }),
      ...(merchant && { merchant: expect.stringContaining(merchant) }),
    })),
  );
});
