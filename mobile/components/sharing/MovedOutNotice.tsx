import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useUser } from '@/hooks/useLedgers';
import { seenKey, useMovesOut, useSeenMoves, whoMoved } from './useMovesOut';

/** Says why totals have dropped, until the user has looked. */
export function MovedOutNotice({ ledger }: { ledger: Ledger }): ReactNode {
  const user = useUser();
  const seen = useSeenMoves((times) => times[seenKey(user.id, ledger)] ?? '');
  const { data: moves = [] } = useMovesOut(ledger);
  const news = moves.filter(({ movedBy, movedAt }) => movedBy !== user.id && movedAt > seen);
  if (news.length === 0) return null;
  return (
    <Banner
      icon="folder-move-outline"
      message={`${whoMoved(news, ledger, user.id)} out of ${ledger.name}.`}
      action={{ label: 'See which', onPress: () => router.push('/ledger/moved') }}
    />
  );
}
