import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { LedgerGuard, PastGuards } from '@/components/navigation/guards';
import { TabBar } from '@/components/navigation/TabBar';
import { TabScene } from '@/components/navigation/TabScene';
import { resumeLedgerQueries } from '@/lib/session/queryCache';

// In a browser the fade renders every frame, while the new tab is waiting to be drawn.
const ANIMATION = Platform.OS === 'web' ? 'none' : 'fade';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => (
        <PastGuards>
          <TabBar {...props} />
        </PastGuards>
      )}
      screenLayout={({ children }) => (
        <LedgerGuard>
          <TabScene>{children}</TabScene>
        </LedgerGuard>
      )}
      screenListeners={{ focus: resumeLedgerQueries }}
      screenOptions={{ headerShown: false, animation: ANIMATION }}
    />
  );
}
