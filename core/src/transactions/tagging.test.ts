import { describe, expect, it } from 'vitest';
import { resolveTags, typedTagsField } from './tagging';

describe('typed tags', () => {
  it('keeps unfinished text, and drops hashes, blanks and repeats', () => {
    expect(typedTagsField.parse({ names: ['Café'], draft: ' #trip, cafe,, work ' })).toEqual([
      'Café',
      'trip',
      'work',
    ]);
  });

  it.each([
    ['#one #two', ['one', 'two']],
    ['#one#two', ['one', 'two']],
    ['road trip #work', ['road trip', 'work']],
    ['#trip #2025', ['trip', '2025']],
    ['#C# course, room #2, #', ['C# course', 'room #2']],
  ])('reads %s', (draft, names) => {
    expect(typedTagsField.parse({ names: [], draft })).toEqual(names);
  });

  it('names the tag that is too long', () => {
    const name = 'x'.repeat(25);
    const { error } = typedTagsField.safeParse({ names: ['fine', name], draft: '' });
    expect(error?.issues.map(({ message }) => message)).toEqual([`“${name}”: Use at most 24 characters`]);
  });

  it('reuses a tag whatever its case and accents, and creates only the others', () => {
    expect(resolveTags(['CAFE', 'trip'], 'ledger', [{ id: 'held', name: 'Café' }], () => 'new')).toEqual({
      tagIds: ['held', 'new'],
      changes: [{ kind: 'tag', ledgerId: 'ledger', rows: [{ id: 'new', name: 'trip' }] }],
    });
  });
});
