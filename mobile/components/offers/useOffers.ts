import type { Offer, OfferAnswer } from '@cashflow/core/statements/offers';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '@/hooks/useDevice';
import { showError, showUndo } from '@/lib/feedback/toast';
import { STATEMENT_TIMEOUT_MS } from '@/lib/statements/upload';

const pathOf = (ledgerId: string): string => `/ledgers/${ledgerId}/offers`;
const listKey = (ledgerId: string): string[] => ['offers', ledgerId];
const noticeKey = (ledgerId: string): string[] => ['offerNotice', ledgerId];
const PATIENT = { timeoutMs: STATEMENT_TIMEOUT_MS };

/** How many offers wait in a ledger whose list nobody has opened. It asks once while the app is open. */
export function useOfferNotice(ledgerId: string, enabled: boolean): number {
  const { api } = useDevice();
  const { data } = useQuery({
    queryKey: noticeKey(ledgerId),
    // Offline there is nothing to offer, since the list needs the server too.
    queryFn: () =>
      api.get<{ count: number }>(`${pathOf(ledgerId)}/notice`, PATIENT).catch(() => ({ count: 0 })),
    gcTime: Infinity,
    enabled,
  });
  return enabled ? (data?.count ?? 0) : 0;
}

export function useOffers(ledgerId: string): UseQueryResult<Offer[]> {
  const device = useDevice();
  const queries = useQueryClient();
  return useQuery({
    queryKey: listKey(ledgerId),
    async queryFn() {
      // What was typed offline may be half of a double.
      await device.sync();
      const { offers } = await device.api.get<{ offers: Offer[] }>(pathOf(ledgerId), PATIENT);
      queries.setQueryData(noticeKey(ledgerId), await device.api.delete(`${pathOf(ledgerId)}/notice`));
      return offers;
    },
    gcTime: 0,
  });
}

export interface OfferAnswers {
  busy: boolean;
  /** Takes back the last answer, also once its toast has gone. Undefined when there is none. */
  undoLast?: () => void;
  /** `done` is what the toast says. */
  send(answer: 'accept' | 'decline', offers: Offer[], done: string): void;
}

export function useOfferAnswers(ledgerId: string): OfferAnswers {
  const device = useDevice();
  const queries = useQueryClient();
  const queryKey = listKey(ledgerId);
  const reload = (): Promise<void> => queries.invalidateQueries({ queryKey });
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (answer: OfferAnswer) => device.api.post(pathOf(ledgerId), answer, PATIENT),
    onSettled: () => void device.sync(),
  });

  const [last, setLast] = useState<Offer[]>();

  async function undo(offers: Offer[]): Promise<void> {
    await mutateAsync({ answer: 'undo', offers });
    setLast(undefined);
    await reload();
  }

  async function send(answer: 'accept' | 'decline', offers: Offer[], done: string): Promise<void> {
    await mutateAsync({ answer, offers });
    const answered = new Set(offers.map(({ rows }) => rows[0].id));
    const left = queries.setQueryData<Offer[]>(queryKey, (all) =>
      all?.filter(({ rows }) => !answered.has(rows[0].id)),
    );
    setLast(offers);
    showUndo(done, () => undo(offers));
    // A long list comes a part at a time.
    if (left?.length === 0) await reload();
  }
  return {
    busy: isPending,
    undoLast: last && (() => void undo(last).catch(showError)),
    send: (...given) => void send(...given).catch(showError),
  };
}
