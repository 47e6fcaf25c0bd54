import { inBatches } from '../../writes/store';
import type { Describer } from '../merchants/describer';
import { gatherEvidence } from './evidence';
import type { StoredTransaction } from './history';
import { findJoins, type Join, type TypedRow } from './joins/findJoins';
import { directionOf, type KnownAccounts, type LedgerView, type Payment } from './payments';
import { judgeCredit, type Credit } from './refunds';
import { describeRow, type DescribedRow } from './transactions';
import { findTransfers } from './transfers/findTransfers';
import { repaymentsUnderWay } from './transfers/repaymentsUnderWay';
import { standsAlone } from './transfers/sides';
import type { IncomingRow } from './types';

export interface Incoming {
  accounts: KnownAccounts;
  batchId: string | null;
  /** The rows that the ledger lacks. */
  rows: readonly IncomingRow[];
  /** Stored holds that have just posted. */
  posted?: readonly DescribedRow[];
  earlier: readonly StoredTransaction[];
  typed: readonly TypedRow[];
}

export interface FreshPayment extends Payment {
  row: IncomingRow;
}

export interface PlannedJoin extends Join<FreshPayment> {
  /** The bank's row goes to the review tray, and joins when the user says so there. */
  waits: boolean;
}

export interface PlannedTransfer {
  pairedWith: string | null;
  isTransferAlone: boolean;
}

/** What an import will make of its new rows. The maps are by transaction id, and name stored rows too. */
export interface Plan {
  added: DescribedRow[];
  joins: Map<string, PlannedJoin>;
  transfers: Map<string, PlannedTransfer>;
  credits: Map<string, { payment: FreshPayment; credit: Credit }>;
  describe: Describer;
}

// A number is the card network's code for a kind of shop, which says nothing as a word.
export const remarksOf = (details?: string, bankCode?: string | null): string =>
  [details, bankCode && !/^\d+$/.test(bankCode) && bankCode].filter(Boolean).join(' ');

export function storedPayment(stored: StoredTransaction, describe: Describer): Payment {
  const { id, accountId, batchId, date, amountMinor, text, details, bankCode, transferHint } = stored;
  return {
    ...{ id, accountId, batchId, date, amountMinor, text, transferHint },
    remarks: remarksOf(details, bankCode),
    isTransfer: stored.isTransfer || undefined,
    description: describe(`${text}\n${details}`, directionOf(stored), bankCode),
  };
}

function freshPayment({ id, row, description }: DescribedRow, batchId: string | null): FreshPayment {
  const { accountId, date, amountMinor, text, transferHint = false } = row;
  // Someone has filed this row in another app, where they could have made it a transfer.
  const isFiled = row.isExported || (row.fromApp && row.categoryName && !transferHint);
  const isTransfer = row.setAside === 'transfer' || (isFiled ? false : undefined);
  const remarks = remarksOf(row.details, row.bankCode);
  return {
    id,
    accountId,
    batchId,
    date,
    amountMinor,
    text,
    remarks,
    transferHint,
    isTransfer,
    description,
    row,
  };
}

async function planJoins(
  { ledger }: LedgerView,
  describe: Describer,
  payments: readonly FreshPayment[],
  typed: readonly TypedRow[],
): Promise<Plan['joins']> {
  const joins: Plan['joins'] = new Map();
  // Another app's row may have only a note. Rows that the user keeps apart take part too, as otherwise
  // their typed row would go to the next row like them.
  const candidates = payments.map((payment) =>
    payment.text || !payment.row.note ? payment : { ...payment, text: payment.row.note },
  );
  for (const join of await findJoins(candidates, typed, describe)) {
    const { answer } = join.bank.row;
    const waits = answer !== 'join' && (join.isUnsure || ledger.importMode === 'review');
    joins.set(join.bank.id, { ...join, waits });
  }
  return joins;
}

/** The join that a row takes part in, unless the user keeps it apart. */
export function joinOf({ joins }: Pick<Plan, 'joins'>, id: string): PlannedJoin | undefined {
  const join = joins.get(id);
  return join?.bank.row.answer === 'keep' ? undefined : join;
}

/** Finds the joins, transfers and refunds among an import's rows. It writes nothing. */
export async function planRows(view: LedgerView, describe: Describer, incoming: Incoming): Promise<Plan> {
  const { accounts, batchId, posted = [] } = incoming;
  const added: DescribedRow[] = [];
  for await (const batch of inBatches(incoming.rows))
    added.push(...batch.map((row) => describeRow(describe, row)));
  const payments = [...added, ...posted]
    .filter(({ row }) => !row.pending && row.setAside !== 'dismissed')
    .map((described) => freshPayment(described, batchId));
  const joins = await planJoins(view, describe, payments, incoming.typed);

  // A joined payment is what the user made of it. Where that is a transfer, its other side is still to be found.
  const fresh = payments.flatMap((payment): FreshPayment | [] => {
    const join = joinOf({ joins }, payment.id);
    if (!join) return payment;
    return join.typed.isTransfer ? { ...payment, id: join.typed.id, isTransfer: true } : [];
  });
  const evidence = await gatherEvidence(view, accounts, fresh);
  const amounts = new Set(fresh.map(({ amountMinor }) => amountMinor));
  const earlier = incoming.earlier
    .filter(
      ({ mayPair, pending, withdrawn, amountMinor }) =>
        mayPair && !pending && !withdrawn && amounts.has(-amountMinor),
    )
    .map((stored) => storedPayment(stored, describe));
  const found = await findTransfers(fresh, earlier, evidence);

  const transfers: Plan['transfers'] = new Map();
  for (const [paid, received] of found.pairs) {
    transfers.set(paid.id, { pairedWith: received.id, isTransferAlone: standsAlone(paid.side) });
    transfers.set(received.id, { pairedWith: paid.id, isTransferAlone: standsAlone(received.side) });
  }
  for (const { id, side } of found.unpaired)
    if (standsAlone(side)) transfers.set(id, { pairedWith: null, isTransferAlone: true });
  for (const { id } of await repaymentsUnderWay(view, accounts, fresh, found))
    if (!transfers.has(id)) transfers.set(id, { pairedWith: null, isTransferAlone: false });

  const credits: Plan['credits'] = new Map();
  for await (const batch of inBatches(
    fresh.filter(({ id, amountMinor }) => amountMinor > 0 && !transfers.has(id)),
  )) {
    for (const payment of batch) {
      const credit = judgeCredit(payment, evidence);
      if (credit) credits.set(payment.id, { payment, credit });
    }
  }
  return { added, joins, transfers, credits, describe };
}
