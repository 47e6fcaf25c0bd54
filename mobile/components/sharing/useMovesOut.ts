import type { Ledger } from '@cashflow/core/model/rows';
import { memberName } from '@cashflow/core/sharing/members';
import { countOf } from '@cashflow/core/text/plural';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useLedgerQuery, type LedgerResult } from '@/hooks/useLedgerQuery';
import { recentMovesOut, type MoveOut } from '@/lib/db/memberQueries';

export function useMovesOut({ id }: Ledger): LedgerResult<MoveOut[]> {
  return useLedgerQuery(id, ['movesOut'], (scope) => recentMovesOut(scope, Date.now()), { minor: true });
}

/** By user and ledger, the time of the latest move that was looked at on this device. */
export const useSeenMoves = create<Record<string, string | undefined>>()(
  persist(() => ({}), { name: 'seenMoves', storage: createJSONStorage(() => AsyncStorage) }),
);

export const seenKey = (userId: string, ledger: Ledger): string => `${userId} ${ledger.id}`;

/** "Sam moved 3 transactions". */
export function whoMoved(moves: readonly MoveOut[], ledger: Ledger, userId: string): string {
  const [mover = null, ...others] = new Set(moves.map(({ movedBy }) => movedBy));
  const who = others.length > 0 ? 'Members' : mover === userId ? 'You' : memberName(ledger, mover);
  return `${who} moved ${countOf(
    moves.reduce((count, { ids }) => count + ids.length, 0),
    'transaction',
  )}`;
}
