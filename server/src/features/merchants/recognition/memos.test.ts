import { expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

const catalogue = builtInCatalogue();

it.each([
  ['USD', 'Zelle payment to Klaus Korn for samosas', 'restaurant'],
  ['USD', 'Zelle payment to Klaus Korn for Walmart run', 'groceries'],
  ['USD', 'Zelle payment to Klaus Korn for the couch', 'home'],
  ['USD', 'Zelle payment to Zorbla Couch', null],
  ['USD', 'Klaus Korn\n🎉🍕🍺', 'restaurant'],
  ['USD', 'Klaus Korn\n✈️', 'travel'],
  ['USD', 'Klaus Korn\nrent 🍕', 'rent'],
  ['USD', 'Klaus Korn\n❤️🙏', null],
  ['EUR', 'Klaus Korn\nWinterjacke Gr. 128', 'clothes'],
  ['PLN', 'Klaus Korn\nza obiadzik', 'restaurant'],
  ['BRL', 'Pix enviado - Klaus Korn Salgado da Luz', null],
])('in %s, the memo of %j is for %s, and brings no logo', (currency, text, purpose) =>
  expect(recogniserOf(catalogue, currency)(text)).toMatchObject({ merchant: null, purpose }),
);
