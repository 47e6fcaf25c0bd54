// Short codes and run-together fields of particular banks, and the usual wording that each stands for. They would be
// misread elsewhere ("DA VINCI", "TED BAKER"), so they apply only to ledgers in the bank's currency.
// A row's further columns follow a line break.

type Rewording = [RegExp, string];

const REAL: Rewording[] = [
  // Itaú ends a text with its day and month, and begins it with a code for the way of paying.
  [/ ?([0-3]\d) ([01]\d)(?=\n|$)/, ' $1/$2'],
  [/^(?:PAY|ON)[ -]+(?=.*\d\d\/\d\d(?:\n|$))|^ELECTRON(?!IC)/, 'COMPRA '],
  [/^(?:INT|DA) +\/?(?=.*\d{5}(?:\n|$)|ITAUCARD)/, 'DEBITO AUT '],
  [/^(?:TED|DOC|TEF|TEV)\b(?! BAKER)/i, 'TRANSF'],
  // Instalments.
  [/^PARC=\d{3}| (?:PARC )?\d\d DE \d\d\b/g, '   '],
  // Nubank adds a firm's number or a person's masked one, and then their bank.
  [/(?<=\/\d{4}-\d\d) - .*/, ''],
  [/^(.*) - \D{3,9}\.\d{3}\.\d{3}-.*/, 'Pessoa física $1'],
];

const EURO: Rewording[] = [
  [/(?<=\S)(?=SEPA-[A-ZÜ])/, ' '],
  [/ (?:[A-Z]{4}DE[A-Z\d]{2}(?:[A-Z\d]{3})? )?(?=DE\d{20}\b)/, ' IBAN '],
  // A purchase abroad may begin with its price there, or with the fee that is part of it.
  [/^(?:Entgelt|Original) \d.*?(?=Kartenzahlung)/, ''],
  // ING gives a card payment's town and country in its remark.
  [/^(VISA .*)(?=\n.*\bNR ?(?:XXXX )?\d+ (.+ (?!DE)[A-Z]{2}) (?:KURS|KAUFUMSATZ))/, '$1   $2'],
  // After a girocard's number comes the terminal's name for the shop.
  [/^.* EC \w+(?: \d+)? PAN [\d ]+(?=\p{L})/u, 'Kartenzahlung '],
];

const ZLOTY: Rewording[] = [
  [/^(Zakup BLIK) (?:PayU|PayPro|Tpay) (?!S\.?A|Sp)/i, '$1 '],
  [/^(Operacja kart\S) .*? na kwot\S [\d ,.]+[A-Z]{3} w /, '$1 '],
  // ING leaves out the full stops of a web address.
  [/^(?:www)?([a-z]{3,}?)(?:com)?pl(?= )/, '$1.pl'],
];

const CHEQUES: Rewording[] = [
  [/^(?:SHR DRAFT - )?SHARE DRAFT/i, 'Check'],
  [/^CHQ ?#? ?(?=\d)/i, 'Cheque '],
];

const BY_CURRENCY: Partial<Record<string, Rewording[]>> = { BRL: REAL, EUR: EURO, PLN: ZLOTY };

export const reworded = (text: string, currency: string): string =>
  (BY_CURRENCY[currency] ?? CHEQUES).reduce((result, [code, words]) => result.replace(code, words), text);
