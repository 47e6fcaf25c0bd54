import * as z from 'zod';
import { badInput } from '../errors';
import type { Api } from '../services';

/** Fields of replies that no request can set. They are passed over, so that a row can be sent back whole. */
const READ_ONLY = new Set([
  ...['id', 'ledgerId', 'stamps', 'createdAt', 'createdBy', 'externalId', 'recurringId'],
  ...['ownerId', 'role', 'ownerIsPro', 'locked', 'cursor', 'userId', 'joinedAt'],
]);

const isRecord = (body: unknown): body is object =>
  typeof body === 'object' && body !== null && !Array.isArray(body);

/** Every field of a PUT is optional, so a misspelt one would be answered with 200 and never saved. */
export function refuseUnknownFields(api: Api): void {
  api.addHook('preValidation', async ({ method, body, routeOptions }) => {
    const schema = routeOptions.schema?.body;
    if (method !== 'PUT' || !(schema instanceof z.ZodObject) || !isRecord(body)) return;
    const known = Object.keys(schema.shape);
    const unknown = Object.keys(body).find((name) => !known.includes(name) && !READ_ONLY.has(name));
    if (unknown !== undefined) {
      throw badInput(`${unknown.slice(0, 40)}: No such field. The fields are ${known.join(', ')}.`);
    }
  });
}
