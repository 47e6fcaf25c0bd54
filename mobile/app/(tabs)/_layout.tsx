import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { TabBar } from '@/components/navigation/TabBar';
import { TabScene } from '@/components/navigation/TabScene';
import { InTabsContext } from '@/components/ui/ScreenFrame';
import { resumeLedgerQueries } from '@/lib/session/queryCache';

// In a browser the fade renders every frame, while the new tab is waiting to be drawn.
const ANIMATION = Platform.OS === 'web' ? 'none' : 'fade';

export default function TabsLayout(): ReactNode {
  return (
    <InTabsContext value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenListeners={{ focus: resumeLedgerQueries }}
        screenOptions={{ headerShown: false, animation: ANIMATION }}
      />
    </InTabsContext>
  );
}
