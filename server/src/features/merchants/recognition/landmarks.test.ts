import { expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';
import { SHORTEST_LANDMARK } from './landmarks';
import { wordListsIn } from './tradeWords';

const catalogue = builtInCatalogue();

it.each([
  ['USD', 'CAVE OF THE WINDS', 'entertainment'],
  ['USD', 'THE CAVE OF THE WINDS GATE 2', 'entertainment'],
  ['USD', 'CAVEOFTHEWINDSWEB', 'entertainment'],
  ['USD', 'CAVE OF THE WIN', 'entertainment'],
  ['USD', 'CAVE OF THE WINDS CAFE', 'cafe'],
  ['USD', 'CAVE OF THE', null],
  ['GBP', 'CAVE OF THE WINDS', null],
])('in %s, the landmark in %j is for %s, and has no image', (currency, text, purpose) =>
  expect(recogniserOf(catalogue, currency)(text)).toMatchObject({ merchant: null, purpose }),
);

it('lists no landmark that could never be found', () => {
  const names = wordListsIn('landmarks').flatMap(({ words }) => words);
  const isLost = (name: string) => name.replaceAll('_', '').length < SHORTEST_LANDMARK || /^the_/.test(name);
  expect(names.filter(isLost)).toEqual([]);
});
