import { fieldsOf } from '@cashflow/core/model/allKinds';
import { WRITABLE_KINDS } from '@cashflow/core/model/writable';
import * as z from 'zod';

// Values for every writable field, found from its description, so that a new field is covered without an edit here.

const SAMPLES = [
  ...[null, true, false, 2, 7, 12],
  ...['lunch', 'taxi', '1.17', '#112233', '#445566', '/logos/aldi', 'EUR', 'USD', 'UTC', 'Europe/Paris'],
  ...['04-06', '2098-02-01', '2098-03-01', '2025-03-10T00:00:00.000Z'],
];

/** The ids that a field may name, by the kind that it refers to. */
type Targets = Record<string, string[]>;

function enumValuesOf(schema): unknown[] {
  const { enum: own = [], anyOf = [] } = z.toJSONSchema(schema, { unrepresentable: 'any', io: 'input' });
  return [...own, ...anyOf.flatMap((option) => option.enum ?? [])];
}

function valuesFor({ schema, refersTo, items }, targets: Targets): unknown[] {
  const ids = targets[refersTo] ?? [];
  const item = (place: number) =>
    Object.fromEntries(
      Object.entries(items).map(([name, { refersTo }]) => [name, targets[refersTo]?.[place] ?? 1]),
    );
  const lists = [[], ...ids.map((id) => [id]), ...(items ? [[item(0)], [item(1)]] : [])];
  return [...SAMPLES, ...enumValuesOf(schema), ...ids, ...lists].filter((value) => {
    const parsed = schema.safeParse(value);
    return parsed.success && JSON.stringify(parsed.data) === JSON.stringify(value);
  });
}

export function writableFields(targets: Targets) {
  return WRITABLE_KINDS.flatMap((kind) =>
    fieldsOf(kind, ({ writer }) => !writer).map(([name, field]) => ({
      kind,
      name,
      field,
      values: valuesFor(field, targets),
    })),
  );
}
