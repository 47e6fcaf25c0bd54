import type { TransactionMerchant } from '@cashflow/core/merchants/choices';
import type { Direction } from '@cashflow/core/model/rows';
import { ledgerMerchants, type Description, type LedgerReader } from './ledgerMerchants';
import { ledgerRecogniser } from './ledgerRecogniser';
import type { BankLine } from './recognition/recogniser';

export type { Description };

export type Describer = (bankText: string, type: Direction, bankCode?: string | null) => Description;

/** What a description writes on its transaction, besides the category. */
export function merchantFieldsOf(description: Description): TransactionMerchant {
  const { merchantKey, merchantName, merchantLogoUrl, purpose } = description;
  return { merchantKey, merchantName, merchantLogoUrl, purpose };
}

/**
 * Reads the ledger once; the function that it gives then needs no database.
 * `incoming` holds the lines that are about to be described, from which the bank's own wording is learnt.
 */
export async function merchantDescriber(
  reader: LedgerReader,
  incoming: readonly BankLine[] = [],
): Promise<Describer> {
  const recognise = await ledgerRecogniser(reader, incoming);
  const { identify, describe } = await ledgerMerchants(reader);
  // A long file has few different lines, and equal lines are given the same recognition.
  const known: Record<Direction, WeakMap<object, Description>> = {
    income: new WeakMap(),
    expense: new WeakMap(),
  };
  return (bankText, type, bankCode) => {
    const recognition = recognise({ bankText, type, bankCode });
    const description = known[type].get(recognition) ?? describe(identify(recognition), type);
    known[type].set(recognition, description);
    return description;
  };
}
