import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Action } from '@/lib/feedback/action';
import { RADIUS, SPACE, TOUCH } from '@/lib/theme/tokens';
import { Text } from './Text';

type Params = ToastConfigParams<{ action?: Action }>;

/** Clears the tab bar and the add button above it. */
const BOTTOM_CLEARANCE = 148;

function Message({ type, text1, props: { action }, hide }: Params): ReactNode {
  // Hidden first, because the action may show a toast of its own.
  const act = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <Snackbar
      visible
      role={type === 'error' ? 'alert' : 'status'}
      duration={Infinity}
      onDismiss={() => undefined}
      action={action && { label: action.label, onPress: act, contentStyle: { minHeight: TOUCH } }}
      wrapperStyle={styles.inLine}
      style={styles.toast}
    >
      <Text variant="label" tone="onAccent">
        {text1}
      </Text>
    </Snackbar>
  );
}

const render = (params: Params): ReactNode => params.isVisible && <Message {...params} />;
// Until the first toast, the library would draw its own "success": unseen, but a stop for keyboards and screen readers.
const config = { info: render, error: render, success: render };

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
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

const styles = StyleSheet.create({
  // A hidden toast waits below the screen, which would otherwise let the whole app scroll.
  stage: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  inLine: { position: 'relative', paddingBottom: 0 },
  toast: { marginHorizontal: SPACE.screen, marginVertical: 0, borderRadius: RADIUS },
});
