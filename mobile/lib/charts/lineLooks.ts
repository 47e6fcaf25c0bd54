import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import type { PointShape } from './model';

/** One for each line of a chart. More lines than these cannot be told apart. */
export const SHAPES: PointShape[] = ['circle', 'square', 'diamond', 'triangleUp', 'triangleDown'];

/** Two categories or ledgers may share a colour, but two lines must not. */
export function distinctColors(wanted: string[]): string[] {
  const spare = Object.values<string>(PALETTE).filter((color) => !wanted.includes(color));
  return wanted.map((color, index) =>
    wanted.indexOf(color) === index ? color : (spare[index * 2] ?? color),
  );
}
