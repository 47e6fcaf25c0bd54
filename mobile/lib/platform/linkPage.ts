import { openAuthSessionAsync } from 'expo-web-browser';
import { BANK_RETURN_URL } from './returnLinks';

export const LINK_OPENED_FROM: 'phone' | 'web' = 'phone';

/** Shows a bank's link page over the app, until its "Back to Cashflow" button or the user closes it. */
export async function openLinkPage(getUrl: () => Promise<string>): Promise<void> {
  // An ephemeral session shares no cookies with Safari, so iOS does not ask the user first.
  await openAuthSessionAsync(await getUrl(), BANK_RETURN_URL, { preferEphemeralSession: true });
}
