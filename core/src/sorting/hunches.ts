import type { Purpose } from '../purposes/purposes';
import { foldText } from '../text/fold';

// The way of paying says too little to file a transaction by, but enough to put a few categories first.

const HUNCHES: [wording: RegExp, purposes: Purpose[]][] = [
  // Card readers stand mostly in cafés, bars and market stalls.
  [
    /(?:^| )(?:sq|iz|zettle|ztl|sumup|smp|zlr|ccv|dojo|ls|clv|toast)_? ?[* ]/,
    ['eating_out', 'shopping', 'leisure'],
  ],
  [
    /paypal|\bpp ?\*|klarna|mollie|\bideal\b|\bwww\b|\.(?:com|co|de|nl|fr|pl)\b/,
    ['shopping', 'subscriptions', 'leisure'],
  ],
  [/\.(?:io|ai|app|tv)\b|recurring/, ['subscriptions', 'leisure', 'bills']],
  [
    /direct debit|\b(?:d\/?d|ach|ppd|bpay|prlv|sdd)\b|lastschrift|incasso|recibo|adeudo|autogiro|avtalegiro|boleto/,
    ['bills', 'insurance', 'subscriptions'],
  ],
  [/standing order|dauerauftrag|periodieke/, ['housing', 'bills', 'subscriptions']],
  // Of shops whose name says nothing, those named like a pub or a bistro mostly are one.
  [
    /(?:^|\d )(?:the|le|la|les|el|los|las|il|zum|zur|chez|au|aux) \p{L}|\p{L}'s\b/u,
    ['eating_out', 'leisure', 'shopping'],
  ],
];

/** What a transaction with this bank text tends to be for, the likeliest first. */
export function hunchesFor(bankText: string): Purpose[] {
  const text = foldText(bankText);
  return HUNCHES.find(([wording]) => wording.test(text))?.[1] ?? [];
}
