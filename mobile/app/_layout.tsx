import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppFrame } from '@/components/navigation/AppFrame';
import { AppTheme } from '@/lib/theme/AppTheme';

export default function RootLayout(): ReactNode {
  return (
    <AppTheme>
      <AppFrame>
        <Stack screenOptions={{ headerShown: false }} />
      </AppFrame>
    </AppTheme>
  );
}
