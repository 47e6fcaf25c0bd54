import type { Account } from '@cashflow/core/model/rows';
import { foldText, sameName } from '@cashflow/core/text/fold';
import { randomUUID } from 'node:crypto';
import { kindNamed, kindShownBy } from '../imports/accountKind';
import { cleanText } from '../imports/cleanText';
import { loadAccounts, numberEndIn } from '../imports/evidence';
import type { AccountRelations } from '../imports/matching';
import { findOverlaps, type Overlap } from '../imports/overlap';
import { groupedBy, type KnownAccount, type KnownAccounts, type LedgerView } from '../imports/payments';
import { accountOfKey, accountOfShape, fingerprintOf } from './knownAccounts';
import type { StatementQuery } from './query';
import { unreadable, type FileAccount, type Statement, type StatementRow } from './reader/types';

const MAX_ACCOUNTS = 100;
const DEFAULT_NAMES = {
  depository: 'Bank account',
  credit: 'Credit card',
  loan: 'Loan',
  investment: 'Investments',
};

/** The rows of a file that name one account, or that name none. */
interface Group {
  named: FileAccount | null;
  rows: StatementRow[];
}

export interface Placed extends Group {
  /** As it will be after the import. */
  account: KnownAccount;
  isNew: boolean;
  /** A name, a number or the rows themselves show that the file is this account's. */
  isProven: boolean;
  /** Other accounts that hold the same rows. */
  twins: KnownAccount[];
  /** Accounts that have other rows on the same days. */
  strangerIds: string[];
}

export interface Placing {
  placed: Placed[];
  /** The ledger's accounts and the new ones. */
  accounts: KnownAccounts;
  relations: AccountRelations;
}

/** Two accounts may share a fare on a day, but not most of their rows. A guessed name needs less to be outweighed. */
function isTwin(
  { sought, found }: Overlap,
  other: KnownAccount,
  named: FileAccount | null,
  isNamed: boolean,
): boolean {
  const numberEnd = numberEndIn(named?.name ?? '');
  if (numberEnd && other.numberEnd && numberEnd !== other.numberEnd) return false;
  const isGuess = !isNamed || (other.fingerprint === null && other.connectionId === null);
  return isGuess ? found * 2 >= sought : found >= 2 && found >= sought * 0.6;
}

/** Undefined when nothing shows it. */
function kindOf(
  { named, rows }: Group,
  statement: Statement,
  query: StatementQuery,
): Account['kind'] | undefined {
  if (named && named.kind !== 'depository') return named.kind;
  // The formats that have no columns say so when an account is a card.
  if (named?.numbered && statement.columns.length === 0) return 'depository';
  const shown = kindShownBy(rows);
  const byName = kindNamed(query.accountName ?? named?.name ?? '');
  if (byName) return byName === 'credit' ? (shown ?? byName) : byName;
  const hasCardSigns = ['positive', 'debt'].includes(statement.choices.spending ?? '');
  return (
    shown ??
    (statement.fromApp ? undefined : (kindNamed(query.fileName) ?? (hasCardSigns ? 'credit' : undefined)))
  );
}

function unusedName(name: string, accounts: KnownAccounts): string {
  const taken = new Set([...accounts.values()].map((account) => foldText(account.name)));
  let unused = name;
  for (let number = 2; taken.has(foldText(unused)); number++) unused = `${name} ${number}`;
  return unused;
}

function newAccount(
  named: FileAccount | null,
  { accountName, fileName }: StatementQuery,
  kind: Account['kind'],
  accounts: KnownAccounts,
): KnownAccount {
  const given = cleanText(accountName ?? named?.name ?? '', 80);
  const usual = kind === 'depository' && /saving/i.test(fileName) ? 'Savings' : DEFAULT_NAMES[kind];
  const key = named?.key ?? (accountName && foldText(accountName));
  return {
    id: randomUUID(),
    name: given || unusedName(usual, accounts),
    kind,
    connectionId: null,
    fingerprint: key ? fingerprintOf(key) : null,
    numberEnd: numberEndIn(named?.name ?? ''),
    isKindChosen: false,
  };
}

function groupsOf({ rows, account: ofFile }: Statement): Group[] {
  // In this app's own export, a row without an account never had one.
  const placeable = rows.filter(({ account, exported }) => account || !exported);
  const groups = [...groupedBy(placeable, ({ account }) => (account ?? ofFile)?.key).values()];
  if (groups.length > MAX_ACCOUNTS)
    throw unreadable(`This file names more than ${MAX_ACCOUNTS} accounts. Check its Account column.`);
  return groups.map((own) => ({ named: own[0]?.account ?? ofFile, rows: own }));
}

/** Works out which account each of a file's rows belongs to, from the file and from earlier imports. */
export async function placeInAccounts(
  view: LedgerView,
  statement: Statement,
  query: StatementQuery,
): Promise<Placing> {
  const accounts = await loadAccounts(view);
  const groups = groupsOf(statement);
  const overlaps = accounts.size > 0 ? await findOverlaps(view, groups, statement.fromApp) : [];
  const ofFiles = [...accounts.values()].filter(({ connectionId }) => connectionId === null);

  const placed: Placed[] = [];
  for (const [index, group] of groups.entries()) {
    const { named } = group;
    // The user's choice is for the file's one account, or for its rows that name none.
    const asked = groups.length === 1 || !named ? query : { fileName: query.fileName };
    const byKey = named ? await accountOfKey(view, ofFiles, named) : undefined;
    const isNamed = named !== null || asked.accountName !== undefined;
    const overlapping = (overlaps[index] ?? [])
      .flatMap((overlap) => {
        const other = accounts.get(overlap.accountId);
        return other ? { ...overlap, other, isTwin: isTwin(overlap, other, named, isNamed) } : [];
      })
      .sort((a, b) => b.found / b.sought - a.found / a.sought);
    const twins = [
      ...(byKey ? [byKey] : []),
      ...overlapping.filter(({ isTwin }) => isTwin).map(({ other }) => other),
    ];
    const strangerIds = overlapping
      .filter(({ found, sought }) => found * 2 < sought)
      .map(({ other }) => other.id);

    const kind = kindOf(group, statement, asked);
    const isFree = (account: KnownAccount): boolean =>
      account.connectionId === null && !placed.some((other) => other.account.id === account.id);
    const proven = asked.accountName
      ? ofFiles.find(({ name }) => sameName(name, asked.accountName ?? ''))
      : (byKey ?? twins.find(isFree));
    const fits = (account: KnownAccount): boolean => (kind ?? account.kind) === account.kind;
    const possible = ofFiles.filter(
      (account) =>
        isFree(account) && !strangerIds.includes(account.id) && (fits(account) || account.isKindChosen),
    );
    const alike = proven || isNamed ? undefined : await accountOfShape(view, possible, statement, group.rows);
    const likely = alike && (alike.isProven || fits(alike.account)) ? alike : undefined;
    const known = proven ?? likely?.account;

    const account = { ...(known ?? newAccount(named, asked, kind ?? 'depository', accounts)) };
    if (asked.accountKind) Object.assign(account, { kind: asked.accountKind, isKindChosen: true });
    else if (kind && account.kind === 'depository' && !account.isKindChosen) account.kind = kind;
    accounts.set(account.id, account);
    placed.push({
      ...{ ...group, account, strangerIds },
      isNew: !known,
      isProven: proven !== undefined || likely?.isProven === true,
      twins: [...new Set(twins)].filter(({ id }) => id !== account.id),
    });
  }
  return { placed, accounts, relations: relationsAmong(placed) };
}

function relationsAmong(placed: readonly Placed[]): AccountRelations {
  const relations = new Map<string, 'same' | 'different'>();
  for (const { account, twins, strangerIds } of placed) {
    for (const id of strangerIds) relations.set(`${account.id} ${id}`, 'different');
    for (const { id } of twins) relations.set(`${account.id} ${id}`, 'same');
  }
  return (ofRow, stored) => relations.get(`${ofRow} ${stored}`);
}
