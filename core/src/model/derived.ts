import { fieldNames, fieldsOf, LEDGER_KINDS, type LedgerKind, type RowKind } from './allKinds';
import type { Field } from './description';
import type { Rows } from './rows';
import { isWritable, type WritableFields, type WritableKind } from './writable';

// What follows from the descriptions in `kinds/`, so that no other file keeps a list of fields.

type Values = Record<string, unknown>;

/** Where a kind keeps one sort of value: in a field, or in one field of each item of a list. */
export interface Place {
  field: string;
  item?: string;
}

export function placesOf(kind: RowKind, test: (field: Partial<Field>) => unknown): Place[] {
  return fieldsOf(kind, (field) => field.items ?? test(field)).flatMap(([field, described]): Place[] => {
    const items = Object.entries(described.items ?? {}).filter(([, item]) => test(item));
    return test(described) ? [{ field }] : items.map(([item]) => ({ field, item }));
  });
}

const isEmptyList = (value: unknown): boolean => Array.isArray(value) && value.length === 0;

/** The row or patch with `convert` applied at each place that has a value. */
function mapPlaces<Row extends object, Value>(
  row: Row,
  places: readonly Place[],
  convert: (value: Value) => unknown,
): Row {
  const mapped = { ...row } as Values;
  const at = (value: unknown): unknown => (value == null ? value : convert(value as Value));
  for (const { field, item } of places) {
    const value = mapped[field];
    if (value === undefined || isEmptyList(value)) continue;
    mapped[field] = item ? (value as Values[]).map((one) => ({ ...one, [item]: at(one[item]) })) : at(value);
  }
  return mapped as Row;
}

export const enteredAmountsOf = (kind: RowKind): Place[] =>
  placesOf(kind, ({ money }) => money === 'entered');

/** A function that applies `convert` to every amount that a user entered in a row or patch of this kind. */
export function amountMapper(
  kind: RowKind,
  convert: (amountMinor: number) => number,
): <Row extends object>(row: Row) => Row {
  const places = enteredAmountsOf(kind);
  return (row) => mapPlaces(row, places, convert);
}

/** Where a kind names rows of `target`, and is pointed at their replacements once they are deleted. */
export function referencesOf(kind: RowKind, target: RowKind): Place[] {
  return placesOf(kind, ({ refersTo, keepsDeleted }) => refersTo === target && !keepsDeleted);
}

export function kindsReferringTo(target: RowKind): LedgerKind[] {
  return LEDGER_KINDS.filter((kind) => referencesOf(kind, target).length > 0);
}

export function idsAt(row: object, places: readonly Place[]): string[] {
  const ids: string[] = [];
  const add = (value: unknown): void => {
    if (Array.isArray(value)) ids.push(...(value as string[]));
    else if (value != null) ids.push(value as string);
  };
  for (const { field, item } of places) {
    const value = (row as Values)[field];
    if (item) (value as Values[] | undefined)?.forEach((one) => add(one[item]));
    else add(value);
  }
  return ids;
}

/** The row with the ids at these places replaced. A list drops the ones that become null, and repeats. */
export function mapIds<Row extends object>(
  row: Row,
  places: readonly Place[],
  replace: (id: string) => string | null,
): Row {
  return mapPlaces(row, places, (value: string | string[]) =>
    typeof value === 'string' ? replace(value) : [...new Set(value.flatMap((id) => replace(id) ?? []))],
  );
}

/** What a row takes to another ledger. Defaults are left out, which halves what a large move stores and sends. */
export function carriedFields<K extends WritableKind>(kind: K, row: Rows[K]): Partial<WritableFields[K]> {
  const carried: Values = {};
  for (const [name, field] of fieldsOf(kind, ({ move }) => move === 'carry')) {
    const value = (row as Values)[name];
    if (value !== field.default && !isEmptyList(value)) carried[name] = value;
  }
  return carried as Partial<WritableFields[K]>;
}

/** What replaces a deleted row's contents, for someone who may not read them. */
export function blankValues(kind: RowKind): Values {
  return Object.fromEntries(
    fieldsOf(kind).flatMap(([name, field]) =>
      field.blank === 'keep' ? [] : [[name, field.blank ? field.blank.value : field.default]],
    ),
  );
}

/** The fields of an exported row, in the order of a CSV file's columns. */
export function exportedFields(kind: RowKind): string[] {
  const ids = LEDGER_KINDS.some((inLedger) => inLedger === kind) ? ['id', 'ledgerId'] : ['id'];
  const times = isWritable(kind) ? ['createdAt', 'updatedAt'] : [];
  return [...ids, ...fieldNames(kind, ({ exported }) => exported !== false), ...times];
}

/** The default of every field that has one. A row stored before a field existed reads as holding it. */
export function defaultsOf(kind: RowKind): Values {
  return Object.fromEntries(
    fieldsOf(kind, (field) => 'default' in field).map(([name, field]) => [name, field.default]),
  );
}
