// Usage: npm run train:names -- PLACES.csv...
// Each file has the columns `country`, `name` and `purpose`, and holds places from one source. The catalogue's
// merchants and the trade words are learnt too.

import { writeFileSync } from 'node:fs';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { featuresOf } from '../../src/features/merchants/recognition/nameFeatures';
import { COLUMNS, TENTHS, TRADES, WEIGHTS_FILE } from '../../src/features/merchants/recognition/nameModel';
import { shippedPath } from '../../src/paths';
import { asPrinted, catalogueMerchants, placesIn, tradeWordNames, type Picker } from './examples';
import { Learner } from './learner';

const PASSES = 3;
/** A feature that fewer names share is left out, so that the table holds no one place's name. */
const FEWEST_NAMES = 5;
/** Too few names are in other scripts to learn from. */
const OTHER_SCRIPT = /[^ -~]/;
const SMALLEST_WEIGHT = 0.15;

const files = process.argv.slice(2);
if (files.length === 0) throw new Error('Name one or more CSV files of places');

const random = xoroshiro128plus(1);
const below = (limit: number): number => uniformInt(random, 0, limit - 1);
const pick: Picker = (items) => items[below(items.length)]!;

const named = [...files.flatMap(placesIn), ...catalogueMerchants()];
const examples = [...named, ...tradeWordNames(named, pick)].map((example) => ({
  ...example,
  printings: Array.from({ length: PASSES }, () => asPrinted(example.name, pick)),
}));

const sharesOfList = new Map<string, number[]>();
const namesWith = new Map<string, number>();
for (const { list, trade, language, printings } of examples) {
  if (!sharesOfList.has(list))
    sharesOfList.set(
      list,
      TRADES.map(() => 0),
    );
  sharesOfList.get(list)![trade]!++;
  for (const feature of new Set([...new Set(printings)].flatMap((name) => featuresOf(name, language))))
    namesWith.set(feature, (namesWith.get(feature) ?? 0) + 1);
}

const features = [...namesWith.keys()]
  .filter((feature) => namesWith.get(feature)! >= FEWEST_NAMES && !OTHER_SCRIPT.test(feature))
  .sort();
const ids = new Map(features.map((feature, id) => [feature, id]));
const learner = new Learner(features.length);
for (let pass = 0; pass < PASSES; pass++) {
  const shuffled = examples
    .map((example) => ({ example, turn: below(2 ** 30) }))
    .sort((a, b) => a.turn - b.turn);
  for (const { example } of shuffled) {
    const known = featuresOf(example.printings[pass]!, example.language).flatMap(
      (each) => ids.get(each) ?? [],
    );
    learner.learn(known, example.trade, sharesOfList.get(example.list)!);
  }
}

const lines = features.flatMap((feature, id) => {
  const cells = [...learner.weightsOf(id)].flatMap((weight, column) =>
    Math.abs(weight) < SMALLEST_WEIGHT ? [] : `${COLUMNS[column]} ${Math.round(weight * TENTHS)}`,
  );
  return cells.length > 0 ? `${feature} ${cells.join(' ')}\n` : [];
});
writeFileSync(shippedPath(WEIGHTS_FILE), lines.join(''));
console.log(`Learnt ${lines.length} features from ${examples.length} names`);
