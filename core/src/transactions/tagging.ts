import * as z from 'zod';
import { MAX_TAGS_PER_TRANSACTION } from '../model/fields';
import type { Tag } from '../model/rows';
import { writableSchemas } from '../model/writable';
import type { SeenLists } from '../sync/lists';
import { changeAll, type Change } from '../sync/operations';
import { sameName } from '../text/fold';

/** What a tag field holds: its chips, and text that has not become a chip yet. */
export interface TypedTags {
  names: string[];
  draft: string;
}

/** A comma ends a tag, and a "#" starts the next, except in names such as "C#" and "room #2". */
function tagNamesIn(text: string): string[] {
  return text
    .split(',')
    .flatMap((piece) => piece.split(/^\s*#/.test(piece) ? /#(?=[^\s#])|^\s*#/ : /\s#(?=\D)/))
    .map((name) => name.trim());
}

/** Adds the names in `text`, without repeats. */
export function withTagNames(names: readonly string[], text: string): string[] {
  return tagNamesIn(text).reduce(
    (all, name) => (name === '' || all.some((held) => sameName(held, name)) ? all : [...all, name]),
    [...names],
  );
}

/** The rule of a tag field. Text still being typed counts as a tag, so saving never drops it. */
export const typedTagsField: z.ZodType<string[], TypedTags> = z
  .object({ names: z.array(z.string()), draft: z.string() })
  .transform(({ names, draft }, context) => {
    const all = withTagNames(names, draft);
    if (all.length > MAX_TAGS_PER_TRANSACTION)
      context.addIssue(`Use at most ${MAX_TAGS_PER_TRANSACTION} tags`);
    for (const name of all) {
      const problem = writableSchemas.tag.shape.name.safeParse(name).error?.issues[0];
      if (problem) context.addIssue(`“${name}”: ${problem.message}`);
    }
    return all;
  });

/** The ids for some tag names, and the changes that create those the ledger does not have yet. */
export function resolveTags(
  names: readonly string[],
  ledgerId: string,
  liveTags: readonly Pick<Tag, 'id' | 'name'>[],
  newId: () => string,
): { tagIds: string[]; changes: Change[] } {
  const tags = names.map((name) => liveTags.find((tag) => sameName(tag.name, name)) ?? { id: newId(), name });
  const created = tags.filter((tag) => !liveTags.includes(tag));
  return {
    tagIds: tags.map(({ id }) => id),
    changes: created.length > 0 ? [changeAll('tag', ledgerId, created)] : [],
  };
}

/** For a patch's `seen`: the tags that a form opened with. Tags that others added since are then kept. */
export function seenTags(
  names: readonly string[],
  liveTags: readonly Pick<Tag, 'id' | 'name'>[],
): { seen: SeenLists } {
  return {
    seen: { tagIds: names.flatMap((name) => liveTags.find((tag) => sameName(tag.name, name))?.id ?? []) },
  };
}
