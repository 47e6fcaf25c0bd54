import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SessionReply } from '@cashflow/core/api/replies';
import type { User } from '@cashflow/core/model/rows';
import { logError } from '@/lib/feedback/errorLog';
import { builtInServerUrl } from '@/lib/platform/network';
import { readSecret, removeSecret, saveSecret } from '@/lib/platform/secrets';

const TOKEN_KEY = 'cashflow.token';
const DETAILS_KEY = 'session';
const SERVER_KEY = 'server';

export interface SavedSession extends SessionReply {
  serverUrl: string;
  /** The account in a lost database whose copy the device holds, until the user says what to do with it. */
  former?: User;
}

/** Needs both halves: iOS keeps the token when the app is removed, and a backup keeps only the details. */
export async function loadSession(): Promise<SavedSession | null> {
  const [token, details] = await Promise.all([readSecret(TOKEN_KEY), AsyncStorage.getItem(DETAILS_KEY)]);
  if (!token || !details) return null;
  try {
    return { ...(JSON.parse(details) as Omit<SavedSession, 'token'>), token };
  } catch (error) {
    // Signing in again finds the copy and the queue as they were.
    logError('Read the saved session', error);
    return null;
  }
}

export async function saveSession({ token, ...details }: SavedSession): Promise<void> {
  await saveSecret(TOKEN_KEY, token);
  await AsyncStorage.setItem(DETAILS_KEY, JSON.stringify(details));
}

export async function forgetSession(): Promise<void> {
  await removeSecret(TOKEN_KEY);
  await AsyncStorage.removeItem(DETAILS_KEY);
}

export async function loadServerUrl(): Promise<string | null> {
  return (await AsyncStorage.getItem(SERVER_KEY)) ?? builtInServerUrl();
}

export function saveServerUrl(url: string): Promise<void> {
  return AsyncStorage.setItem(SERVER_KEY, url);
}
