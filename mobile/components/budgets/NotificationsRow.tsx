import type { ReactNode } from 'react';
import { Divider } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHasBudgetAlerts } from '@/hooks/useBudgetAlerts';
import { useUser } from '@/hooks/useLedgers';
import { askForPushPermission, usePushPermission } from '@/hooks/usePushPermission';
import { useUpdateUser } from '@/hooks/useUpdateUser';
import { showError } from '@/lib/feedback/toast';
import { push } from '@/lib/platform/push';
import { hasLargeText } from '@/lib/theme/typography';

/** For a group in Settings: the user's switch, and what stands in its way on this device. */
export function NotificationsRow(): ReactNode {
  const updateUser = useUpdateUser();
  const { notificationsEnabled } = useUser();
  const permission = usePushPermission();
  const needed = useHasBudgetAlerts() && notificationsEnabled;
  const where = push.openSettings ? 'the system settings' : 'your browser’s settings for this site';
  const setEnabled = (value: boolean): void =>
    void updateUser({ notificationsEnabled: value }).catch(showError);

  return (
    <>
      <SwitchRow
        icon={hasLargeText() ? undefined : 'bell-outline'}
        title="Notifications"
        subtitle="Budget alerts, on all your devices"
        value={notificationsEnabled}
        onChange={setEnabled}
      />
      {needed && permission === 'denied' && (
        <>
          <Divider />
          <Row
            icon="bell-off-outline"
            title="Blocked on this device"
            subtitle={`Alerts show inside the app only. Allow notifications in ${where}.`}
            onPress={push.openSettings && (() => void push.openSettings?.().catch(showError))}
          />
        </>
      )}
      {needed && permission === 'unasked' && (
        <>
          <Divider />
          <Row
            icon="bell-plus-outline"
            title="Allow on this device"
            subtitle="Until then, alerts show inside the app only."
            onPress={() => void askForPushPermission().catch(showError)}
          />
        </>
      )}
    </>
  );
}
