import type { ReactNode } from 'react';
import { useAlertDelivery } from '@/hooks/useBudgetAlerts';
import { useSession } from '@/lib/session/store';

/** Draws nothing. It lives beside the screens, so that alerts arrive whichever is open. */
export function AlertDelivery(): ReactNode {
  return useSession(({ status }) => status === 'signedIn') && <SignedInDelivery />;
}

function SignedInDelivery(): ReactNode {
  useAlertDelivery();
  return null;
}
