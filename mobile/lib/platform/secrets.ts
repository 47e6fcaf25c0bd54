import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// Readable while the phone is locked, for the background sync, and never copied into a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => getItemAsync(key, OPTIONS);
export const saveSecret = (key: string, value: string): Promise<void> => setItemAsync(key, value, OPTIONS);
export const removeSecret = (key: string): Promise<void> => deleteItemAsync(key, OPTIONS);
