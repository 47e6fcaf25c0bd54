import { fromUtcDate, type CalendarDate } from '@cashflow/core/calendar/dates';
import { dateInZone } from '@cashflow/core/calendar/zones';
import { cleanText } from '../../imports/cleanText';
import { BankError, type FeedContext, type FeedPage, type FeedRow } from '../provider';
import {
  feedAccountOf,
  minorUnits,
  moneyAccounts,
  setupOf,
  type AccountSetup,
  type SimpleFinState,
} from './accounts';
import type { AccountSet, SimpleFinClient, WireAccount, WireTransaction } from './client';

const DAY = 86_400;
/** SimpleFIN Bridge complains of a request for more than 45 days. */
const WINDOW = 44 * DAY;
/** What a new link reads. */
const HISTORY = 2 * WINDOW;
/** Read again at every sync, as the protocol shows a change or a removal in no other way. */
const OVERLAP = 35 * DAY;
const MAX_WINDOWS = 8;

/** Unix seconds. `retryFrom` is where an earlier page of this sync came back incomplete. */
interface Cursor {
  from: number;
  retryFrom?: number;
}

/** Banks that know only the day stamp it at midnight or noon UTC, which must not shift with the zone. */
function dateOf(time: number, timeZone: string): CalendarDate {
  return time % (DAY / 2) === 0 ? fromUtcDate(new Date(time * 1000)) : dateInZone(time * 1000, timeZone);
}

function rowOf(wire: WireTransaction | null, account: AccountSetup, context: FeedContext): FeedRow | null {
  const amountMinor = minorUnits(wire?.amount, account.currency);
  if (!wire || amountMinor === null) return null;
  return {
    accountId: account.id,
    externalId: wire.id,
    date: dateOf(wire.transacted_at || wire.posted || context.now.getTime() / 1000, context.timeZone),
    amountMinor: account.spendingIsPositive ? 0 - amountMinor : amountMinor,
    text: wire.description,
    pending: wire.pending === true || wire.posted === 0,
  };
}

/** `gen.api` is a remark for the app's developer, such as on the range asked for. The reply is whole. */
const faultsIn = (set: AccountSet): NonNullable<AccountSet['errlist']> =>
  (set.errlist ?? []).filter(({ code }) => code !== 'gen.api');

/** A server may repeat its coded errors as plain ones, which are all that version 1 has. */
const plainErrorsIn = (set: AccountSet): string[] =>
  (set.errors ?? []).filter((message) => !set.errlist?.some(({ msg }) => msg === message));

/** What the server complains of in an otherwise good reply. */
export function problemIn(set: AccountSet): BankError | undefined {
  const messages = new Set([...faultsIn(set).map(({ msg }) => msg), ...plainErrorsIn(set)]);
  if (messages.size === 0) return undefined;
  const signedOut = faultsIn(set).some(({ code }) => code === 'con.auth' || code === 'gen.auth');
  return new BankError(signedOut ? 'needs_reauth' : 'error', cleanText([...messages].join(' '), 300));
}

function isAffected(wire: WireAccount, set: AccountSet): boolean {
  if (faultsIn(set).length === 0) return plainErrorsIn(set).length > 0;
  return faultsIn(set).some(
    (error) => (error.conn_id ?? wire.conn_id) === wire.conn_id && (error.account_id ?? wire.id) === wire.id,
  );
}

/** When the server last heard from the bank, in Unix seconds. That can be weeks ago. */
const heardAt = (wire: WireAccount, now: number): number => Math.min(wire['balance-date'] || now, now);

/** Reaches back to where the server's news of an account stopped, so that its rows are read once they come. */
function nextStart(set: AccountSet, now: number): number {
  const stalest = Math.min(...moneyAccounts(set).map((wire) => heardAt(wire, now)));
  return Math.max(Math.min(now - OVERLAP, stalest - 7 * DAY), now - HISTORY);
}

/** A bank may keep less history than was asked for, so nothing before its oldest row counts as removed. */
function surelyListedFrom(wire: WireAccount, from: number, { timeZone }: FeedContext): CalendarDate | null {
  const oldest = (wire.transactions ?? []).reduce((min, row) => Math.min(min, row?.posted || min), Infinity);
  return oldest === Infinity ? null : dateOf(Math.max(oldest, from + 2 * DAY), timeZone);
}

export async function simpleFinPage(
  client: SimpleFinClient,
  state: SimpleFinState,
  cursorText: string | null,
  context: FeedContext,
): Promise<FeedPage> {
  const now = Math.floor(context.now.getTime() / 1000);
  const cursor = cursorText === null ? { from: now - HISTORY } : (JSON.parse(cursorText) as Cursor);
  const from = Math.max(cursor.from, now - MAX_WINDOWS * WINDOW);
  const hasMore = from + WINDOW < now;
  const set = await client.accounts(state.accessUrl, {
    'start-date': String(from),
    ...(hasMore ? { 'end-date': String(from + WINDOW) } : { pending: '1' }),
  });
  let problem = problemIn(set);
  // Taken at its word, an empty reply would close every account.
  if (moneyAccounts(set).length === 0)
    throw (
      problem ?? new BankError('error', 'The SimpleFIN server listed no accounts. Check your banks there.')
    );

  const page: Pick<FeedPage, 'accounts' | 'rows' | 'listings'> = { accounts: [], rows: [], listings: [] };
  for (const wire of moneyAccounts(set)) {
    const account = setupOf(wire, set, state.accounts ?? []);
    const read = (wire.transactions ?? []).map((transaction) => rowOf(transaction, account, context));
    const rows = read.filter((row): row is FeedRow => row !== null && row.amountMinor !== 0);
    page.accounts.push({
      ...feedAccountOf(account),
      updatedAt: new Date(heardAt(wire, now) * 1000).toISOString(),
    });
    page.rows = page.rows.concat(rows);
    if (read.includes(null)) {
      problem ??= new BankError('error', `Some transactions of ${account.name} could not be read.`);
    } else if (wire.transactions && !isAffected(wire, set)) {
      page.listings.push({ accountId: account.id, postedFrom: surelyListedFrom(wire, from, context) });
    }
  }

  const retryFrom = cursor.retryFrom ?? (problem ? from : undefined);
  const next: Cursor = hasMore
    ? { from: from + WINDOW, retryFrom }
    : { from: retryFrom ?? nextStart(set, now) };
  return { ...page, removed: [], cursor: JSON.stringify(next), hasMore, problem };
}
