import notifee from '@notifee/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { SHARED_FOLDER } from './shareFile';

const PICKERS_FOLDER = 'DocumentPicker';

async function removeFromCache(name: string): Promise<void> {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** Removes what tells of the user outside the database: exports, picked statements, logos and notifications. */
export async function clearLeftovers(): Promise<void> {
  // None of these may stop a sign-out.
  await Promise.allSettled([
    removeFromCache(SHARED_FOLDER),
    removeFromCache(PICKERS_FOLDER),
    Image.clearDiskCache(),
    notifee.cancelDisplayedNotifications(),
  ]);
}
