import { gapMessage, type Reading } from '@cashflow/core/statements/reading';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { moneyLabel } from '@/lib/locale/money';

const HOLDS = {
  running: 'The rows add up to the running balance in the file.',
  ends: 'The rows add up from the file’s opening balance to its closing one.',
};

/** Whether the file's own balances confirm how it was read. */
export function ReadingProof({
  reading: { proof },
  currency,
}: {
  reading: Reading;
  currency: string;
}): ReactNode {
  if (!proof) return null;
  if (!proof.gap) return <Banner icon="check-circle-outline" message={HOLDS[proof.kind]} />;
  const message = gapMessage(proof.gap, (amountMinor) => moneyLabel(amountMinor, currency));
  return <Banner tone="warning" title="The balances do not add up" message={message} />;
}
