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
  [/ via Open (?:Banking|Finance) - Iniciada por: .*?(?= - .*\/\d{4}-\d\d)|(?<=[a-z]) - NuPay\b/i, ''],
  [/^(.*) - \D{3,9}\.\d{3}\.\d{3}-.*/, 'Pessoa física $1'],
];

const EURO: Rewording[] = [
  [/(?<=\S)(?=SEPA-[A-ZÜ])/, ' '],
  [/ (?:[A-Z]{4}([A-Z]{2})[A-Z\d]{2}(?:[A-Z\d]{3})? (?=\1\d\d[A-Z\d]{12})|(?=DE\d{20}\b))/, ' IBAN '],
  // Commerzbank cuts a terminal's NAME/STREET/TOWN/COUNTRY short, so the street may be all that shows the country.
  [/^([^/\n]+)\/(?:VIA|VIALE|V\.LE|STRADA|CORSO|C\.SO|PIAZZA|P\.ZZA)\b.*(?= \S+ KFN )/i, '$1   ITA'],
  [/^([^/\n]+)\/(?:C\. |CL |CALLE |PSO\.|AVDA|CTRA).*(?= \S+ KFN )/i, '$1   ESP'],
  [/^([^:/\n]{3,})\/(?!.*\/[A-Z]{2} \S+ KFN )[^/\n].*(?= \S+ KFN )/, '$1  '],
  // It says only at the end that a card was used, and calls a card's refund a transfer from "ISSUER".
  [/^(?!\w+:)(?=.* KFN .*Kartenzahlung)|^ISSUER (?=.* KURS )/, 'Kartenzahlung '],
  [/ GIR \d{8}\b/g, ' '],
  [/^(?:AUSZ\.? ?FRMD|KBS \d+ KRT)/, 'Bargeldauszahlung $&'],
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
  // Pekao settles some card payments as transfers to itself.
  [/^BANK .*\n.*ROZLICZENIE TRANSAKCJI.*WYKONANEJ: ?([^\\\n]+).*/, 'Płatność kartą $1'],
  [/^BANK .*\n.*ZWROT \S* ?TRANSAKCJI ?NA KART.*WYKONANEJ DN.*/, 'Zwrot płatności kartą'],
  // A street without its "ul." would be taken for a part of the name.
  [/^(\p{L}+ [\p{L}-]+) (?=\p{L}+ \d+\p{L}?(?:\/\d+| \d\d-\d{3}) .*\n.*przelew)/iu, '$1 ul. '],
  [/^(PayU|Tpay|KIP|IdoPay)\d? (?:Grunwaldzka|plac|Aleja) .*/, '$1 S.A.'],
  // A "sklep" on a street sells food, but one in a web address may sell anything.
  [/^(?:www\.)?(?:sklep\.(\S+\.pl)|(\S*sklep\S*\.pl))\b/i, '$1$2   sklep internetowy'],
  // ING leaves out the full stops of a web address.
  [/^(?:www)?([a-z]{3,}?)(?:com)?pl(?= )/, '$1.pl'],
];

const OTHERS: Rewording[] = [
  // TD's masked reference would read as a card processor's code and a shop.
  [/(?<=E-T(?:RANSFER|FR) )CA(?=\*{3})/i, ''],
  [/^(?:SHR DRAFT - )?SHARE DRAFT/i, 'Check'],
  [/^CHQ ?#? ?(?=\d)/i, 'Cheque '],
];

const BY_CURRENCY: Partial<Record<string, Rewording[]>> = { BRL: REAL, EUR: EURO, PLN: ZLOTY };

export const reworded = (text: string, currency: string): string =>
  (BY_CURRENCY[currency] ?? OTHERS).reduce((result, [code, words]) => result.replace(code, words), text);
