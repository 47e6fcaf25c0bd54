import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AppFrame } from '@/components/navigation/AppFrame';
import { GuardedStack } from '@/components/navigation/GuardedStack';
import { Notices } from '@/components/session/Notices';
import '@/lib/platform/authPopup';
import { startSession } from '@/lib/session/lifecycle';
import { queryCache } from '@/lib/session/queryCache';
import { ThemeRoot } from '@/lib/theme/ThemeRoot';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

// On a phone, a screen that a widget or a link opens has Home behind it to go back to.
export const unstable_settings = { anchor: Platform.OS === 'web' ? undefined : '(tabs)' };

void startSession();

export default function RootLayout(): ReactNode {
  return (
    <QueryClientProvider client={queryCache}>
      <ThemeRoot>
        <AppFrame>
          <GuardedStack />
          <Notices />
        </AppFrame>
      </ThemeRoot>
    </QueryClientProvider>
  );
}
