import { nameField } from '@cashflow/core/model/fields';
import { account } from '@cashflow/core/model/kinds/account';
import { statementChoicesSchema } from '@cashflow/core/statements/choices';
import * as z from 'zod';

const rowNumbers = z
  .string()
  .regex(/^(\d{1,7}(,\d{1,7})*)?$/, 'Must be row numbers with commas between them');

/** What a preview and an import both take. */
export const statementQuery = statementChoicesSchema.extend({
  fileName: z.string().default('').describe('Shown in the list of past imports'),
  accountName: nameField(80).optional().describe("The file's account, which is made if the ledger lacks it"),
  accountKind: account.kind.schema.optional().describe('What that account is'),
  keep: rowNumbers.optional().describe('Rows to add although they seem to be in the ledger, such as 4,17'),
  join: rowNumbers.optional().describe('Rows to join with their typed rows at once, without asking'),
});

export type StatementQuery = z.infer<typeof statementQuery>;
