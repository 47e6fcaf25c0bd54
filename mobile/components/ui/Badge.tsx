import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: string;
  tone?: 'muted' | 'accent' | 'income' | 'expense' | 'warning';
}

/** A small label for a state or a count. */
export function Badge({ label, icon, tone = 'muted' }: Props): ReactNode {
  const styles = useStyles();
  const ink = tone === 'accent' ? 'onAccent' : tone;
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon ? <Icon name={icon} size={12} tone={ink} /> : null}
      <Text variant="micro" weight="semibold" tone={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
  muted: { backgroundColor: colors.fill },
  accent: { backgroundColor: colors.accent },
  income: { backgroundColor: colors.incomeTint },
  expense: { backgroundColor: colors.expenseTint },
  warning: { backgroundColor: colors.warningTint },
}));
