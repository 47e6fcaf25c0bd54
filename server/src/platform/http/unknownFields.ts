import { fieldNames } from '@cashflow/core/model/allKinds';
import { WRITABLE_KINDS } from '@cashflow/core/model/writable';
import * as z from 'zod';
import { badInput } from '../errors';
import type { Api } from '../services';

const LEDGER_ROWS = WRITABLE_KINDS.filter((kind) => kind !== 'user');

/** Fields of replies that no request can set. They are passed over, so that a row can be sent back whole. */
const READ_ONLY = new Set([
  ...['id', 'ledgerId', 'stamps', 'createdAt', 'cursor', 'userId', 'joinedAt'],
  ...LEDGER_ROWS.flatMap((kind) => fieldNames(kind, ({ writer }) => writer)),
]);

const isRecord = (body: unknown): body is object =>
  typeof body === 'object' && body !== null && !Array.isArray(body);

function refuseUnknown(noun: string, given: unknown, schema: unknown, passedOver?: Set<string>): void {
  if (!(schema instanceof z.ZodObject) || !isRecord(given)) return;
  const known = Object.keys(schema.shape);
  const unknown = Object.keys(given).find((name) => !known.includes(name) && !passedOver?.has(name));
  if (unknown !== undefined && known.length > 0) {
    throw badInput(`${unknown.slice(0, 40)}: No such ${noun}. The ${noun}s are ${known.join(', ')}.`);
  }
}

/** A PUT's fields and a write's parameters are optional, so a misspelt one would get 200 and have no effect. */
export function refuseUnknownFields(api: Api): void {
  api.addHook('preValidation', async ({ method, body, query, routeOptions: { schema } }) => {
    if (method === 'PUT') refuseUnknown('field', body, schema?.body, READ_ONLY);
    if (method === 'POST' || method === 'DELETE') refuseUnknown('parameter', query, schema?.querystring);
  });
}
