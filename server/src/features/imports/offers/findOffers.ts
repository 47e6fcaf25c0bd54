import { MAX_OFFERS, type Offer } from '@cashflow/core/statements/offers';
import { linesOf } from '@cashflow/core/transactions/counting';
import { cashflowOf, signedAmount, type Cashflow } from '@cashflow/core/transactions/totals';
import { eq } from 'drizzle-orm';
import { inBatches } from '../../../writes/store';
import { categories } from '../../categories/tables';
import { merchantDescriber, type Describer } from '../../merchants/describer';
import { gatherEvidence, type Evidence } from '../evidence';
import { findJoins } from '../joins/findJoins';
import { typedRowsOf } from '../joins/typedRows';
import type { LedgerView } from '../payments';
import { creditFiler, type CreditFiler } from '../refundCategories';
import { judgeCredit } from '../refunds';
import { findTransfers } from '../transfers/findTransfers';
import { standsAlone } from '../transfers/sides';
import { accountsOf, loadOpenRows, paymentOf, type OpenRow, type StoredPayment } from './storedRows';

interface Finding extends Pick<Offer, 'kind'>, Partial<Pick<Offer, 'isUnsure' | 'categoryId'>> {
  ids: string[];
}

async function doubles(
  rows: readonly OpenRow[],
  payments: readonly StoredPayment[],
  describe: Describer,
): Promise<Finding[]> {
  const typed = typedRowsOf(rows.filter(({ source, bankText }) => source !== 'import' && bankText === null));
  const banks = payments.flatMap((payment) =>
    payment.row.mayBeJoined ? { ...payment, accountId: payment.row.accountId } : [],
  );
  return (await findJoins(banks, typed, describe)).map((join) => ({
    kind: 'double',
    ids: [join.bank.id, join.typed.id],
    isUnsure: join.isUnsure,
  }));
}

async function transfers(payments: readonly StoredPayment[], evidence: Evidence): Promise<Finding[]> {
  const counted = payments.filter(({ isTransfer }) => !isTransfer);
  const setAside = payments.filter(({ isTransfer }) => isTransfer);
  const { pairs, unpaired } = await findTransfers(counted, setAside, evidence);
  return [
    ...pairs.map((pair) => pair.map(({ id }) => id)),
    ...unpaired.filter(({ side }) => standsAlone(side)).map(({ id }) => [id]),
  ].map((ids) => ({ kind: 'transfer', ids }));
}

function refunds(payments: readonly StoredPayment[], evidence: Evidence, filer: CreditFiler): Finding[] {
  return payments.flatMap((payment): Finding | [] => {
    const { categoryId: filed, isFiledByUser, parts } = payment.row;
    const isSettled =
      filer.isSpending(filed) || parts.length > 0 || (isFiledByUser && filed !== filer.refundsId);
    if (payment.amountMinor < 0 || payment.isTransfer || isSettled) return [];
    const credit = judgeCredit(payment, evidence);
    if (credit?.kind !== 'refund') return [];
    const categoryId = filer.categoryFor(payment, credit, credit.purchase?.categoryId ?? null);
    return categoryId ? { kind: 'refund', ids: [payment.id], categoryId } : [];
  });
}

async function findAll(view: LedgerView, rows: readonly OpenRow[]): Promise<Finding[]> {
  const describe = await merchantDescriber(view);
  let payments: StoredPayment[] = [];
  for await (const batch of inBatches(rows.filter(({ bankText }) => bankText !== null)))
    payments.push(...batch.map((row) => paymentOf(row, describe)));
  const evidence = await gatherEvidence(view, await accountsOf(view, payments), payments);
  function taken(findings: Finding[]): Finding[] {
    const ids = new Set(findings.flatMap((finding) => finding.ids));
    payments = payments.filter(({ id }) => !ids.has(id));
    return findings;
  }
  return [
    ...taken(await doubles(rows, payments, describe)),
    ...taken(await transfers(payments, evidence)),
    ...refunds(payments, evidence, await creditFiler(view, describe)),
  ];
}

function offerRow(row: OpenRow): Offer['rows'][0] {
  const { id, date, categoryId, isTransfer, bankText, merchantName, note } = row;
  const text = bankText?.split('\n', 1)[0] || merchantName || note;
  return { id, date, categoryId, isTransfer, text, amountMinor: signedAmount(row) };
}

/** The likely doubles, transfers and refunds among a ledger's stored rows, latest first. No row is in two. */
export async function findOffers(view: LedgerView): Promise<Offer[]> {
  const rows = await loadOpenRows(view);
  const rowById = new Map(rows.map((row) => [row.id, row]));
  const own = await view.tx.select().from(categories).where(eq(categories.ledgerId, view.ledger.id));
  const categoryById = new Map(own.map((category) => [category.id, category]));
  const totalsOf = (counted: OpenRow[]): Cashflow =>
    cashflowOf(counted.flatMap((row) => linesOf(row, (id) => categoryById.get(id ?? ''))));

  return (await findAll(view, rows))
    .map(({ kind, ids, categoryId = null, isUnsure = false }): Offer => {
      const concerned = ids.flatMap((id) => rowById.get(id) ?? []);
      const remaining = {
        transfer: [],
        double: concerned.slice(1),
        refund: concerned.map((row) => ({ ...row, categoryId })),
      };
      const [before, after] = [totalsOf(concerned), totalsOf(remaining[kind])];
      return {
        ...{ kind, categoryId, isUnsure },
        rows: concerned.map(offerRow) as Offer['rows'],
        incomeMinor: after.incomeMinor - before.incomeMinor,
        expenseMinor: after.expenseMinor - before.expenseMinor,
      };
    })
    .sort(({ rows: [a] }, { rows: [b] }) => Number(a.date < b.date) - Number(a.date > b.date))
    .slice(0, MAX_OFFERS);
}
