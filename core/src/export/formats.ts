import type { CalendarDate } from '../calendar/dates';

export const EXPORT_TYPES = {
  json: { extension: 'json', mimeType: 'application/json' },
  csv: { extension: 'zip', mimeType: 'application/zip' },
} as const;

export type ExportFormat = keyof typeof EXPORT_TYPES;

export function exportFileName(format: ExportFormat, today: CalendarDate): string {
  return `cashflow-${today}.${EXPORT_TYPES[format].extension}`;
}
