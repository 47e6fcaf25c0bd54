import type { Rule } from '@cashflow/core/model/rows';
import { writableSchemas } from '@cashflow/core/model/writable';
import type * as z from 'zod';

const TEMPLATE_FIELDS = {
  amountMinor: true,
  type: true,
  categoryId: true,
  note: true,
  tagIds: true,
} as const;

export const templateSchema = writableSchemas.rule.pick(TEMPLATE_FIELDS);
export const scheduleSchema = writableSchemas.rule.omit(TEMPLATE_FIELDS);

type Template = z.infer<typeof templateSchema>;
/** Stored flat, so that each field merges on its own; the API nests what a rule's transactions hold. */
export type RuleWithTemplate<T = Rule> = Omit<T, keyof Template> & { template: Template };

export function withTemplate<T extends Template>({
  amountMinor,
  type,
  categoryId,
  note,
  tagIds,
  ...rule
}: T): RuleWithTemplate<T> {
  return { ...rule, template: { amountMinor, type, categoryId, note, tagIds } };
}
