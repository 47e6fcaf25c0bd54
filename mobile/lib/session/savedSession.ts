import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SessionReply } from '@cashflow/core/api/replies';
import { builtInServerUrl } from '@/lib/platform/network';
import { readSecret, removeSecret, saveSecret } from '@/lib/platform/secrets';

const TOKEN_KEY = 'cashflow.token';
const DETAILS_KEY = 'session';
const SERVER_KEY = 'server';

export interface SavedSession extends SessionReply {
  serverUrl: string;
}

/** Needs both halves: iOS keeps the token when the app is removed, and a backup keeps only the details. */
export async function loadSession(): Promise<SavedSession | null> {
  const [token, details] = await Promise.all([readSecret(TOKEN_KEY), AsyncStorage.getItem(DETAILS_KEY)]);
  return token && details ? { ...(JSON.parse(details) as Omit<SavedSession, 'token'>), token } : null;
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
