import { plusDays } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useLedger } from '@/hooks/useLedgers';
import { useToday } from '@/hooks/useToday';
import { dateLabel } from '@/lib/locale/dates';
import { moneyLabel } from '@/lib/locale/money';
import { useLinkOffers } from './useLinkOffers';

/** Home looks no further back, so that it stays quick. The screen that it opens looks at all of the history. */
const RECENT_DAYS = 62;

export function LinkPrompt({ ledger }: { ledger: Ledger }): ReactNode {
  const [newest] = useLinkOffers(ledger, plusDays(useToday(ledger), -RECENT_DAYS));
  const from = useLedger(newest?.from.ledgerId ?? null);
  const to = useLedger(newest?.to.ledgerId ?? null);
  if (!newest || !from || !to) return null;
  const { amountMinor, date } = newest.from;
  return (
    <Banner
      icon="link-variant"
      message={`Did ${moneyLabel(amountMinor, ledger.currency)} go from ${from.name} to ${to.name} on ${dateLabel(date, 'day')}?`}
      action={{ label: 'Link', onPress: () => router.push('/ledger/transfers') }}
    />
  );
}
