import type { Purpose } from '@cashflow/core/purposes/purposes';
import { readOpening, type Way } from './opening';
import { anyOf, wordSet } from './words';

/** Merchant category codes (ISO 18245), singly and in ranges. */
const CODES: Partial<Record<Purpose, string>> = {
  groceries: '5300 5411 5422 5441 5451 5499',
  bakery: '5462',
  alcohol: '5921',
  restaurant: '5811 5812',
  bar: '5813',
  takeaway: '5814',
  public_transport: '4011 4111 4112 4131 4789',
  taxi: '4121',
  car: '5013 5511 5521 5531-5533 5551 5561 5571 5592-5599 7531-7549 8675',
  fuel: '5172 5541 5542 5552',
  parking: '4784 7523',
  travel: '4411 4457 4468 4582 4722 4723 5309 5962',
  flights: '3000-3350 4511',
  car_hire: '3351-3500 7512 7513 7519',
  lodging: '3501-3999 7011 7012 7032 7033',
  shopping: `5094 5099 5131 5199 5310 5311 5331 5399 5733 5735 5931-5933 5937 5940 5941 5944 5948 5949 5963-5965
    5969-5973 5978 5993 5996-5999 7221 7251 7296 7395`,
  marketplace: '5262',
  clothes: '5137 5139 5611-5699',
  electronics: '5044 5045 5065 5732 5946 7379',
  home: '5712-5722 5950',
  repairs: '0780 1520-1799 5039 5051 5072 5074 5085 5198 5200-5261 7342 7622-7699',
  books: '5192 5942',
  gifts: '5193 5947 5992',
  pets: '5995',
  vet: '0742',
  toys: '5945',
  childcare: '8351',
  education: '8211-8299',
  housing: '4225 7210-7217 7349',
  rent: '6513',
  utilities: '4900',
  energy: '5983',
  phone: '4812-4815 4821',
  insurance: '5960 6300',
  subscriptions: '5967 5968 7273',
  streaming: '4899 5815',
  software: '4816 5734 5817 5818 7372',
  news: '5994',
  pharmacy: '5122 5912',
  doctor: '4119 5047 5975 5976 8011-8099',
  personal_care: '5977 7230 7297 7298',
  fitness: '7911 7941 7992 7997',
  entertainment: '7829 7832 7841 7922 7929 7932 7933 7991 7996 7998 7999',
  games: '5816 7993 7994',
  gambling: '7800-7802 7995',
  supplies: '2741 2791 2842 5021 5046 5111 5169 5943 7333 7338',
  postage: '4214 4215 9402',
  advertising: '7311',
  services: '7261 7276 7277 7321 7361 7392 7393 8111 8911 8931',
  cash: '6010 6011',
  broker: '6211',
  tax: '9311',
  government: '9211 9222 9223 9399',
  charity: '8398 8641 8651 8661',
};

const RANGES = (Object.entries(CODES) as [Purpose, string][]).flatMap(([purpose, codes]) =>
  [...wordSet(codes)].map((range) => ({ purpose, from: range.slice(0, 4), to: range.slice(-4) })),
);

/** Banks' short codes for a kind of payment: those of OFX, ISO 20022, and British and Dutch banks. */
const TYPE_CODES = new Map<string, Purpose>(
  (
    [
      ['cash', 'atm cash cpt csh c/l cwdl gm gea'],
      ['fees', 'fee srvchg chg chrg comm'],
      ['interest', 'int div intr'],
      ['pay', 'sala'],
      ['benefits', 'pens bene ssbe'],
    ] as const
  ).flatMap(([purpose, codes]) => [...wordSet(codes)].map((code) => [code, purpose] as const)),
);

/** What a merchant category code or a bank's type code says. */
export function purposeOfCode(code: string): Purpose | undefined {
  if (!/^\d{4}$/.test(code)) return TYPE_CODES.get(code.toLowerCase());
  return RANGES.find(({ from, to }) => from <= code && code <= to)?.purpose;
}

/** "Miscellaneous" food shops, shops and public services. The name says more, if it says anything. */
export const isVagueCode = (code: string): boolean => /^(?:5[349]|93)99$/.test(code);

/** Codes for a transfer, a standing order or a credit from another bank. */
const TRANSFER_CODES = wordSet('fpi fpo so s/o sto bp ft tfr xfer bac bgc dpc dep deposit directdep');

export const wayOfCode = (code: string): Way | null =>
  TRANSFER_CODES.has(code.toLowerCase()) ? 'transfer' : readOpening(code).way;

const CODE_IN_TEXT = new RegExp(
  anyOf(String.raw`
    ^[^,\n]+, (\d{4}), [^,\n]+, [A-Z]{2},
    (?:\bMCC|\bSIC|(?:Category|MCC) Code|. CKCD)[:=]? ?(\d{4})\b(?![-/])
    Date [\d/]{8} [\d ]+ (\d{4}) ?(?:Card|$)
  `),
);

/** A branch's number stands here too, and about one in six of those is also a code. */
const BEFORE_STATE = / (\d{4}) +[A-Z]{2}\b/;
const ENOUGH_CODES = 5;
const ENOUGH_SHARE = 2 / 3;

/** Some banks write the merchant category code into the text: "OLLERTON MART, 5541, RENO, NV, 0412". */
export function learnCodesInText(texts: string[]): (text: string) => string | undefined {
  const numbers = [...new Set(texts.flatMap((text) => BEFORE_STATE.exec(text)?.[1] ?? []))];
  const areCodes =
    numbers.filter(purposeOfCode).length >= Math.max(ENOUGH_CODES, numbers.length * ENOUGH_SHARE);
  return (text) =>
    (CODE_IN_TEXT.exec(text) ?? (areCodes ? BEFORE_STATE.exec(text) : null))?.slice(1).find(Boolean);
}
