import * as z from 'zod';
import { create } from 'zustand';
import { describeError } from './describeError';

const STORAGE_KEY = 'errorLog';
export const MAX_LOGGED_ERRORS = 100;

const loggedError = z.object({ at: z.string(), where: z.string(), what: z.string(), times: z.number() });
type LoggedError = z.infer<typeof loggedError>;

interface Storage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

/** Oldest first. */
export const useErrorLog = create<{ errors: LoggedError[] }>(() => ({ errors: [] }));

/** An error that comes again is counted, so that a retry loop cannot push the others out of the log. */
function append(errors: LoggedError[], next: LoggedError): LoggedError[] {
  const same = errors.find(({ where, what }) => where === next.where && what === next.what);
  const times = next.times + (same?.times ?? 0);
  return [...errors.filter((error) => error !== same), { ...next, times }].slice(-MAX_LOGGED_ERRORS);
}

/** `where` names what the app was doing. It is always fixed text, which a lint rule checks. */
export function logError(where: string, error: unknown): void {
  const next = { at: new Date().toISOString(), where, what: describeError(error), times: 1 };
  useErrorLog.setState(({ errors }) => ({ errors: append(errors, next) }));
}

/** For a promise whose failure the user need not see: `.catch(logAs('Save the chosen ledger'))`. */
export function logAs(where: string): (error: unknown) => undefined {
  return (error) => void logError(where, error);
}

/** Reads the log of earlier runs, and stores every change from then on. */
export async function keepErrorLog(storage: Storage): Promise<void> {
  const earlier = await storage
    .getItem(STORAGE_KEY)
    .then((stored) => z.array(loggedError).parse(JSON.parse(stored ?? '[]')))
    .catch(logAs('Read the error log'));
  // A failure to store the log is not logged, since that would try to store it again.
  useErrorLog.subscribe(
    ({ errors }) => void storage.setItem(STORAGE_KEY, JSON.stringify(errors)).catch(() => undefined),
  );
  useErrorLog.setState(({ errors }) => ({ errors: errors.reduce(append, earlier ?? []) }));
}

/** Newest first, as it is copied from Settings. */
export function errorLogText(): string {
  return useErrorLog
    .getState()
    .errors.map(
      ({ at, where, what, times }) => `${at} ${where}${times > 1 ? ` (${times} times)` : ''}: ${what}`,
    )
    .reverse()
    .join('\n');
}
