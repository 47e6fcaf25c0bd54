import { countOf } from '@cashflow/core/text/plural';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useDeviceState } from '@/hooks/useDevice';
import { useSession } from '@/lib/session/store';
import { isLostWork } from '@/lib/sync/notices';
import { noticeMessage } from './describeNotice';
import { useSyncActions } from './useSyncActions';

const openUnsynced = (): void => router.navigate('/unsynced');
const SIGN_IN = { label: 'Sign in', onPress: () => router.navigate('/sign-in') };

/** Says when the figures on screen differ from the server's, and why. */
export function SyncBanners({ ledgerId = '' }: { ledgerId?: string }): ReactNode {
  const refused = useDeviceState(({ queue }) => queue.filter(({ refusal }) => refusal).length);
  return (
    <>
      {refused > 0 && (
        <Banner
          tone="error"
          message={`The server refused ${countOf(refused, 'change')}.`}
          action={{ label: 'See why', onPress: openUnsynced }}
        />
      )}
      <NoticeBanners />
      <ConnectionBanner ledgerId={ledgerId} />
    </>
  );
}

/** For a screen of figures. It says why they are not kept up to date, unless the device is merely offline. */
export function SyncStoppedBanner({ ledgerId }: { ledgerId: string }): ReactNode {
  const hasStopped = useDeviceState(({ syncProblem }) => syncProblem?.offline === false);
  return hasStopped && <ConnectionBanner ledgerId={ledgerId} />;
}

function NoticeBanners(): ReactNode {
  const notices = useDeviceState((state) => state.notices);
  const { dismiss } = useSyncActions();
  const [lost, ...moreLost] = notices.filter(isLostWork);
  return (
    <>
      {lost && (
        <Banner
          tone="warning"
          message={moreLost.length > 0 ? 'Other devices undid some of your changes.' : noticeMessage(lost)}
          action={{ label: 'Review', onPress: openUnsynced }}
        />
      )}
      {notices
        .filter((notice) => !isLostWork(notice))
        .map((notice) => (
          <Banner
            key={notice.id}
            {...(notice.type === 'putBack' ? { icon: 'backup-restore' } : { tone: 'warning' })}
            message={noticeMessage(notice)}
            action={{ label: 'OK', onPress: () => void dismiss(notice) }}
          />
        ))}
    </>
  );
}

function ConnectionBanner({ ledgerId }: { ledgerId: string }): ReactNode {
  const expired = useSession((session) => session.expired);
  const problem = useDeviceState(({ syncProblem }) => syncProblem);
  const waiting = useDeviceState(({ queue }) => queue.filter(({ refusal }) => !refusal).length);
  const arriving = useDeviceState(({ progress }) => progress[ledgerId]?.hasMore === true);

  if (expired) {
    return (
      <Banner
        tone="warning"
        icon="lock-outline"
        message="Your session has expired, so everything is read-only."
        action={SIGN_IN}
      />
    );
  }
  if (problem?.needsSignIn) return <Banner tone="warning" message={problem.message} action={SIGN_IN} />;
  if (problem) {
    const offline =
      waiting > 0
        ? `Offline. ${countOf(waiting, 'change')} will sync later.`
        : 'Offline. What you add will sync later.';
    return (
      <Banner
        tone={problem.offline ? 'info' : 'warning'}
        icon="cloud-off-outline"
        message={
          (problem.offline ? offline : problem.message) +
          (arriving ? ' Part of this ledger has not arrived yet.' : '')
        }
        action={waiting > 0 ? { label: 'Details', onPress: openUnsynced } : undefined}
      />
    );
  }
  return (
    arriving && (
      <Banner
        icon="cloud-download-outline"
        message="Still syncing. Older transactions and totals are on their way."
      />
    )
  );
}
