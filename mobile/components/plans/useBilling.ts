import type { ProductId } from '@cashflow/core/plans/limits';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '@/hooks/useDevice';
import { useUser } from '@/hooks/useLedgers';
import { showError, showToast } from '@/lib/feedback/toast';
import type { Plan } from '@/lib/platform/billing';
import { localBilling, type SimulatedOutcome } from '@/lib/platform/localBilling';

type Task = 'purchase' | 'restore' | 'toggle';

export interface BillingControls {
  plans: Plan[];
  /** The plan that the user holds, when the store sells it. */
  heldPlan: Plan | undefined;
  busy: Task | null;
  purchase(productId: ProductId): void;
  restore(): void;
  outcome: SimulatedOutcome;
  setOutcome(outcome: SimulatedOutcome): void;
  setEntitled(entitled: boolean): void;
}

/** `onUnlocked` runs after a purchase or a restore, once this device knows of it. */
export function useBilling(onUnlocked: () => void): BillingControls {
  const device = useDevice();
  const { proExpiresAt } = useUser();
  const [outcome, setOutcome] = useState<SimulatedOutcome>('success');
  const [busy, setBusy] = useState<Task | null>(null);
  const billing = localBilling(device.api, outcome);
  const { data: plans = [] } = useQuery({ queryKey: ['plans'], queryFn: billing.getPlans });
  const { data: held } = useQuery({ queryKey: ['entitlement', proExpiresAt], queryFn: billing.entitlement });

  function run(task: Task, work: () => Promise<void>): void {
    if (busy) return;
    setBusy(task);
    work()
      .catch(showError)
      .finally(() => setBusy(null));
  }

  async function unlock(message: string): Promise<void> {
    await device.sync();
    showToast(message);
    onUnlocked();
  }

  return {
    plans,
    heldPlan: plans.find(({ productId }) => productId === held?.productId),
    busy,
    outcome,
    setOutcome,
    purchase: (productId) =>
      run('purchase', async () => {
        if ((await billing.purchase(productId)) === 'purchased') await unlock('Pro is on. Thank you!');
        else showToast('Purchase cancelled');
      }),
    restore: () =>
      run('restore', async () => {
        const entitlement = await billing.restore();
        if (entitlement && Date.parse(entitlement.expiresAt) > Date.now()) await unlock('Pro is restored');
        else showToast('This account has no purchase to restore');
      }),
    setEntitled: (entitled) => run('toggle', () => billing.setEntitled(entitled).then(device.sync)),
  };
}
