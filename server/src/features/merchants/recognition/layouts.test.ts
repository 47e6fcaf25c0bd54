import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { builtInCatalogue, recogniserOf } from '../testing/builtInCatalogue';

// The fixture's first lines say how to read it.
const sections = readFileSync(new URL('../../../../fixtures/merchants/layouts.txt', import.meta.url), 'utf8')
  .split(/^## /m)
  .slice(1)
  .map((section) => section.trim().split('\n'));
const catalogue = builtInCatalogue();

describe.each(sections)('the wording of %s', (heading, ...lines) => {
  const [, currency, timeZone, shop, biller, town] = heading.split(' | ');
  const recognise = recogniserOf(catalogue, currency, [], timeZone);
  const read = (layout: string, name = '') =>
    recognise(
      layout
        .replace(/^\+/, '')
        .replace('⏎', '\n')
        .replace(/\{[SBP]\}/g, name)
        .replaceAll('{T}', town!),
      { type: layout.startsWith('+') ? 'income' : 'expense' },
    );
  const failing = (mark: string, holds: (layout: string) => boolean) =>
    lines.filter((line) => line.includes(mark) && !holds(line));
  const isNamed = (layout: string, name: string) => {
    const { merchant, written } = read(layout, name.toUpperCase());
    return (merchant ?? written)?.name.toLowerCase() === name.toLowerCase();
  };

  it('gives a chain, a biller, an unknown shop and a person their bare names', () => {
    expect(failing('{S}', (layout) => isNamed(layout, shop!) && isNamed(layout, 'Vexley Quorn'))).toEqual([]);
    expect(failing('{B}', (layout) => isNamed(layout, biller!) && isNamed(layout, 'Vexley Quorn'))).toEqual(
      [],
    );
    expect(failing('{P}', (layout) => isNamed(layout, 'Anna Korn'))).toEqual([]);
  });

  it('shows what a line that is no purchase is for', () => {
    const isFor = (line: string) => {
      const [layout, purpose] = line.split(' => ');
      return read(layout!).purpose === purpose;
    };
    expect(failing(' => ', isFor)).toEqual([]);
  });
});
