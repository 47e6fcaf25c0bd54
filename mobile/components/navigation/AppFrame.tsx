import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { useIsOverlayOpen } from '@/components/ui/Overlay';
import { ToastHost } from '@/components/ui/ToastHost';
import { postponeRest } from '@/lib/navigation/rest';
import { COLUMN_WIDTH } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';

/** Sees every touch, and claims none. */
function noteTouch(): boolean {
  postponeRest();
  return false;
}

/** The phone-width column that holds the screens, with sheets, dialogs and toasts above them. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const covered = useIsOverlayOpen();
  const wide = useWindowDimensions().width > COLUMN_WIDTH + 2;
  return (
    <GestureHandlerRootView style={styles.window}>
      {/* Paper places a menu by its position in the window, so its host fills the window. */}
      <Portal.Host>
        <View style={[styles.column, wide && styles.outlined]} onStartShouldSetResponderCapture={noteTouch}>
          <PortalProvider>
            {/* A phone would flatten this view away, and move the whole stack each time that it is covered. */}
            <View
              collapsable={false}
              role="main"
              aria-hidden={covered}
              style={styles.screens}
              {...{ inert: covered }}
            >
              {children}
            </View>
          </PortalProvider>
          <ConfirmHost />
          <ToastHost />
        </View>
      </Portal.Host>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
  outlined: {
    maxWidth: COLUMN_WIDTH + 2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
  },
  screens: { flex: 1 },
}));
