import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/ListScreen';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useDevice, useDeviceState } from '@/hooks/useDevice';
import { isLostWork, type LostWork } from '@/lib/sync/notices';
import { describeLostWork } from './describeNotice';
import { QueuedCard } from './QueuedCard';
import { SyncCard } from './SyncCard';
import { useSyncActions } from './useSyncActions';

const OFFLINE = 'Offline. Changes are kept here until the server can be reached.';
const SIGN_IN = { label: 'Sign in', onPress: () => router.navigate('/sign-in') };

export function UnsyncedScreen(): ReactNode {
  const device = useDevice();
  const queue = useDeviceState((state) => state.queue);
  const lost = useDeviceState(({ notices }) => notices).filter(isLostWork);
  const problem = useDeviceState(({ syncProblem }) => syncProblem);
  const banner = problem && (
    <Banner
      icon="cloud-off-outline"
      message={problem.offline ? OFFLINE : problem.message}
      action={problem.needsSignIn ? SIGN_IN : { label: 'Sync now', onPress: device.sync }}
    />
  );
  if (lost.length + queue.length === 0) {
    return (
      <Screen title="Sync">
        {banner}
        {(!problem || problem.offline) && (
          <Empty
            icon="cloud-check-outline"
            title="Everything is synced"
            message="The server has all that you saved here."
          />
        )}
      </Screen>
    );
  }
  return (
    <ListScreen
      title="Sync"
      list={{
        data: [...lost, ...[...queue].sort((a, b) => Number(!a.refusal) - Number(!b.refusal))],
        keyExtractor: (item) => ('operation' in item ? item.operation.id : item.id),
        renderItem: ({ item }) =>
          'operation' in item ? <QueuedCard queued={item} /> : <LostWorkCard lost={item} />,
      }}
    >
      {banner}
    </ListScreen>
  );
}

function LostWorkCard({ lost }: { lost: LostWork }): ReactNode {
  const { title, lines, place, wayBack } = describeLostWork(lost, useDevice().store.getState());
  const { takeBack, dismiss } = useSyncActions();
  return (
    <SyncCard title={title} lines={lines} caption={place}>
      <Button compact kind="text" label="Leave it" onPress={() => dismiss(lost)} />
      <Button compact kind="tonal" label={wayBack} onPress={() => takeBack(lost)} />
    </SyncCard>
  );
}
