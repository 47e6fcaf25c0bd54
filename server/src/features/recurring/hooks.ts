import { laterOf, plusMonths } from '@cashflow/core/calendar/dates';
import { catchUpProblem, hasEnded, isDue, MAX_RULES_PER_LEDGER } from '@cashflow/core/recurrence/schedule';
import { stampOf } from '@cashflow/core/sync/merge';
import { and, eq, isNull } from 'drizzle-orm';
import { badInput } from '../../platform/errors';
import type { Stored } from '../../writes/kinds';
import { becameLive, type WriteHooks } from '../../writes/types';
import { runRules } from './job';
import { rules } from './tables';

/** Keeps an edit from repeating a cycle, or from leaving the next run off its anchor day. */
function reconcile(before: Stored<'rule'>, after: Stored<'rule'>): void {
  // Made offline before the job last ran: its author did not know that the run had happened.
  const isLate =
    before.advancedAt !== null && stampOf(after.stamps, 'nextRun') < Date.parse(before.advancedAt);
  if (isLate) after.nextRun = laterOf(after.nextRun, before.nextRun);
  const countsMonths = after.frequency === 'monthly' || after.frequency === 'yearly';
  if (countsMonths && after.anchorDay !== before.anchorDay && after.nextRun === before.nextRun) {
    after.nextRun = plusMonths(after.nextRun, 0, after.anchorDay);
  }
}

export const ruleHooks: WriteHooks['rule'] = {
  before({ userId, today }, edits) {
    if (!userId) return;
    for (const { before, after } of edits) {
      if (before) reconcile(before, after);
      else if (hasEnded(after)) throw badInput('The end date is before the first run.');
      const problem = after.deletedAt ? null : catchUpProblem(after, today);
      if (problem) throw badInput(`${problem}.`);
    }
  },
  async after({ services, tx, ledger, today }, edits) {
    const isLive = and(eq(rules.ledgerId, ledger.id), isNull(rules.deletedAt));
    if (edits.some(becameLive) && (await tx.$count(rules, isLive)) > MAX_RULES_PER_LEDGER) {
      throw badInput(`A ledger can have at most ${MAX_RULES_PER_LEDGER} recurring transactions.`);
    }
    if (edits.some(({ after }) => !after.deletedAt && isDue(after, today))) {
      await services.jobs.enqueue(runRules, { ledgerId: ledger.id, ownerId: ledger.ownerId }, { tx });
    }
  },
};
