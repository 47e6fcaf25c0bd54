import type { RowKind } from '../model/rows';

import type { CalendarDate } from '../calendar/dates';

export const EXPORT_TYPES = {
  json: { extension: 'json', mimeType: 'application/json' },
  csv: { extension: 'zip', mimeType: 'application/zip' },
} as const;

export type ExportFormat = keyof typeof EXPORT_TYPES;

export function exportFileName(format: ExportFormat, today: CalendarDate): string {
  return `cashflow-${today}.${EXPORT_TYPES[format].extension}`;
}

export type ListName<K extends RowKind> = K extends 'category' ? 'categories' : `${K}s`;

/** What an export calls the list of a kind's rows. */
export function listNameOf<K extends RowKind>(kind: K): ListName<K> {
  return (kind === 'category' ? 'categories' : `${kind}s`) as ListName<K>;
}
