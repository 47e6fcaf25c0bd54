import { emailField } from '@cashflow/core/model/fields';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { users } from '../../platform/access/userTables';
import type { Db } from '../../platform/db/database';
import { forbidden } from '../../platform/errors';
import type { Services } from '../../platform/services';
import { parseSettings, type Settings } from '../../platform/settings';

declare module '../../platform/services' {
  interface Feature {
    /** Whether this address may have an account even where the operator limits who signs up. */
    admits?: (services: Services, tx: Db, email: string) => Promise<boolean>;
  }
}

const isAddressOrDomain = (item: string): boolean =>
  item === 'invited' || emailField.safeParse(item.replace(/^@/, 'anyone@')).success;

const environment = z.object({
  CASHFLOW_SIGN_UP: z
    .string()
    .toLowerCase()
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .refine(
      (list) => list.every(isAddressOrDomain),
      'must be "invited", or addresses and domains, as in ada@example.com,@example.org',
    )
    .optional(),
});

/** Undefined when anyone may sign up. */
export const signUpList = ({ env }: Settings): string[] | undefined =>
  parseSettings(environment, env).CASHFLOW_SIGN_UP;

/** Asked only once the address is proved, so that the answer tells a stranger nothing about who has an account. */
export async function requireAdmission(services: Services, tx: Db, email?: string | null): Promise<void> {
  const list = signUpList(services.settings);
  if (!list) return;
  if (email) {
    if (list.includes(email) || list.includes(email.slice(email.lastIndexOf('@')))) return;
    if ((await tx.$count(users, eq(users.email, email))) > 0) return;
    for (const { admits } of services.features) if (await admits?.(services, tx, email)) return;
  }
  throw forbidden('This server takes new accounts by invitation only. Ask whoever runs it.');
}
