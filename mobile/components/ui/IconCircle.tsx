import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withAlpha } from '@/lib/theme/colors';
import { useColors, useScheme } from '@/lib/theme/useColors';
import { Icon } from './Icon';

interface Props {
  icon: string;
  /** `#RRGGBB`. Neutral when absent. */
  color?: string;
  size?: number;
  /** The full colour behind the icon, instead of a tint. */
  solid?: boolean;
}

export const IconCircle = memo(function IconCircle({ icon, color, size = 40, solid }: Props): ReactNode {
  const colors = useColors();
  const hue = color ?? colors.muted;
  const tint = withAlpha(hue, useScheme() === 'dark' ? 0.2 : 0.13);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: solid ? hue : tint }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={solid ? '#FFFFFF' : hue} />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
