/**
 * An error's own message may quote a note or an amount, so the log never keeps it. It keeps those of these
 * phrases that the message contains.
 */
const KNOWN_PHRASES = [
  'database or disk is full',
  'database is locked',
  'database disk image is malformed',
  'file is not a database',
  'unable to open database',
  'disk I/O error',
  'readonly database',
  'no such table',
  'no such column',
  'constraint failed',
  'too many SQL variables',
  'syntax error',
  'out of memory',
  'no space left',
  'quota',
  'permission',
  'network request failed',
  'failed to fetch',
  'timed out',
  'aborted',
  'still syncing',
  'is not a function',
  'is not iterable',
  'is not defined',
  'cannot read propert',
  'maximum call stack',
  'maximum update depth',
  'invalid time value',
];
const ERROR_NAME = /^[A-Za-z]{0,30}(Error|Exception)$/;
const ERROR_CODE = /^[A-Za-z_]{1,40}$/;
/** The end of a line of a stack trace, such as `index.bundle:1:2345`. */
const PLACE_IN_CODE = /([\w.-]+\.(?:[jt]sx?|(?:js)?bundle|hbc))(?:\?[^\s:]*)?(:\d+:\d+)\)?$/;
const MAX_PLACES = 4;
const MAX_CAUSES = 3;

function placesInCode({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => PLACE_IN_CODE.exec(line)?.slice(1).join('') ?? [])
    .slice(0, MAX_PLACES);
}

function summary(error: Error): string {
  const { status, code } = error as { status?: unknown; code?: unknown };
  const message = String(error.message).toLowerCase();
  return [
    ERROR_NAME.test(error.name) ? error.name : 'Error',
    typeof status === 'number' && `HTTP ${status}`,
    typeof code === 'string' && ERROR_CODE.test(code) && code,
    ...KNOWN_PHRASES.filter((phrase) => message.includes(phrase.toLowerCase())),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Says what kind of error it was and where in the code it arose, in words that the user never typed. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `A thrown ${typeof error}`;
  const chain = [error];
  for (let { cause } = error; cause instanceof Error && chain.length <= MAX_CAUSES; cause = cause.cause)
    chain.push(cause);
  return [chain.map(summary).join('; caused by '), ...placesInCode(error)].join('\n  at ');
}
