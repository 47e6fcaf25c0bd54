import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';

export default function NotFound(): ReactNode {
  return (
    <Screen title="Not found">
      <Empty
        icon="map-marker-question-outline"
        title="This link leads nowhere"
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
