import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { WelcomeFrame } from '@/components/session/WelcomeFrame';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { restartApp } from '@/lib/platform/databaseClaim';
import { AppTheme } from '@/lib/theme/AppTheme';
import { AppFrame } from './AppFrame';

/** Replaces the whole app when a screen throws, so it brings its own theme. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  return (
    <AppTheme>
      <AppFrame>
        <WelcomeFrame title="Something went wrong" message="What you saved is still on this device.">
          <Button label="Restart" onPress={restartApp} />
          <Text selectable variant="caption" tone="muted" align="center">
            {error.message}
          </Text>
        </WelcomeFrame>
      </AppFrame>
    </AppTheme>
  );
}
