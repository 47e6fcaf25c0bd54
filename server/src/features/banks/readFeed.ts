import { BankError, type BankProvider, type FeedContext, type FeedPage, type LinkState } from './provider';

const MAX_PAGES = 400;

export type Feed = Omit<FeedPage, 'hasMore'>;

/** Every page after `cursor`. If one fails, all are dropped, and the next sync starts from `cursor` again. */
export async function readFeed<State extends LinkState>(
  provider: BankProvider<State>,
  state: State,
  cursor: string | null,
  context: FeedContext,
): Promise<Feed> {
  let last = await provider.fetchPage(state, cursor, context);
  const pages = [last];
  while (last.hasMore) {
    if (pages.length === MAX_PAGES)
      throw new BankError('error', 'The bank sent more than one sync can hold.');
    last = await provider.fetchPage(state, last.cursor, context);
    pages.push(last);
  }
  const accounts = new Map(pages.flatMap((page) => page.accounts).map((account) => [account.id, account]));
  return {
    accounts: [...accounts.values()],
    rows: pages.flatMap((page) => page.rows),
    removed: pages.flatMap((page) => page.removed),
    listings: last.listings,
    cursor: last.cursor,
    problem: pages.findLast((page) => page.problem)?.problem,
  };
}
