import { isLiability } from '@cashflow/core/banks/netWorth';
import type { Account } from '@cashflow/core/model/rows';
import { fromDecimalText, MAX_AMOUNT_MINOR } from '@cashflow/core/money/amounts';
import { decimalsOf, isCurrency } from '@cashflow/core/money/currencies';
import { foldText } from '@cashflow/core/text/fold';
import { kindNamed } from '../../imports/accountKind';
import { cleanText } from '../../imports/cleanText';
import type { FeedAccount, LinkState } from '../provider';
import type { AccountSet, WireAccount } from './client';

/** The protocol has no account kinds, and banks disagree on signs, so the user confirms both. */
export interface AccountSetup {
  id: string;
  fingerprint: string;
  name: string;
  institution: string;
  currency: string;
  /** As the bank last reported it, with the bank's sign. */
  reportedMinor: number | null;
  kind: Account['kind'];
  debtIsPositive: boolean;
  spendingIsPositive: boolean;
}

export interface SimpleFinState extends LinkState {
  accessUrl: string;
  /** Null until the server has listed them. */
  accounts: AccountSetup[] | null;
}

/** Rounds what is finer than a minor unit, as investment balances often are. Null when it is no amount. */
export function minorUnits(text: string | null | undefined, currency: string): number | null {
  if (!text || !/^[+-]?\d*\.?\d+$/.test(text)) return null;
  const minor = fromDecimalText(text, currency) ?? Math.round(Number(text) * 10 ** decimalsOf(currency));
  return Math.abs(minor) <= MAX_AMOUNT_MINOR ? minor : null;
}

/** Points and miles name a URL as their currency, and are not money. */
export function moneyAccounts(set: AccountSet): WireAccount[] {
  return set.accounts.filter(({ currency }) => isCurrency(currency.toUpperCase()));
}

/** The account as reported now, with what the user confirmed for it, or else a guess. */
export function setupOf(
  wire: WireAccount,
  set: AccountSet,
  confirmed: readonly AccountSetup[],
): AccountSetup {
  const connection = set.connections?.find(({ conn_id }) => conn_id === wire.conn_id);
  const institution = cleanText(connection?.name ?? wire.org?.name ?? wire.org?.domain ?? '', 60) || 'Bank';
  const name = cleanText(wire.name, 80) || 'Account';
  const currency = wire.currency.toUpperCase();
  const id = JSON.stringify([wire.conn_id ?? '', wire.id]);
  const fingerprint = foldText(`${institution}/${name}/${currency}`);
  const reportedMinor = minorUnits(wire.balance, currency);

  const known = confirmed.find((a) => a.id === id) ?? confirmed.find((a) => a.fingerprint === fingerprint);
  const kind = known?.kind ?? kindNamed(name) ?? ((reportedMinor ?? 0) < 0 ? 'credit' : 'depository');
  return {
    ...{ id, fingerprint, name, institution, currency, reportedMinor, kind },
    debtIsPositive: known?.debtIsPositive ?? (isLiability({ kind }) && (reportedMinor ?? 0) > 0),
    spendingIsPositive: known?.spendingIsPositive ?? false,
  };
}

export function feedAccountOf(setup: AccountSetup): FeedAccount {
  const { id, fingerprint, name, kind, currency, reportedMinor } = setup;
  const flip = reportedMinor !== null && isLiability(setup) && !setup.debtIsPositive;
  return { id, fingerprint, name, kind, currency, balanceMinor: flip ? 0 - reportedMinor : reportedMinor };
}
