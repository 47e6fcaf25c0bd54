import { PALETTE, type CategorySeed } from '../ledgers/categorySets';
import { purposeOf } from '../merchants/placing';
import type { Category, Direction } from '../model/rows';
import { inferPurpose, purposeOfName } from '../purposes/inferPurpose';
import { purposeChain, PURPOSES, type Purpose } from '../purposes/purposes';

const LIST_MARK = /[&+/,]| and /i;

export function leastUsedColor(categories: readonly Pick<Category, 'color'>[]): string {
  const uses = (color: string): number => categories.filter((category) => category.color === color).length;
  return Object.values(PALETTE).reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

/** A category from its name alone, with the purpose and icon that the name suggests. */
export function categoryCalled(name: string, kind: Direction, others: readonly Category[]): CategorySeed {
  const purpose = inferPurpose({ name, kind });
  return {
    name,
    kind,
    purpose,
    icon: purpose ? PURPOSES[purpose].icon : 'tag',
    color: leastUsedColor(others),
  };
}

/** A category keeps its purpose under a new name, unless that name plainly means something else. */
export function purposeAfterRenaming(category: Category, name: string): Purpose | null {
  const held = purposeOf(category);
  const named = name === category.name ? null : purposeOfName(name, category.kind);
  if (!held || !named) return held ?? named;
  const isRelated = (other: Purpose | null): boolean =>
    !!other && (purposeChain(held).includes(other) || purposeChain(other).includes(held));
  const listed = name.split(LIST_MARK).map((part) => purposeOfName(part, category.kind));
  return [named, ...listed].some(isRelated) ? held : named;
}
