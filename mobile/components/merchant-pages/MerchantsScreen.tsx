import type { Direction } from '@cashflow/core/model/rows';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { Segmented } from '@/components/ui/Segmented';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { MerchantRanking } from './MerchantRanking';
import { RegularPayments } from './RegularPayments';

type View = Direction | 'regular';

const VIEWS: { value: View; label: string }[] = [
  { value: 'expense', label: 'Spent' },
  { value: 'income', label: 'Received' },
  { value: 'regular', label: 'Regular' },
];

export function MerchantsScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const asked = useLocalSearchParams<{ view?: string }>().view;
  const view = VIEWS.find(({ value }) => value === asked)?.value ?? 'expense';
  const props = {
    ledger,
    frame: { title: 'Merchants', accessory: <LedgerPill /> },
    children: (
      <Segmented
        label="Show"
        options={VIEWS}
        value={view}
        onChange={(next) => router.setParams({ view: next })}
      />
    ),
  };
  return view === 'regular' ? <RegularPayments {...props} /> : <MerchantRanking {...props} type={view} />;
}
