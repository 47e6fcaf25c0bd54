import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Recogniser } from './recognition/recogniser';
import { catalogueOf } from './serverCatalogue';

/** Recognises the bank lines of one ledger. `incoming` holds the texts that are about to be recognised. */
export async function ledgerRecogniser(
  { services }: Pick<LedgerWrite, 'services' | 'tx' | 'ledger'>,
  _incoming: readonly string[],
): Promise<Recogniser> {
  const { recognise } = catalogueOf(services);
  return ({ bankText }) => recognise(bankText);
}
