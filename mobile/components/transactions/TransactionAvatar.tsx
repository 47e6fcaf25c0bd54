import { correctedLogo } from '@cashflow/core/merchants/choices';
import { followForwarding } from '@cashflow/core/model/forwarding';
import type { Transaction } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { LogoAvatar } from '@/components/logos/LogoAvatar';
import { useBook } from '@/hooks/useLedgers';
import { useCorrection } from '@/hooks/useMerchants';

interface Props {
  transaction: Pick<Transaction, 'ledgerId' | 'categoryId' | 'merchantKey' | 'merchantLogoUrl'> &
    Partial<Pick<Transaction, 'isTransfer' | 'merchantName'>>;
  size?: number;
  /** Turn off where every row has the same category. */
  badge?: boolean;
}

/** The merchant's logo with a category badge, else the category's icon, else the merchant's initials. */
export function TransactionAvatar({ transaction, size, badge = true }: Props): ReactNode {
  const { ledgerId, categoryId, merchantKey, merchantLogoUrl, isTransfer } = transaction;
  const category = followForwarding(useBook(ledgerId).categoriesById, categoryId);
  const choice = useCorrection(ledgerId, merchantKey);
  return (
    <LogoAvatar
      ledgerId={ledgerId}
      logoUrl={correctedLogo(merchantLogoUrl, choice)}
      category={isTransfer ? { icon: 'swap-horizontal' } : (category ?? { icon: 'help' })}
      name={category || isTransfer ? null : (choice.name ?? transaction.merchantName)}
      badge={badge}
      size={size}
    />
  );
}
