import { ROW_KINDS } from '@cashflow/core/model/allKinds';
import { defaultsOf } from '@cashflow/core/model/derived';

const DEFAULTS = new Map<string, [string, unknown][]>(
  ROW_KINDS.map((kind) => [kind, Object.entries(defaultsOf(kind))]),
);

/** Fills in the fields that a row lacks because an older app stored it, or an older server sent it. */
export function withDefaults<Body>(kind: string, body: Body): Body {
  if (body === null || typeof body !== 'object') return body;
  const lacking = DEFAULTS.get(kind)?.filter(([field]) => !(field in body)) ?? [];
  return lacking.length === 0 ? body : { ...body, ...Object.fromEntries(lacking) };
}
