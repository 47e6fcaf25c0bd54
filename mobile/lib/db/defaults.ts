import { ROW_KINDS } from '@cashflow/core/model/allKinds';
import { defaultsOf } from '@cashflow/core/model/derived';
import isEqual from 'fast-deep-equal';

type Values = Record<string, unknown>;

const DEFAULTS = new Map<string, { values: Values; fields: string[] }>(
  ROW_KINDS.map((kind) => {
    const values = defaultsOf(kind);
    return [kind, { values, fields: Object.keys(values) }];
  }),
);

/** Fills in the fields that a row lacks because it was stored without them, or an older server sent it. */
export function withDefaults<Body>(kind: string, body: Body): Body {
  const defaults = DEFAULTS.get(kind);
  if (!defaults || body === null || typeof body !== 'object') return body;
  return defaults.fields.every((field) => field in body) ? body : { ...defaults.values, ...body };
}

/** The fields that do not hold their default, apart from those in `leftOut`. */
export function withoutDefaults(kind: string, row: object, leftOut?: ReadonlySet<string>): Values {
  const defaults = DEFAULTS.get(kind)?.values ?? {};
  const kept: Values = {};
  for (const field in row) {
    const value = (row as Values)[field];
    const usual = defaults[field];
    if (value !== usual && !leftOut?.has(field) && !(usual && isEqual(value, usual))) kept[field] = value;
  }
  return kept;
}
