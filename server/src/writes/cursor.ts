import type { CalendarDate } from '@cashflow/core/calendar/dates';
import { dateField, idField } from '@cashflow/core/model/fields';
import * as z from 'zod';

/** How far a device has got. Only `epoch` and `seq` remain once it has everything. */
export interface Cursor {
  epoch: string;
  seq: number;
  /** A write too large for one page: the last transaction sent from write number `seq`. */
  lastId?: string;
  /** During a first sync: the oldest transaction sent so far. */
  oldest?: { date: CalendarDate; id: string };
}

export function formatCursor({ epoch, seq, lastId, oldest }: Cursor): string {
  return [epoch, seq, lastId, oldest?.date, oldest?.id].join('_').replace(/_+$/, '');
}

const parts = z.tuple([
  idField,
  z.string().regex(/^\d{1,15}$/),
  idField.or(z.literal('')).optional(),
  dateField.optional(),
  idField.optional(),
]);

/** Undefined for text that is not one of our cursors, which then gets a first sync. */
export function parseCursor(text = ''): Cursor | undefined {
  const parsed = parts.safeParse(text.split('_'));
  if (!parsed.success) return undefined;
  const [epoch, seq, lastId, date, id] = parsed.data;
  return {
    epoch,
    seq: Number(seq),
    lastId: lastId || undefined,
    oldest: date && id ? { date, id } : undefined,
  };
}
