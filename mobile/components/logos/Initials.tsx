import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import { initialsOf } from '@cashflow/core/text/initials';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { withAlpha } from '@/lib/theme/colors';

const HUES = Object.values(PALETTE);

/** A name's initials, on a tint that is always the same for that name. */
export function Initials({ name, size }: { name: string; size: number }): ReactNode {
  const hue = HUES[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % HUES.length];
  const backgroundColor = withAlpha(hue ?? PALETTE.slate, 0.2);
  const fontSize = Math.round(size * 0.36);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text weight="semibold" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
