import type { Ledger } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { leadsWithCost } from '@/lib/locale/ledgerWords';
import { BusinessYear } from './BusinessYear';
import { PeriodFigures } from './PeriodFigures';
import { TotalBudget } from './TotalBudget';
import { TripCost } from './TripCost';

/** What stands under Home's main figure, for a household, a business or a trip. */
export function LedgerFigures({ ledger }: { ledger: Ledger }): ReactNode {
  const isTrip = leadsWithCost(ledger);
  const isWhole = ledger.rhythm === 'whole';
  return (
    <>
      {!isTrip && <PeriodFigures ledger={ledger} />}
      {isWhole && <TotalBudget ledger={ledger} />}
      {isTrip && <TripCost key={ledger.id} ledger={ledger} />}
      {ledger.isBusiness && !isWhole && <BusinessYear ledger={ledger} />}
    </>
  );
}
