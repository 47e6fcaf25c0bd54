import { ledgerYear } from '@cashflow/core/ledgers/rhythm';
import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { fieldDefaults, writableSchemas } from '@cashflow/core/model/writable';
import * as z from 'zod';
import { amountRule, amountText } from '@/lib/locale/money';

export type RhythmSettings = Pick<
  Ledger,
  'rhythm' | 'payday' | 'totalBudgetMinor' | 'isBusiness' | 'yearStart'
>;

export const USUAL_RHYTHM = fieldDefaults.ledger as RhythmSettings;

/** The fields as they are typed. They are read by `readRhythm`, since each matters only under some choices. */
export const rhythmShape = {
  ...writableSchemas.ledger.pick({ currency: true, rhythm: true, isBusiness: true }).shape,
  payday: z.string(),
  totalBudget: z.string(),
  yearBegan: z.string(),
};
export type RhythmDraft = z.infer<z.ZodObject<typeof rhythmShape>>;

export function rhythmDraftOf(settings: RhythmSettings, currency: string, today: CalendarDate): RhythmDraft {
  const { rhythm, isBusiness, payday, totalBudgetMinor } = settings;
  return {
    ...{ currency, rhythm, isBusiness },
    payday: String(payday),
    totalBudget: totalBudgetMinor ? amountText(totalBudgetMinor, currency) : '',
    yearBegan: ledgerYear(settings, today).start,
  };
}

export function readRhythm<Draft extends RhythmDraft>(
  { payday, totalBudget, yearBegan, ...others }: Draft,
  context: z.RefinementCtx,
): Omit<Draft, 'payday' | 'totalBudget' | 'yearBegan'> & Omit<RhythmSettings, 'rhythm' | 'isBusiness'> {
  function read<Value>(
    name: keyof RhythmDraft,
    rule: z.ZodType<Value>,
    typed: unknown,
    message?: string,
  ): Value {
    const { data, error } = rule.safeParse(typed);
    if (error)
      context.addIssue({ code: 'custom', message: message ?? error.issues[0]?.message, path: [name] });
    return data as Value;
  }
  const { rhythm, isBusiness, currency } = others;
  const rules = writableSchemas.ledger.shape;
  const hasBudget = rhythm === 'whole' && totalBudget.trim() !== '';
  return {
    ...others,
    payday: rhythm === 'payday' ? read('payday', rules.payday, Number(payday)) : USUAL_RHYTHM.payday,
    totalBudgetMinor: hasBudget ? read('totalBudget', amountRule(currency), totalBudget) : null,
    yearStart: isBusiness
      ? read('yearBegan', rules.yearStart, yearBegan.slice(5), 'Choose a day that every year has')
      : USUAL_RHYTHM.yearStart,
  };
}
