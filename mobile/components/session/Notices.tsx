import type { ReactNode } from 'react';
import { useAlertDelivery } from '@/hooks/useBudgetAlerts';
import { useSession } from '@/lib/session/store';
import { useLostAccessToast } from './useLostAccessToast';

/** Draws nothing. It lives beside the screens, so that what a sync brings is announced whichever is open. */
export function Notices(): ReactNode {
  return useSession(({ status }) => status === 'signedIn') && <SignedInNotices />;
}

function SignedInNotices(): ReactNode {
  useAlertDelivery();
  useLostAccessToast();
  return null;
}
