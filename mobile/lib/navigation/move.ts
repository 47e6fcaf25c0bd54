import { router } from 'expo-router';
import { create } from 'zustand';

export interface MoveSubject {
  ledgerId: string;
  transactionIds: readonly string[];
  onMoved?: () => void;
}

/** Thousands of ids do not fit in a route's address, so they are handed over here. */
export const useMoveSubject = create<{ subject?: MoveSubject }>(() => ({}));

export function openMove(subject: MoveSubject, how: 'push' | 'replace' = 'push'): void {
  useMoveSubject.setState({ subject });
  router[how]('/move');
}
