import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';
import { TYPE, WEIGHTS } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';
import { Icon } from './Icon';

interface Props {
  label: string;
  icon?: string;
  tone?: 'muted' | 'accent' | 'income' | 'expense' | 'warning';
}

/** A small label for a state or a count. */
export function Badge({ label, icon, tone = 'muted' }: Props): ReactNode {
  const colors = useColors();
  const color = colors[tone === 'accent' ? 'onAccent' : tone];
  const backgroundColor =
    colors[tone === 'muted' ? 'fill' : tone === 'accent' ? tone : (`${tone}Tint` as const)];
  const style = [TYPE.micro, WEIGHTS.semibold, styles.badge, { color, backgroundColor }];
  return (
    <View style={styles.box}>
      <PaperBadge numberOfLines={0} style={[style, !!icon && styles.afterIcon]}>
        {label}
      </PaperBadge>
      {icon ? <Icon name={icon} size={12} color={color} style={styles.icon} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: '100%', justifyContent: 'center' },
  badge: {
    height: 'auto',
    alignSelf: 'flex-start',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 16,
  },
  afterIcon: { paddingLeft: 24 },
  icon: { position: 'absolute', left: 8 },
});
