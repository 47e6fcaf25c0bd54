import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Action } from '@/lib/feedback/action';
import { RADIUS, SPACE, TOUCH } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Params = ToastConfigParams<{ action?: Action }>;

/** Clears the tab bar and the add button above it. */
const BOTTOM_CLEARANCE = 148;

function Message({ type, text1, props: { action }, hide }: Params): ReactNode {
  const styles = useStyles();
  const act = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <View role={type === 'error' ? 'alert' : 'status'} style={styles.toast}>
      {type === 'error' && <Icon name="alert-circle-outline" size={20} tone="onAccent" />}
      <Text variant="label" tone="onAccent" style={styles.message}>
        {text1}
      </Text>
      {action ? (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="strong" weight="bold" tone="onAccent">
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const render = (params: Params): ReactNode => params.isVisible && <Message {...params} />;
const config = { info: render, error: render };

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    // The library avoids the keyboard only on iOS.
    <KeyboardAvoidingView behavior="padding" style={styles.stage}>
      <View style={styles.aboveKeyboard}>
        <Toast
          config={config}
          position="bottom"
          bottomOffset={bottom + BOTTOM_CLEARANCE}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  // A hidden toast waits below the screen, which would otherwise let the whole app scroll.
  stage: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    marginHorizontal: SPACE.screen,
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS,
    backgroundColor: colors.accent,
  },
  message: { flex: 1, paddingVertical: SPACE.rowY },
  action: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', paddingHorizontal: 4 },
}));
