import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AlertDelivery } from '@/components/budgets/AlertDelivery';
import { AppFrame } from '@/components/navigation/AppFrame';
import { GuardedStack } from '@/components/navigation/GuardedStack';
import '@/lib/platform/authPopup';
import { startSession } from '@/lib/session/lifecycle';
import { queryCache } from '@/lib/session/queryCache';
import { ThemeRoot } from '@/lib/theme/ThemeRoot';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void startSession();

export default function RootLayout(): ReactNode {
  return (
    <QueryClientProvider client={queryCache}>
      <ThemeRoot>
        <AppFrame>
          <GuardedStack />
          <AlertDelivery />
        </AppFrame>
      </ThemeRoot>
    </QueryClientProvider>
  );
}
