import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { InTabsContext } from '@/components/ui/ScreenFrame';

export default function TabsLayout(): ReactNode {
  return (
    <InTabsContext value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, animation: 'fade' }}
      />
    </InTabsContext>
  );
}
