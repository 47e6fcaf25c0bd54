import { fieldsOf, ROW_KINDS } from '../model/allKinds';

/** The fields whose items merge one by one. A name means the same in every kind that has it. */
export const MERGED_LISTS = new Map(
  ROW_KINDS.flatMap((kind) => fieldsOf(kind, ({ mergesByItem }) => mergesByItem)),
);

/** In a patch, under `seen`: what each of its merged lists held when the author began to edit. */
export type SeenLists = Record<string, string[]>;

/** The list with what an author added and removed, and whatever others did meanwhile. Undefined if that is too long. */
export function mergeList(
  field: string,
  held: string[],
  seen: string[],
  written: string[],
): string[] | undefined {
  const kept = held.filter((item) => written.includes(item) || !seen.includes(item));
  const added = written.filter((item) => !seen.includes(item));
  const merged = [...new Set([...kept, ...added])];
  return MERGED_LISTS.get(field)?.schema.safeParse(merged).success ? merged : undefined;
}
