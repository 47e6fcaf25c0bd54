import type { CalendarDate } from '@cashflow/core/calendar/dates';
import type { Account } from '@cashflow/core/model/rows';
import type { CompleteListing, ExternalRef, IncomingRow } from '../imports/types';
import type { Html } from './link/html';

/** What a provider keeps for a connection, its credentials included. */
export interface LinkState {
  /** Changes when the bank's ids may have, and the feed is then read from its start. */
  linkId: string;
  institutionName: string;
}

export interface FeedAccount extends Pick<Account, 'name' | 'kind' | 'currency' | 'balanceMinor'> {
  /** The provider's id, which its rows name as `accountId`. */
  id: string;
  /** Stays the same when a fresh link changes `id`. */
  fingerprint: string;
  /** When the bank gave this balance. By default it is now. */
  updatedAt?: string;
}

/** In its account's currency. */
export type FeedRow = IncomingRow & ExternalRef;

export interface FeedPage {
  accounts: FeedAccount[];
  rows: FeedRow[];
  removed: ExternalRef[];
  listings: CompleteListing[];
  cursor: string;
  hasMore: boolean;
  /** Part of the reply is missing; the rest is good. */
  problem?: BankError;
}

export interface FeedContext {
  now: Date;
  timeZone: string;
}

export interface LinkContext extends FeedContext {
  ledgerId: string;
  currency: string;
  today: CalendarDate;
  /** The page was opened for a connection that exists. */
  connected: boolean;
  /** Why that connection needs to be reconnected, until something has been done about it. */
  signedOutBecause?: string;
}

export type LinkForm = Readonly<Record<string, string>>;

export interface LinkStep<State> {
  state: State | null;
  /** The connection is saved and synced. */
  save?: boolean;
  /** Shows the provider's page again, with this above it, instead of closing. */
  message?: { tone: 'notice' | 'error'; text: string };
}

export interface BankProvider<State extends LinkState = LinkState> {
  id: string;
  title: string;
  /** Its state is encrypted at rest. */
  holdsSecrets: boolean;
  /** The body of the link page. Its forms post back to the page's own address. */
  renderLink(state: State | null, context: LinkContext): Html;
  submitLink(state: State | null, form: LinkForm, context: LinkContext): Promise<LinkStep<State>>;
  /** A second link to the same accounts replaces the first, so that nothing is imported twice. */
  isSameLogin(a: State, b: State): boolean;
  /** `cursor` is null at the start of the feed. Throws `BankError`. */
  fetchPage(state: State, cursor: string | null, context: FeedContext): Promise<FeedPage>;
}

/** Its message is shown to the user. */
export class BankError extends Error {
  constructor(
    readonly status: 'needs_reauth' | 'error',
    message: string,
  ) {
    super(message);
  }
}
