import type { Purpose } from '@cashflow/core/purposes/purposes';
import { wordSet } from './words';

/** The codes of tills and payment services that serve one trade, as in "TST* OLLERTON". */
const TILLS: Partial<Record<Purpose, string>> = {
  restaurant: 'tst spo par cke uep olo zsk toast menufy sunday dine',
  takeaway: 'ctlp cpi snack',
  shopping: 'sp frg',
  gifts: 'tlf ftd fyf',
  software: 'fs fsprg dri paddle avangate cbi lemsqzy',
  entertainment: 'fh fgt ozt glf tix tkt',
  fitness: 'abc act',
  doctor: 'med phr',
  personal_care: 'glossgenius grc',
  lodging: 'htl bkg',
  rent: 'ysi apf',
  government: 'nic',
};

const TRADE_OF = new Map(
  (Object.entries(TILLS) as [Purpose, string][]).flatMap(([purpose, codes]) =>
    [...wordSet(codes)].map((code) => [code, purpose] as const),
  ),
);

/** `text` begins with the processor's code or name. */
export function tradeOfTill(text: string | null): Purpose | undefined {
  return TRADE_OF.get(/^[a-z]*/i.exec(text ?? '')![0].toLowerCase());
}
