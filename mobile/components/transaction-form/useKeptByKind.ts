import type { Direction } from '@cashflow/core/model/rows';
import { useRef } from 'react';

/**
 * Keeps what was chosen among one kind of category while the other kind is shown, so that switching back loses
 * nothing. The function puts the present choice away, and returns the one for the next kind.
 */
export function useKeptByKind<T>(): (from: Direction, present: T, to: Direction) => T | undefined {
  const kept = useRef<Partial<Record<Direction, T>>>({});
  return (from, present, to) => {
    kept.current[from] = present;
    return kept.current[to];
  };
}
