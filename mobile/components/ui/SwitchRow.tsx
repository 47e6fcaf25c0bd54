import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { RADIUS } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';
import { Row, type RowProps } from './Row';
import { FOR_SHOW } from './Touchable';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row takes the presses. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { accent, onAccent, fill, muted } = useColors();
  const track = value ? accent : fill;
  // A browser's switch has a track thinner than its thumb, which hardly shows whether it is on.
  const isWeb = Platform.OS === 'web';
  const webColors = { color: onAccent, thumbColor: muted, trackColor: { true: track, false: track } };
  const toggle = (
    <View {...FOR_SHOW} style={isWeb && { padding: 4, borderRadius: RADIUS, backgroundColor: track }}>
      <Switch value={value} {...(isWeb && webColors)} />
    </View>
  );
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={toggle} {...row} />
  );
}
