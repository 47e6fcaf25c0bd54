import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { WelcomeFrame } from '@/components/session/WelcomeFrame';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { logError } from '@/lib/feedback/errorLog';
import { restartApp } from '@/lib/platform/databaseClaim';
import { ThemeRoot } from '@/lib/theme/ThemeRoot';
import { AppFrame } from './AppFrame';

/** Replaces the whole app when a screen throws, so it brings its own theme. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  useEffect(() => logError('Draw a screen', error), [error]);
  return (
    <ThemeRoot>
      <AppFrame>
        <WelcomeFrame title="Something went wrong" message="What you saved is still on this device.">
          <Button label="Restart" onPress={restartApp} />
          <Text selectable variant="caption" tone="muted" align="center">
            {error.message}
          </Text>
        </WelcomeFrame>
      </AppFrame>
    </ThemeRoot>
  );
}
