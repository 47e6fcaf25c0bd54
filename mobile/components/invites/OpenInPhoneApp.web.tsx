import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';

/** Mail programs rarely make the app's own scheme a link, so the web page passes the invite on. */
export function OpenInPhoneApp({ token, leading }: { token: string; leading?: boolean }): ReactNode {
  const server = encodeURIComponent(window.location.origin);
  const open = (): void => void openURL(`cashflow://invite/${encodeURIComponent(token)}?server=${server}`);
  return (
    <Button
      kind={leading ? 'filled' : 'text'}
      icon="cellphone"
      label="Open in the phone app"
      onPress={open}
    />
  );
}
