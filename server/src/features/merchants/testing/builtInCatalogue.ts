import { shippedPath } from '../../../paths';
import { watchCatalogue, type Catalogue } from '../catalogue';
import type { BankLine } from '../recognition/recogniser';

export function builtInCatalogue(operatorFolder = '', warn: (message: string) => void = () => {}) {
  return watchCatalogue({ builtFolder: shippedPath('dist/logos'), operatorFolder, warn })();
}

/** Recognises expenses for a ledger that holds `texts`. With the euro and no texts, its country is unknown. */
export function recogniserOf(catalogue: Catalogue, currency = 'EUR', texts: string[] = [], timeZone = 'UTC') {
  const recognise = catalogue.recogniserFor(
    { currency, timeZone },
    texts.map((bankText) => ({ bankText })),
  );
  return (bankText: string, line: Partial<BankLine> = {}) =>
    recognise({ bankText, type: 'expense', ...line });
}
