import type { Ledger } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';

export interface MerchantsViewProps {
  ledger: Ledger;
  frame: { title: string; accessory: ReactNode };
  /** Goes first on the screen. */
  children: ReactNode;
}
