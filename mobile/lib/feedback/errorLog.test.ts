import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { ApiError } from '../api/client';
import { errorLogText, keepErrorLog, logError, MAX_LOGGED_ERRORS, useErrorLog } from './errorLog';

beforeEach(() => useErrorLog.setState({ errors: [] }));

const withoutTimes = (text: string) => text.replace(/^\S+Z /gm, '');

/** The ways in which a note and an amount end up in something that is thrown. */
function errorsQuoting(note: string, amount: number): unknown[] {
  const text = `“${note}” ${amount / 100}`;
  const query = new Error(`Failed query: insert into transactions\nparams: ${amount},${note}`);
  return [
    text,
    amount,
    { note, amount },
    new Error(text),
    new ApiError(422, 'invalid', text, { note, amount }),
    new Error('Not saved', { cause: query }),
    Object.assign(new TypeError(text), { note, amount, code: amount }),
    new Error(`${text}\n    at ${note}.js:${amount}:1`),
  ];
}

test('the log is the same whatever note and amount its errors quote', () => {
  const logs = new Set<string>();
  const note = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('Therapy', 'Rent for Mum\nflat 4'));
  fc.assert(
    fc.property(note, fc.integer({ min: 1 }), (note, amount) => {
      useErrorLog.setState({ errors: [] });
      for (const error of errorsQuoting(note, amount)) logError('Save', error);
      // The library calls this function from different lines, so places in its code are left out.
      logs.add(withoutTimes(errorLogText()).replace(/\n {2}at fast-check\S+/g, ''));
    }),
  );
  expect(logs.size).toBe(1);
});

test('the log says what failed, why and where in the code', () => {
  logError('Sync', new ApiError(503, 'unavailable', 'Down until 12.30'));
  logError('Save', new Error('Not saved', { cause: new Error('SQLITE_FULL: database or disk is full') }));
  const text = withoutTimes(errorLogText());
  expect(text).toMatch(
    /^Save: Error; caused by Error, database or disk is full\n {2}at errorLog.test.ts:\d+:\d+/,
  );
  expect(text).toContain('Sync: Error, HTTP 503, unavailable');
});

test('a repeated error is counted, and only the latest errors are kept', () => {
  for (let status = 0; status < 300; status++) logError('Load', new ApiError(status, 'failed', ''));
  for (let attempt = 0; attempt < 500; attempt++) logError('Sync', new Error('timed out'));
  expect(useErrorLog.getState().errors).toHaveLength(MAX_LOGGED_ERRORS);
  expect(errorLogText()).toContain('Sync (500 times)');
  expect(errorLogText()).toContain('HTTP 299,');
  expect(errorLogText()).not.toContain('HTTP 200,');
});

test.each([
  ['an earlier run', JSON.stringify([{ at: '', where: 'Earlier', what: 'Error', times: 1 }]), 'Earlier'],
  ['a damaged log', '[{"at', 'Read the error log'],
])('errors are stored together with %s', async (_, stored, expected) => {
  logError('Start', new Error());
  await keepErrorLog({ getItem: async () => stored, setItem: async (_, value) => void (stored = value) });
  logError('Later', new Error());
  const places = JSON.parse(stored).map(({ where }) => where);
  expect(places.sort()).toEqual([expected, 'Later', 'Start'].sort());
});
