import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { InTabsContext } from '@/components/ui/ScreenFrame';

const LOAD_CHARTS_AFTER_MS = 1_000;

export default function TabsLayout(): ReactNode {
  // A route's code first runs when it is opened, and the charts' would hold up that tap.
  useEffect(() => {
    const timer = setTimeout(() => void import('./insights'), LOAD_CHARTS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <InTabsContext value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, animation: 'fade' }}
      />
    </InTabsContext>
  );
}
