import type { Direction } from '@cashflow/core/model/rows';
import { learnHolder, type Holder } from './holder';
import type { Line } from './lines';
import { isSaidToBeOwn } from './rowBusiness';
import { joinPeople } from './samePerson';
import type { Home, Knowledge, Seller } from './seller';
import { joinSpellings, type Written } from './spellings';
import type { LedgerPlace } from './studyHome';

/** A row of the ledger's, as it was read. */
export interface ReadRow {
  line: Line;
  seller: Seller;
  type?: Direction;
  storedKey?: string | null;
}

/** What a ledger's rows, taken together, say of its unknown payees. */
export interface Payees {
  /** The one name that a payee's spellings share. */
  nameOf(seller: Seller): Written | null;
  holderNamed(name: string): Holder | undefined;
}

export function learnPayees(
  { firstNames }: Knowledge,
  ledger: LedgerPlace,
  home: Home,
  rows: ReadRow[],
): Payees {
  const unknown = rows.filter(({ seller }) => seller.written && !seller.merchant);
  const people = unknown.filter(({ seller }) => seller.isPerson && !seller.isNameless);
  const personOf = joinPeople(
    people.map(({ seller }) => seller.written!),
    firstNames,
    home.countries[0],
  );
  const spellingOf = ({ written, isPerson }: Seller): Written => (isPerson ? personOf(written!) : written!);
  const joined = joinSpellings(
    unknown.map(({ seller, storedKey }) => ({ ...spellingOf(seller), storedKey })),
  );
  const nameOf = (seller: Seller): Written | null => seller.written && joined(spellingOf(seller));

  const dealings = people.map(({ seller, type, line }) => ({
    name: nameOf(seller)!.name,
    type,
    saysOwn: isSaidToBeOwn(line.join(' ')),
  }));
  return {
    nameOf,
    holderNamed: learnHolder(
      ledger,
      rows.map(({ line, seller }) => ({ text: line.join(' '), party: seller.written?.name ?? '' })),
      dealings,
    ),
  };
}
