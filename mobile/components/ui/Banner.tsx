import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '@/lib/feedback/action';
import { textScale } from '@/lib/theme/platformText';
import { RADIUS, SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title?: string;
  message: string;
  tone?: 'info' | 'warning' | 'error';
  icon?: string;
  action?: Action;
}

const LOOKS = {
  info: { icon: 'information-outline', ink: 'muted' },
  warning: { icon: 'alert-outline', ink: 'warning' },
  error: { icon: 'alert-circle-outline', ink: 'expense' },
} as const;

/** Past this many letters, a narrow screen puts the action under the words. */
const LONG_TEXT = 60;

export function Banner({ title, message, tone = 'info', icon, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.banner, styles[tone]]}>
      <Icon name={icon ?? LOOKS[tone].icon} size={20} tone={LOOKS[tone].ink} />
      <View style={styles.body}>
        <View style={[styles.words, `${title ?? ''}${message}`.length > LONG_TEXT && styles.longWords]}>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text variant="caption">{message}</Text>
        </View>
        {action ? <Button compact kind="text" style={styles.action} {...action} /> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    paddingHorizontal: SPACE.rowX,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  body: { ...WRAPPING_ROW, flex: 1, justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale(), gap: 2, paddingVertical: SPACE.tight },
  longWords: { flexBasis: 190 * textScale() },
  action: { marginRight: -SPACE.tight },
  info: { backgroundColor: colors.fill },
  warning: { backgroundColor: colors.warningTint },
  error: { backgroundColor: colors.expenseTint },
}));
