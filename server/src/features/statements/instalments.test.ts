import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../testing/serverForFile';
import { csv, importingLedger } from './testing/importingLedger';

const server = await serverForFile({ now: '2027-01-10T12:00:00Z' });
const query = { spending: 'negative' };

async function newLedger() {
  const { send, rows } = await importingLedger(await server.signIn(), { currency: 'BRL' });
  return { rows, added: async (file: string, more = {}) => (await send(file, { ...query, ...more })).added };
}

const bill = (...instalments: string[]): string =>
  [
    'Date,Description,Parcela,Branch,Amount',
    ...instalments.map((instalment) => `2026-03-14,LOJA ZORBLAT,${instalment},Centro Norte,-40.00`),
  ].join('\n');

describe('the instalments of one purchase', () => {
  it.each([
    ['a column', (n: number) => bill(`${n}/3`)],
    ['a column of plain numbers', (n: number) => bill(`${n}`)],
    ['the text', (n: number) => csv(`2026-03-14,LOJA ZORBLAT - Parcela ${n}/3,-40.00`)],
    ['a further text', (n: number) => `Date,Payee,Extra,Amount\n2026-03-14,ZORBLAT,Cuota ${n} de 3,-40.00`],
    ['a note', (n: number) => `Date,Payee,Notes,Amount\n2026-03-14,ZORBLAT,Sofa parc. 0${n}/03,-40.00`],
  ])('are each added once when %s numbers them', async (_, file) => {
    const { added, rows } = await newLedger();
    const counts = [];
    for (const n of [1, 2, 2, 3, 1]) counts.push(await added(file(n)));
    expect(counts).toEqual([1, 1, 0, 1, 0]);
    const stored = await rows();
    expect(new Set(stored.map(({ merchantKey }) => merchantKey)).size).toBe(1);
    expect(stored.map(({ purpose }) => purpose)).not.toContain('loan');
  });

  it('are known again in an overlapping file, and with the payee from another column', async () => {
    const { added } = await newLedger();
    await added(bill('1/3', '2/3'));
    expect(await added(bill('2/3', '3/3'))).toBe(1);
    expect(await added(bill('1/3', '3/3'), { description: 'Branch' })).toBe(0);
  });

  it('are not hidden by one that an earlier release stored from another bill', async () => {
    const { added } = await newLedger();
    const [march, april] = ['2026-03-20,PADARIA,,Centro,-6.00', '2026-04-18,POSTO,,Centro,-90.00'];
    await added(csv('2026-03-14,LOJA ZORBLAT,-40.00', '2026-03-20,PADARIA,-6.00'));
    expect(await added(`${bill('2/3')}\n${april}`)).toBe(2);
    expect(await added(`${bill('1/3')}\n${march}`)).toBe(0);
  });

  it('are not doubled where an earlier release stored one without its number', async () => {
    const { added } = await newLedger();
    await added(csv('2026-03-14,LOJA ZORBLAT,-40.00'));
    expect(await added(bill('1/3'))).toBe(0);
    expect(await added(bill('1/3', '2/3'))).toBe(1);
    expect(await added(bill('2/3', '1/3'))).toBe(0);
    expect(await added(bill('1/3', '2/3'))).toBe(0);
  });
});
