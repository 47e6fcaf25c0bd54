import { writtenKeyOf } from '@cashflow/core/merchants/keys';
import type { LedgerWrite } from '../../writes/ledgerWrite';
import type { Edit } from '../../writes/types';
import type { Catalogue } from './catalogue';
import { merchantFieldsOf } from './describer';
import { ledgerMerchants } from './ledgerMerchants';
import { ledgerRecogniser } from './ledgerRecogniser';
import { catalogueOf } from './serverCatalogue';

const nameKeys = new WeakMap<Catalogue, Set<string>>();

function nameKeysOf(catalogue: Catalogue): Set<string> {
  const keys =
    nameKeys.get(catalogue) ??
    new Set([...catalogue.merchants.values()].map(({ name }) => writtenKeyOf(name)));
  nameKeys.set(catalogue, keys);
  return keys;
}

const isNewlyTyped = ({ before, after }: Edit<'transaction'>): boolean =>
  after.bankText === null && !!after.merchantName && after.merchantName !== before?.merchantName;

/** A name that was typed offline, such as "Tesco", becomes the same merchant as the bank's rows, with its logo. */
export async function recogniseTypedMerchants(
  write: LedgerWrite,
  edits: Edit<'transaction'>[],
): Promise<void> {
  const typed = edits.filter(isNewlyTyped).map(({ after }) => after);
  for (const row of typed) row.merchantKey ??= writtenKeyOf(row.merchantName ?? '');
  const known = typed.filter(
    ({ merchantKey }) =>
      merchantKey?.startsWith('~') && nameKeysOf(catalogueOf(write.services)).has(merchantKey),
  );
  if (known.length === 0) return;

  const recognise = await ledgerRecogniser(write, []);
  const { identify, describe } = await ledgerMerchants(write, []);
  for (const row of known) {
    const recognition = recognise({ bankText: row.merchantName ?? '', type: row.type });
    const isWholeName = recognition.merchant && writtenKeyOf(recognition.merchant.name) === row.merchantKey;
    if (isWholeName) Object.assign(row, merchantFieldsOf(describe(identify(recognition), row.type)));
  }
}
