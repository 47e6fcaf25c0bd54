import { correctionChange, type Correction } from '@cashflow/core/merchants/choices';
import { useDevice } from '@/hooks/useDevice';

export function useCorrectMerchant(
  ledgerId: string,
  merchantKey: string,
): (fields: Partial<Correction>) => Promise<void> {
  const device = useDevice();
  return (fields) => device.write([correctionChange(ledgerId, merchantKey, fields)]);
}
