import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/ListScreen';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useDevice, useDeviceState } from '@/hooks/useDevice';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showError } from '@/lib/feedback/toast';
import { instantLabel } from '@/lib/locale/dates';
import type { QueuedOperation } from '@/lib/sync/queue';
import { SPACE } from '@/lib/theme/tokens';
import { describeOperation } from './describeOperation';

const NEEDS_PRO = 402;
const OFFLINE = 'Offline. Changes are kept here until the server can be reached.';

export function UnsyncedScreen(): ReactNode {
  const device = useDevice();
  const queue = useDeviceState((state) => state.queue);
  const problem = useDeviceState(({ syncProblem }) => syncProblem);
  return (
    <ListScreen
      title="Sync"
      list={{
        data: [...queue].sort((a, b) => Number(!a.refusal) - Number(!b.refusal)),
        keyExtractor: ({ operation }) => operation.id,
        renderItem: ({ item }) => <QueuedCard queued={item} />,
        ListEmptyComponent: (
          <Empty
            icon="cloud-check-outline"
            title="Everything is synced"
            message="The server has all that you saved here."
          />
        ),
      }}
    >
      {problem && (
        <Banner
          icon="cloud-off-outline"
          message={problem.offline ? OFFLINE : problem.message}
          action={{ label: 'Sync now', onPress: device.sync }}
        />
      )}
    </ListScreen>
  );
}

function QueuedCard({ queued }: { queued: QueuedOperation }): ReactNode {
  const device = useDevice();
  const { operation, refusal } = queued;
  const { title, detail } = describeOperation(operation, device.store.getState());

  async function discard(): Promise<void> {
    const question = {
      title: 'Discard this change?',
      message: 'It will not be saved anywhere.',
      confirmLabel: 'Discard',
      destructive: true,
    };
    if (await askToConfirm(question)) await device.discard(queued).catch(showError);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="strong">{title}</Text>
        <Badge label={refusal ? 'Refused' : 'Waiting'} tone={refusal ? 'expense' : 'muted'} />
      </View>
      {detail ? <Text selectable>{detail}</Text> : null}
      <Text variant="caption" tone="muted">
        {instantLabel(new Date(operation.at).toISOString())}
      </Text>
      {refusal && (
        <>
          <Text variant="label" tone="expense">
            {refusal.message}
          </Text>
          <View style={styles.actions}>
            <Button compact kind="text" destructive label="Discard" onPress={discard} />
            {refusal.status === NEEDS_PRO && (
              <Button compact kind="tonal" label="See Pro" onPress={() => router.navigate('/paywall')} />
            )}
            <Button
              compact
              kind="tonal"
              label="Retry"
              onPress={() => void device.retry(queued).catch(showError)}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginBottom: SPACE.between },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.tight,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    marginTop: SPACE.tight,
  },
});
