import { createRequire } from 'node:module';
import { LEDGER_TEMPLATES } from '@cashflow/core/ledgers/templates';
import { expect, test } from 'vitest';
import { searchIcons } from './iconSearch';

const glyphs =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
const allIcons = Object.keys(createRequire(import.meta.url)(glyphs));

test('every icon that is offered or seeded is in the font', () => {
  const seeded = Object.values(LEDGER_TEMPLATES).flatMap((template) => [template, ...template.categories]);
  const used = [...searchIcons('', allIcons), ...seeded.map(({ icon }) => icon)];
  expect(used.filter((icon) => !allIcons.includes(icon))).toEqual([]);
});

test('an icon is found by what it is for, and by its own name', () => {
  expect(searchIcons(' Café', allIcons)[0]).toBe('coffee');
  expect(searchIcons('petrol', allIcons)).toEqual(['gas-station']);
  expect(searchIcons('guitar', allIcons)).toContain('guitar-acoustic');
});
