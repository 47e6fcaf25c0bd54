import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCorrection, useTypicalTransaction } from '@/hooks/useMerchants';
import { useTransferMarks } from '@/hooks/useTransferMarks';
import { showError } from '@/lib/feedback/toast';

/** Until the user has chosen, it shows what imports have made of the merchant. */
export function MerchantTransferRow({
  ledgerId,
  merchantKey,
}: {
  ledgerId: string;
  merchantKey: string;
}): ReactNode {
  const { markMerchant } = useTransferMarks(ledgerId);
  const chosen = useCorrection(ledgerId, merchantKey).isTransfer;
  const typical = useTypicalTransaction(ledgerId, merchantKey).data;
  return (
    <SwitchRow
      title="Treat as transfers"
      subtitle="For a card, savings or broker of your own. Past and future transactions stay out of totals."
      value={chosen ?? typical?.isTransfer ?? false}
      onChange={(isTransfer) => void markMerchant(merchantKey, isTransfer).catch(showError)}
    />
  );
}
