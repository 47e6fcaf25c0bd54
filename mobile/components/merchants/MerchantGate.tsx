import type { Direction, Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { Opening } from '@/components/ui/Opening';
import { Screen } from '@/components/ui/Screen';
import { Empty, Failure } from '@/components/ui/States';
import { useCurrentLedger } from '@/hooks/useLedgers';
import { useTypicalTransaction } from '@/hooks/useMerchants';
import { goBack } from '@/lib/navigation/goBack';

interface Props {
  merchantKey: string;
  type?: Direction;
  children: (typical: Transaction) => ReactNode;
}

/** A merchant exists only through its transactions, so its screens wait for one of them. */
export function MerchantGate({ merchantKey, type, children }: Props): ReactNode {
  const ledger = useCurrentLedger();
  const { data: typical, error } = useTypicalTransaction(ledger.id, merchantKey, type);
  if (typical) return children(typical);
  if (!error && typical === undefined) return <Opening title="Merchant" />;
  return (
    <Screen title="Merchant">
      {error ? <Failure error={error} /> : null}
      {typical === null && (
        <Empty
          icon="store-search-outline"
          title="No transactions with this merchant"
          message={`${ledger.name} has none. They may have been moved or deleted.`}
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
