import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { TabBar } from '@/components/navigation/TabBar';
import { InTabsContext } from '@/components/ui/ScreenFrame';

const LOAD_CHARTS_AFTER_MS = 1_000;
// In a browser the fade renders every frame, while the new tab is waiting to be drawn.
const ANIMATION = Platform.OS === 'web' ? 'none' : 'fade';

export default function TabsLayout(): ReactNode {
  // A route's code first runs when it is opened, and the chart library would hold up that tap.
  useEffect(() => {
    const timer = setTimeout(() => void import('victory-native'), LOAD_CHARTS_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <InTabsContext value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, animation: ANIMATION }}
      />
    </InTabsContext>
  );
}
