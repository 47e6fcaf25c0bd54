import { anchorFor } from '@cashflow/core/recurrence/schedule';
import { change } from '@cashflow/core/sync/operations';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { requireLedger } from '../../platform/access/ledgerAccess';
import { readAsUser } from '../../platform/db/security';
import { idParams } from '../../platform/http/schemas';
import type { Feature, Services } from '../../platform/services';
import { applyChanges } from '../../writes/applyChanges';
import { readRows } from '../../writes/readRows';
import { ledgerOfRow, putFields, timeOf } from '../../writes/rowRoutes';
import { ruleHooks } from './hooks';
import { findDueRules, runRules } from './job';
import { rules } from './tables';
import { scheduleSchema, templateSchema, withTemplate, type RuleWithTemplate } from './template';

const ruleBody = scheduleSchema
  .partial()
  .extend({ ...putFields, template: templateSchema.partial().strict().optional() });

function saveRule(
  services: Services,
  userId: string,
  id: string,
  { ledgerId: given, updatedAt, currency, template, ...schedule }: z.infer<typeof ruleBody>,
): Promise<RuleWithTemplate | undefined> {
  return services.db.transaction(async (tx) => {
    const ledgerId = await ledgerOfRow(services, tx, userId, { kind: 'rule', id, ledgerId: given, currency });
    const read = async (): Promise<RuleWithTemplate | undefined> =>
      (await readRows(tx, 'rule', eq(rules.id, id))).map(withTemplate)[0];
    if (schedule.nextRun) schedule.anchorDay ??= anchorFor(schedule.nextRun, (await read())?.anchorDay);
    const edit = { ...change('rule', ledgerId, { id, ...template, ...schedule }), currency };
    await applyChanges(services, tx, { userId, at: timeOf(updatedAt) }, [edit]);
    return read();
  });
}

export const recurring: Feature = {
  jobs: [runRules, findDueRules],
  hooks: { rule: ruleHooks },
  routes(api, services) {
    api.get(
      '/ledgers/:id/rules',
      { schema: { summary: "List a ledger's recurring rules", params: idParams } },
      ({ userId, params }) =>
        readAsUser(services, userId, async (tx) => {
          await requireLedger(services, tx, { ledgerId: params.id, userId, need: 'read' });
          const isLive = and(eq(rules.ledgerId, params.id), isNull(rules.deletedAt));
          return {
            rules: (await readRows(tx, 'rule', isLive, sql`${rules.createdAt}, ${rules.id}`)).map(
              withTemplate,
            ),
          };
        }),
    );
    api.put(
      '/rules/:id',
      {
        schema: {
          summary: 'Create a recurring rule, or set the fields named',
          params: idParams,
          body: ruleBody,
        },
      },
      ({ userId, params, body }) => saveRule(services, userId, params.id, body),
    );
    api.delete(
      '/rules/:id',
      { schema: { summary: 'Delete a recurring rule, keeping its transactions', params: idParams } },
      ({ userId, params }) =>
        saveRule(services, userId, params.id, { deletedAt: services.now().toISOString() }),
    );
  },
};
