import { signedAmount } from '@cashflow/core/transactions/totals';
import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../../platform/db/sql';
import type { Stored } from '../../../writes/kinds';
import { inBatches } from '../../../writes/store';
import type { Describer } from '../../merchants/describer';
import { transactionIdsWhere } from '../../transactions/ids';
import { transactions } from '../../transactions/tables';
import { kindNamed, kindShownBy } from '../accountKind';
import { loadAccounts } from '../evidence';
import { IS_UNTOUCHED } from '../joins/lateJoins';
import { TYPED_FIELDS } from '../joins/typedRows';
import { groupedBy, type KnownAccounts, type LedgerView, type Payment } from '../payments';
import { remarksOf } from '../plan';

const FIELDS = [
  ...TYPED_FIELDS,
  ...([
    'parts',
    'bankState',
    'deletedAt',
    'bankText',
    'bankCode',
    'batchId',
    'transferHint',
    'partedFrom',
  ] as const),
];

export interface OpenRow extends Pick<Stored<'transaction'>, (typeof FIELDS)[number]> {
  /** It is a bank's row that a typed one could take the place of. */
  mayBeJoined: boolean;
  isFiledByUser: boolean;
}

export interface StoredPayment extends Payment {
  row: OpenRow;
  partedFrom: string | null;
}

/** The counted rows, and the transfers that lack their other side, where the user has not had their say. */
export async function loadOpenRows({ tx, ledger }: LedgerView): Promise<OpenRow[]> {
  const isOpen = sql`"deletedAt" is null and "bankState" = 'posted' and "offerDeclined" is null
    and case when "isTransfer" then "pairedWith" is null else "reviewState" = 'accepted' end`;
  const rows: OpenRow[] = [];
  for await (const batch of inBatches(await transactionIdsWhere(tx, ledger.id, isOpen))) {
    const found = await tx.execute<{ found: OpenRow[] | null }>(sql`
      select json_agg(candidate) as found from (
        select ${sql.raw(FIELDS.map((name) => `"${name}"`).join())},
          "bankDate" is not null and not "isTransfer" and ${IS_UNTOUCHED} as "mayBeJoined",
          coalesce((stamps ->> 'categoryId')::float8, 0) > 0 as "isFiledByUser"
        from ${transactions}
        where ${isAnyOf(transactions.id, batch)}
          and ("isTransfer" or "bankText" is null or stamps -> 'isTransfer' is null)) candidate`);
    rows.push(...(found.rows[0]?.found ?? []));
  }
  return rows;
}

export function paymentOf(row: OpenRow, describe: Describer): StoredPayment {
  const { id, date, type, bankCode, batchId, partedFrom } = row;
  const [text = '', details] = (row.bankText ?? '').split('\n');
  const description = describe(row.bankText ?? '', type, bankCode);
  return {
    id,
    date,
    text,
    batchId,
    partedFrom,
    row,
    // Files that were imported without an account each stand for one.
    accountId: row.accountId ?? batchId,
    amountMinor: signedAmount(row),
    remarks: remarksOf(details, bankCode),
    transferHint: row.transferHint ?? false,
    isTransfer: row.isTransfer || undefined,
    // A usual category is how people put transfers aside before they could mark them.
    description: description.isUsualCategory ? { ...description, isUsualCategory: false } : description,
  };
}

/** The accounts of these payments. Where nobody has said what one is, its rows and its name do. */
export async function accountsOf(view: LedgerView, payments: readonly Payment[]): Promise<KnownAccounts> {
  const accounts = await loadAccounts(view);
  for (const [id, own] of groupedBy(payments, ({ accountId }) => accountId)) {
    if (id === null) continue;
    const unnamed = {
      id,
      name: '',
      connectionId: null,
      numberEnd: null,
      fingerprint: null,
      isKindChosen: false,
    };
    const account = accounts.get(id) ?? { ...unnamed, kind: 'depository' as const };
    if (account.kind === 'depository' && !account.isKindChosen && !account.connectionId)
      accounts.set(id, { ...account, kind: kindShownBy(own) ?? kindNamed(account.name) ?? account.kind });
  }
  return accounts;
}
