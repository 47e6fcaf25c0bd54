import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

/** The looks of a switch. Its row takes the presses. */
export function Toggle({ on }: { on: boolean }): ReactNode {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} />
    </View>
  );
}
