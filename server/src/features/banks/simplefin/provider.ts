import { randomUUID } from 'node:crypto';
import { ACCOUNT_KIND_LABELS } from '@cashflow/core/banks/accountKinds';
import { ApiError } from '../../../platform/errors';
import { cleanText } from '../../imports/cleanText';
import { BankError, type BankProvider, type LinkForm, type LinkStep } from '../provider';
import { moneyAccounts, setupOf, type AccountSetup, type SimpleFinState } from './accounts';
import { SimpleFinClient, type SpendRequest } from './client';
import { problemIn, simpleFinPage } from './feed';
import { renderSimpleFinPage } from './page';

type Step = LinkStep<SimpleFinState>;

function failed(state: SimpleFinState | null, error: unknown): Step {
  if (!(error instanceof BankError || error instanceof ApiError)) throw error;
  return { state, message: { tone: 'error', text: error.message } };
}

/** A failure keeps the access URL, because the token that bought it cannot be used again. */
async function listAccounts(client: SimpleFinClient, state: SimpleFinState): Promise<Step> {
  try {
    const set = await client.accounts(state.accessUrl, { 'balances-only': '1' });
    const accounts = moneyAccounts(set).map((wire) => setupOf(wire, set, state.accounts ?? []));
    const problem = problemIn(set);
    if (accounts.length === 0) {
      throw problem ?? new BankError('error', 'Add a bank on the SimpleFIN server first, then try again.');
    }
    const institutions = new Set(accounts.map(({ institution }) => institution));
    const listed = { ...state, accounts, institutionName: cleanText([...institutions].join(', '), 80) };
    if (problem) return failed(listed, problem);
    return { state: listed, message: { tone: 'notice', text: `Found ${listed.institutionName}.` } };
  } catch (error) {
    return failed(state, error);
  }
}

async function claim(client: SimpleFinClient, state: SimpleFinState | null, token: string): Promise<Step> {
  try {
    const accessUrl = await client.claim(token);
    const before = state ?? { institutionName: 'SimpleFIN', accounts: null };
    return await listAccounts(client, { ...before, accessUrl, linkId: randomUUID() });
  } catch (error) {
    return failed(state, error);
  }
}

function confirm(state: SimpleFinState, before: readonly AccountSetup[], form: LinkForm): Step {
  const kinds = Object.keys(ACCOUNT_KIND_LABELS) as AccountSetup['kind'][];
  const accounts = before.map((account, index) => ({
    ...account,
    kind: kinds.find((kind) => kind === form[`kind${index}`]) ?? account.kind,
    debtIsPositive: `debtIsPositive${index}` in form,
    spendingIsPositive: `spendingIsPositive${index}` in form,
  }));
  // Reading the feed from its start again corrects the rows that came in with the wrong sign.
  const flipped = accounts.some((now, index) => now.spendingIsPositive !== before[index]?.spendingIsPositive);
  return { state: { ...state, accounts, linkId: flipped ? randomUUID() : state.linkId }, save: true };
}

function isSameAccount(a: AccountSetup, b: AccountSetup): boolean {
  return a.fingerprint === b.fingerprint && (a.id === b.id || a.reportedMinor === b.reportedMinor);
}

/** Users make their tokens at the first of `servers`. */
export function simpleFinProvider(
  servers: readonly [URL, ...URL[]],
  spendRequest: SpendRequest,
): BankProvider<SimpleFinState> {
  const client = new SimpleFinClient(servers, spendRequest);
  return {
    id: 'simplefin',
    title: 'SimpleFIN',
    holdsSecrets: true,
    renderLink: (state, context) => renderSimpleFinPage(servers[0], state, context),
    async submitLink(state, form) {
      if (!state || form.action === 'claim') return claim(client, state, form.token ?? '');
      if (!state.accounts || form.action === 'list') return listAccounts(client, state);
      return confirm(state, state.accounts, form);
    },
    isSameLogin: (a, b) =>
      (a.accounts ?? []).some((mine) => b.accounts?.some((theirs) => isSameAccount(mine, theirs))),
    fetchPage: (state, cursor, context) => simpleFinPage(client, state, cursor, context),
  };
}
