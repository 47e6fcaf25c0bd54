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

export const MAX_EXPORT_BYTES = 128 * 1024 * 1024;
export const EXPORT_TOO_LARGE =
  'An import of ledgers can have 128 MB, unpacked, and 250,000 rows. Export one ledger at a time, or move the whole server with a backup.';
