import type { ReactNode } from 'react';

/** On a phone the invite is already open in the app. */
export function OpenInPhoneApp(_props: { token: string; leading?: boolean }): ReactNode {
  return null;
}
