import { randomUUID } from 'node:crypto';
import type { Transaction } from '@cashflow/core/model/rows';
import type { Services } from '../../../platform/services';
import { writeLedger } from '../../../writes/ledgerWrite';
import { merchantDescriber, merchantFieldsOf } from '../describer';

type Line = string | ({ bankText: string } & Partial<Transaction>);

/** Stores bank lines as an import does, without a bank. Expenses of 10.00 today, unless they say otherwise. */
export function importTexts(services: Services, ledgerId: string, lines: Line[]) {
  return writeLedger(services, { ledgerId }, async (write) => {
    const describe = await merchantDescriber(write);
    const rows = lines.map((line) => {
      const given = typeof line === 'string' ? { bankText: line } : line;
      const type = given.type ?? 'expense';
      const described = describe(given.bankText, type);
      return {
        id: randomUUID(),
        source: 'import' as const,
        amountMinor: 1000,
        date: write.today,
        type,
        ...merchantFieldsOf(described),
        categoryId: described.categoryId,
        ...given,
      };
    });
    return write.add('transaction', rows, { at: 0 });
  });
}
