import type { Category } from '../model/rows';
import { changeAll, type Change } from '../sync/operations';
import { sameName } from '../text/fold';

type Named = Pick<Category, 'name' | 'kind'>;

/** The category of the same kind and name, whatever its case and accents. One in use beats an archived one. */
export function namesakeOf<T extends Named & Pick<Category, 'archived'>>(
  categories: readonly T[],
  { name, kind }: Named,
): T | undefined {
  const namesakes = categories.filter((other) => other.kind === kind && sameName(other.name, name));
  return namesakes.find(({ archived }) => !archived) ?? namesakes[0];
}

/** Why a category cannot have this name; null when it can. */
export function namesakeProblem(others: readonly Category[], wanted: Named): string | null {
  const namesake = namesakeOf(others, wanted);
  if (!namesake) return null;
  return `There is already ${namesake.archived ? 'an archived' : 'a'} category called ${namesake.name}`;
}

export function nextPosition(categories: readonly Pick<Category, 'position'>[]): number {
  return categories.reduce((next, { position }) => Math.max(next, position + 1), 0);
}

/** Puts some of a ledger's categories in a new order. They swap places among themselves, and the rest stay. */
export function reorderCategories(
  ledgerId: string,
  inOrder: readonly Category[],
  reordered: readonly Category[],
): Change {
  const waiting = [...reordered];
  const moving = new Set(reordered.map(({ id }) => id));
  // Every position is written, since the one that a category seems to hold may be from before the last reorder.
  const rows = inOrder.map((held, position) => ({
    id: ((moving.has(held.id) && waiting.shift()) || held).id,
    position,
  }));
  return changeAll('category', ledgerId, rows);
}
