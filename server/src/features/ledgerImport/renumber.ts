import { alertId, revisionId, TERMS } from '@cashflow/core/budgets/ids';
import { correctionPatch } from '@cashflow/core/merchants/choices';
import { fieldsOf, LEDGER_KINDS, nounOf } from '@cashflow/core/model/allKinds';
import { mapIds, placesOf } from '@cashflow/core/model/derived';
import { instantField } from '@cashflow/core/model/fields';
import type { LedgerKind, RowKind } from '@cashflow/core/model/rows';
import { isWritable } from '@cashflow/core/model/writable';
import { randomUUID } from 'node:crypto';
import { v7 as timeOrderedId } from 'uuid';
import * as z from 'zod';
import { badInput } from '../../platform/errors';
import { inBatches } from '../../writes/store';
import { splitParts } from '../export/partsCell';
import type { ExportedRow, ExportedRows } from './readExport';
import { relinkTransfers } from './relink';

type Row = ExportedRow & { id: string };

/** One ledger of an export, checked, and under ids of its own. */
export interface NewLedger {
  ledger: Row;
  rows: Record<LedgerKind, Row[]>;
}

/** A link to a bank needs its credentials, which no export holds. Its accounts come back as a file's would. */
const IMPORTED_KINDS = LEDGER_KINDS.filter((kind) => kind !== 'connection');

function checkerOf(kind: RowKind): (row: ExportedRow, place: number) => ExportedRow {
  const fields = fieldsOf(
    kind,
    ({ exported, writer }) => exported !== false && !(kind === 'ledger' && writer),
  );
  const schema = z.object({
    ...Object.fromEntries(
      fields.map(([name, field]) => [
        name,
        'default' in field ? field.schema.default(field.default) : field.schema,
      ]),
    ),
    ...(isWritable(kind) && { createdAt: instantField.optional() }),
  });
  return (row, place) => {
    const { data, error } = schema.safeParse(row);
    const [issue] = error?.issues ?? [];
    if (issue)
      throw badInput(
        `In the export, ${nounOf(kind)} ${place + 1}, ${issue.path.join('.')}: ${issue.message}.`,
      );
    return data as ExportedRow;
  };
}

/** Some ids follow from what the row is about, so that two devices write the same row. They must go on doing so. */
function derivedId(
  kind: LedgerKind,
  old: ExportedRow,
  row: ExportedRow,
  ledgerId: string,
): string | undefined {
  const {
    budgetId = '',
    effectiveFrom = '',
    periodStart = '',
    merchantKey = '',
  } = row as Record<string, string>;
  if (kind === 'merchantChoice') return correctionPatch(ledgerId, merchantKey, {}).id;
  if (kind === 'budgetAlert') return alertId(budgetId, periodStart);
  if (kind !== 'budgetRevision') return undefined;
  const term = TERMS.find((each) => revisionId(String(old.budgetId), each, effectiveFrom) === old.id);
  return term && revisionId(budgetId, term, effectiveFrom);
}

/** transactions.csv names the categories of a split's parts, where the JSON has their ids. */
function withPartIds(row: ExportedRow, categories: ExportedRow[], currency: string): ExportedRow {
  if (typeof row.parts !== 'string') return row;
  const idOf = (name: string): unknown => {
    const namesakes = categories.filter((category) => category.name === name);
    return (
      (namesakes.find(({ kind }) => kind === (row.categoryKind ?? row.type)) ?? namesakes[0])?.id ?? null
    );
  };
  const parts = splitParts(row.parts, currency);
  return {
    ...row,
    parts:
      parts?.map(({ categoryName, amountMinor }) => ({ categoryId: idOf(categoryName), amountMinor })) ??
      row.parts,
  };
}

/** A budget outlives its category, which an export leaves out once it is deleted. */
function deletedCategoriesOf({
  budget: budgets,
  category: live,
}: Record<LedgerKind, ExportedRow[]>): ExportedRow[] {
  const liveIds = new Set(live.map(({ id }) => id));
  const orphans = budgets.filter(({ categoryId }) => categoryId && !liveIds.has(categoryId));
  const named = new Map(orphans.map(({ categoryId, category }) => [categoryId, category ?? 'Deleted']));
  return [...named].map(([id, name]) => ({ id, name, kind: 'expense', isDeleted: true }));
}

async function renumberLedger(
  source: ExportedRow,
  place: number,
  own: Record<LedgerKind, ExportedRow[]>,
  userIds: ReadonlyMap<unknown, string>,
  sideIds: Map<unknown, string>,
): Promise<NewLedger> {
  const ledger = { ...checkerOf('ledger')(source, place), id: randomUUID() } as Row;
  own.category.push(...deletedCategoriesOf(own));
  const newIds = new Map(userIds);
  for (const kind of IMPORTED_KINDS) {
    for (const { id } of own[kind]) {
      if (id !== undefined && newIds.has(id)) throw badInput(`The export has a ${nounOf(kind)} twice.`);
      // Ids in order of time go into an index much faster than random ones.
      newIds.set(id, timeOrderedId());
    }
  }

  sideIds.set(source.id, ledger.id);
  for (const { id, otherSideId } of own.transaction)
    if (id && otherSideId) sideIds.set(id, newIds.get(id) as string);

  const rows = Object.fromEntries(LEDGER_KINDS.map((kind) => [kind, [] as Row[]])) as NewLedger['rows'];
  for (const kind of IMPORTED_KINDS) {
    const check = checkerOf(kind);
    const references = placesOf(kind, ({ refersTo }) => refersTo && refersTo !== 'outside');
    for await (const batch of inBatches(own[kind])) {
      for (const old of batch) {
        const checked = check(withPartIds(old, own.category, String(ledger.currency)), rows[kind].length);
        const row = mapIds(checked, references, (id) => newIds.get(id) ?? null);
        const id =
          derivedId(kind, old, row, ledger.id) ?? (old.id ? newIds.get(old.id) : undefined) ?? randomUUID();
        if (old.isDeleted === true) row.deletedAt = new Date().toISOString();
        rows[kind].push(Object.assign(row, { id }));
      }
    }
  }
  return { ledger, rows };
}

/** The export's ledgers as new ones of this user's. References to anyone else are dropped. */
export async function renumber(exported: ExportedRows, userId: string): Promise<NewLedger[]> {
  const empty = (): Record<LedgerKind, ExportedRow[]> =>
    Object.fromEntries(LEDGER_KINDS.map((kind) => [kind, []])) as never;
  const byLedger = new Map(exported.ledger.map(({ id }) => [id, empty()]));
  if (byLedger.size < exported.ledger.length) throw badInput('The export has a ledger twice.');
  for (const kind of IMPORTED_KINDS) {
    for (const row of exported[kind]) {
      const own = byLedger.get(row.ledgerId);
      if (!own) throw badInput(`The export has a ${nounOf(kind)} of a ledger that it does not list.`);
      own[kind].push(row);
    }
  }
  const userIds = new Map([[exported.user[0]?.id ?? userId, userId]]);
  const made: NewLedger[] = [];
  // The new ids of the ledgers, and of the rows that another ledger's row may name.
  const sideIds = new Map<unknown, string>();
  for (const [place, source] of exported.ledger.entries())
    made.push(await renumberLedger(source, place, byLedger.get(source.id) ?? empty(), userIds, sideIds));
  for (const { rows } of made) relinkTransfers(rows.transaction, sideIds);
  return made;
}
