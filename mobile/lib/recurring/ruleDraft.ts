import { monthEnd, type CalendarDate } from '@cashflow/core/calendar/dates';
import { resolveTags, seenTags, typedTagsField, type TypedTags } from '@cashflow/core/transactions/tagging';
import type { Rule } from '@cashflow/core/model/rows';
import { writableSchemas } from '@cashflow/core/model/writable';
import {
  anchorFor,
  catchUpProblem,
  dueRuns,
  hasEnded,
  type Schedule,
} from '@cashflow/core/recurrence/schedule';
import { change, type Change } from '@cashflow/core/sync/operations';
import * as z from 'zod';
import type { LedgerBook } from '@/lib/db/book';
import { changedFields } from '@/lib/sync/changedFields';
import { tagNamesOf } from '@/lib/transactions/transactionDraft';

const LAST_DAY = 31;

type Plain = Pick<Rule, 'type' | 'categoryId' | 'note' | 'frequency' | 'nextRun' | 'endDate'>;
/** What the rule form holds. */
export type RuleDraft = Plain & { amount: string; tags: TypedTags; interval: string; atMonthEnd: boolean };
export type RuleValues = Plain & Schedule & { amountMinor: number; tags: string[] };

/** The server makes the runs that are due, so a device that is behind edits the run after those. */
export function upToDate(rule: Rule, today: CalendarDate): Rule {
  return { ...rule, nextRun: dueRuns(rule, today).nextRun };
}

/** On 30 April, a monthly rule could mean the 30th or the last day. */
export function mayMeanMonthEnd({ frequency, nextRun }: Pick<Plain, 'frequency' | 'nextRun'>): boolean {
  return frequency === 'monthly' && nextRun === monthEnd(nextRun) && anchorFor(nextRun) < LAST_DAY;
}

export function ruleSchema(
  amount: z.ZodType<number, string>,
  today: CalendarDate,
  held?: Rule,
): z.ZodType<RuleValues, RuleDraft> {
  const { rule } = writableSchemas;
  return rule
    .pick({ type: true, categoryId: true, note: true, frequency: true, nextRun: true, endDate: true })
    .extend({ amount, tags: typedTagsField, interval: z.string().transform(Number), atMonthEnd: z.boolean() })
    .transform(({ amount: amountMinor, atMonthEnd, ...plain }, context) => {
      const ownDay = anchorFor(plain.nextRun, held?.anchorDay === LAST_DAY ? undefined : held?.anchorDay);
      const values = {
        ...plain,
        amountMinor,
        anchorDay: atMonthEnd && mayMeanMonthEnd(plain) ? LAST_DAY : ownDay,
      };
      const refuse = (field: keyof RuleDraft, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      const tooEarly = catchUpProblem(values, today);
      if (tooEarly) refuse('nextRun', tooEarly);
      if (hasEnded(values) && values.nextRun !== held?.nextRun)
        refuse('endDate', 'Choose a date on or after the next one');
      return values;
    });
}

export function blankRuleDraft(today: CalendarDate): RuleDraft {
  const template = { amount: '', type: 'expense', categoryId: null, note: '' } as const;
  const schedule = { frequency: 'monthly', interval: '1', nextRun: today, endDate: null } as const;
  return { ...template, ...schedule, tags: { names: [], draft: '' }, atMonthEnd: false };
}

export function ruleDraftOf(rule: Rule, amount: string, book: LedgerBook): RuleDraft {
  const { type, categoryId, note, frequency, nextRun, endDate } = rule;
  return {
    amount,
    type,
    categoryId,
    note,
    frequency,
    nextRun,
    endDate,
    tags: { names: tagNamesOf(rule, book), draft: '' },
    interval: String(rule.interval),
    atMonthEnd: rule.anchorDay === LAST_DAY,
  };
}

interface Target {
  id: string;
  ledgerId: string;
  book: LedgerBook;
  newId: () => string;
  /** What the form opened with. Only the fields that differ are written, so an edit never rewinds the schedule. */
  before?: RuleValues;
}

export function ruleChanges(values: RuleValues, { id, ledgerId, book, newId, before }: Target): Change[] {
  const changed = before ? changedFields(before, values) : values;
  if (Object.keys(changed).length === 0) return [];
  const { tags, ...fields } = changed;
  const tagging = tags && resolveTags(tags, ledgerId, book.rows.tag, newId);
  const tagIds = tagging && { tagIds: tagging.tagIds, ...(before && seenTags(before.tags, book.rows.tag)) };
  return [...(tagging?.changes ?? []), change('rule', ledgerId, { id, ...fields, ...tagIds })];
}
