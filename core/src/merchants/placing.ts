import { followForwarding } from '../model/forwarding';
import type { Category } from '../model/rows';
import { inferPurpose, purposeOfName } from '../purposes/inferPurpose';
import { purposeChain, PURPOSES, type Purpose } from '../purposes/purposes';

type Described = Pick<Category, 'name' | 'kind' | 'icon' | 'purpose'>;
export type PlaceableCategory = Described &
  Pick<Category, 'id' | 'position' | 'archived' | 'replacedById' | 'deletedAt'>;

/** The id of the ledger's category for a purpose, or null if it has no place for it. */
export type Placer = (purpose: Purpose | null) => string | null;

/** The stored purpose, which survives renaming. Without one, the name and the icon decide. */
export function purposeOf(category: Described): Purpose | null {
  return category.purpose ?? inferPurpose(category);
}

/** Give it deleted categories too: what belonged in one goes to its replacement. */
export function categoryPlacer(categories: readonly PlaceableCategory[]): Placer {
  const byId = new Map(categories.map((category) => [category.id, category]));
  const inOrder = [...categories].sort(
    (a, b) =>
      Number(a.deletedAt !== null) - Number(b.deletedAt !== null) ||
      Number(a.purpose === null) - Number(b.purpose === null) ||
      a.position - b.position,
  );
  const places = new Map<Purpose, string>();
  for (const category of inOrder) {
    const purpose = purposeOf(category);
    const live = followForwarding(byId, category.id);
    // "Other" is also the purpose of any category that the user wants no suggestions for.
    if (purpose === 'other' && purposeOfName(category.name, category.kind) !== 'other') continue;
    if (!purpose || places.has(purpose) || !live || live.archived) continue;
    if ((PURPOSES[purpose].kind === 'income') === (live.kind === 'income')) places.set(purpose, live.id);
  }
  return (purpose) => {
    const chain = purpose === null || purpose === 'other' ? [] : purposeChain(purpose);
    return chain.map((each) => places.get(each)).find(Boolean) ?? null;
  };
}
