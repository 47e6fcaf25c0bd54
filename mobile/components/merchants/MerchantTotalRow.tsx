import type { Direction } from '@cashflow/core/model/rows';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { TransactionAvatar } from '@/components/transactions/TransactionAvatar';
import { Money } from '@/components/ui/Money';
import { Row } from '@/components/ui/Row';
import type { MerchantTotal } from '@/lib/db/merchantQueries';
import { openMerchant } from '@/lib/merchants/links';

export function MerchantTotalRow({
  merchant,
  type,
  currency,
}: {
  merchant: MerchantTotal;
  type: Direction;
  currency: string;
}): ReactNode {
  return (
    <Row
      title={merchant.merchantName}
      subtitle={countOf(merchant.count, 'transaction')}
      leading={<TransactionAvatar transaction={merchant} />}
      value={<Money amountMinor={merchant.amountMinor} currency={currency} />}
      trailing={null}
      onPress={() => openMerchant(merchant.merchantKey, type)}
    />
  );
}
