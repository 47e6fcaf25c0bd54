import type { Place } from '@cashflow/core/model/derived';
import { sql, type SQL } from 'drizzle-orm';

// SQL that reads and rewrites the values at a place, whether that is a column or a field of a list's items.

type ValueType = 'uuid' | 'bigint';

const itemValue = (item: string, type: ValueType): SQL => sql.raw(`(item ->> '${item}')::${type}`);

/** A subquery for the first of a row's values that passes the test. It is null when none does. */
export function firstValueAt({ field, item }: Place, type: ValueType, test: (value: SQL) => SQL): SQL {
  const column = sql`${sql.identifier(field)}`;
  if (!item) return sql`(case when ${test(column)} then ${column} end)`;
  const value = itemValue(item, type);
  return sql`(select ${value} from jsonb_array_elements(${column}) item where ${test(value)} limit 1)`;
}

/** Whether any of a row's values passes the test, in a form that indexes can serve. */
export function anyValueAt(place: Place, type: ValueType, test: (value: SQL) => SQL): SQL {
  const column = sql`${sql.identifier(place.field)}`;
  return place.item
    ? sql`(${column} <> '[]' and ${firstValueAt(place, type, test)} is not null)`
    : test(column);
}

/** The assignment for an update that converts each of the row's values. Its lists must not be empty. */
export function convertedAt(
  { field, item }: Place,
  type: ValueType,
  convert: (value: SQL) => SQL,
): Record<string, SQL> {
  const column = sql`${sql.identifier(field)}`;
  if (!item) return { [field]: convert(column) };
  const converted = sql`jsonb_build_object(${item}::text, (${convert(itemValue(item, type))})::${sql.raw(type)})`;
  return {
    [field]: sql`(select jsonb_agg(item || ${converted} order by place)
      from jsonb_array_elements(${column}) with ordinality items(item, place))`,
  };
}
