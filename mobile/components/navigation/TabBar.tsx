import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';

const TABS = [
  { route: 'budgets', label: 'Budgets', icon: 'wallet' },
  { route: 'index', label: 'Home', icon: 'home-variant' },
  { route: 'insights', label: 'Insights', icon: 'chart-box' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon }) => {
        const active = state.routes[state.index]?.name === route;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-label={label}
            aria-selected={active}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, active && styles.active]}>
              <Icon name={active ? icon : `${icon}-outline`} tone={active ? 'accent' : 'muted'} />
            </View>
            <Text variant="micro" weight={active ? 'bold' : 'medium'} tone={active ? 'text' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.tight },
  indicator: {
    width: 58,
    height: 30,
    borderRadius: RADIUS,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { backgroundColor: colors.fill },
}));
