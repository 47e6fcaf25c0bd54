import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Action } from '@/lib/feedback/action';
import { messageOf } from '@/lib/feedback/toast';
import { SPACE } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/useColors';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Text } from './Text';

interface EmptyProps extends PropsWithChildren {
  icon: string;
  iconColor?: string;
  title: string;
  message?: string;
  action?: Action;
  secondary?: Action;
}

export function Empty(props: EmptyProps): ReactNode {
  const { icon, iconColor, title, message, action, secondary, children } = props;
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} color={iconColor} size={56} />
      <View style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? <Button style={styles.action} {...action} /> : null}
      {secondary ? <Button compact kind="text" style={styles.secondary} {...secondary} /> : null}
      {children}
    </View>
  );
}

export function Loading({ label = 'Loading' }: { label?: string }): ReactNode {
  const { accent } = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size={24} color={accent} />
    </View>
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  return (
    <Empty
      icon="alert-circle-outline"
      title="This could not be loaded"
      message={messageOf(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.between, paddingVertical: 28, paddingHorizontal: SPACE.card },
  words: { gap: 4, maxWidth: 320, width: '100%' },
  secondary: { marginTop: -SPACE.tight, maxWidth: '100%' },
  action: { marginTop: 4, maxWidth: '100%' },
});
