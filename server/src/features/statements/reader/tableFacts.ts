import type { BalanceProof } from '@cashflow/core/statements/reading';
import { isAccountNumber, numberedAccount } from './accounts';
import { readAmountCell, signedMinorOf } from './amountCells';
import { endsProof, firstFailing, runningProof, sumOf } from './balances';
import type { Columns } from './columns';
import { currenciesOf, currencySignsIn, isForeign, WrongCurrency } from './currencySigns';
import type { Profile } from './profiles';
import { bareText } from './rowText';
import type { Table, TableRow } from './table';
import type { TableFormat } from './tableRows';
import { quoted } from './text';
import { unreadable, type FileAccount, type StatementRow } from './types';
import { balanceEndOf, ranksOf } from './vocabulary';

// What a table says of itself outside its transactions: in its title, its headings and its summary rows.

/** A row such as "Currency: USD" or "IBAN;DE89…", as its label and the cells after it. */
const labelled = ({ cells }: TableRow): string[] =>
  cells.flatMap((cell) => cell.split(/:\s*/)).filter(Boolean);

/** Refuses a file whose amount heading, such as "Amount (USD)", or title rows name another unit. */
export function checkStatedCurrency({ headings, above }: Table, columns: Columns, currency: string): void {
  const moneyColumn = columns.amount ?? columns.moneyOut ?? columns.moneyIn ?? -1;
  const heading = headings?.[moneyColumn] ?? '';
  if (/(?<![a-z])(cents|pence|minor|milliunits)(?![a-z])/i.test(heading.replace(/(?<=[a-z])(?=[A-Z])/g, ' ')))
    throw unreadable(`${quoted(heading)} is not in whole units of money. Give amounts such as 12.50.`);
  if (columns.currency !== undefined) return;
  const inHeading = currencySignsIn(heading);
  const inTitle = above
    .map(labelled)
    .flatMap(([label = '', value = '']) => ('currency' in ranksOf(label) ? value : []));
  const stated = [...inHeading, ...inTitle].find((sign) => currenciesOf(sign).length > 0);
  if (stated && isForeign(stated, currency)) throw new WrongCurrency(stated, currency);
}

/** The account's number, from the title or from a column that repeats it in every row. */
export function statedAccount({ above }: Table, profiles: readonly Profile[]): FileAccount | null {
  const repeated = profiles.filter(
    ({ distinct, filled, cells }) => distinct.length === 1 && filled === cells.length && filled > 2,
  );
  const [, number] =
    [...above.map(labelled), ...repeated.map(({ heading, distinct }) => [heading, ...distinct])].find(
      ([label = '', value = '']) => 'ownAccount' in ranksOf(label) && isAccountNumber(bareText(value)),
    ) ?? [];
  return number ? numberedAccount(number, 'Account', 'depository') : null;
}

/** Checks the rows against a running balance, else against opening and closing balances among the `others`. */
export function proofOf(
  rows: readonly StatementRow[],
  others: readonly TableRow[],
  { columns, currency, choices }: TableFormat,
): BalanceProof | null {
  if (columns.balance !== undefined) {
    const byAccount = new Map<string | undefined, StatementRow[]>();
    for (const row of rows) {
      if (!byAccount.get(row.account?.key)?.push(row)) byAccount.set(row.account?.key, [row]);
    }
    const proof = firstFailing([...byAccount.values()].map(runningProof));
    if (proof) return proof;
  }
  const ends = { opening: [] as number[], closing: [] as number[] };
  for (const row of others) {
    const end = labelled(row).map(balanceEndOf).find(Boolean);
    const amounts = labelled(row)
      .map(readAmountCell)
      .filter((amount) => amount?.mark ?? amount?.currencySign);
    if (end)
      ends[end].push(
        ...amounts.flatMap((amount) => signedMinorOf(amount, currency, choices.decimalMark) ?? []),
      );
  }
  // A card states what is owed, so its balances count the other way.
  const sum = sumOf(rows);
  const proofs = ends.opening
    .slice(0, 10)
    .flatMap((opening) =>
      ends.closing
        .slice(-10)
        .flatMap((closing) => [endsProof(opening, closing, sum), endsProof(opening, closing, -sum)]),
    );
  return proofs.find(({ gap }) => !gap) ?? proofs[0] ?? null;
}
