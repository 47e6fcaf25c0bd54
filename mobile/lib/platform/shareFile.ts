import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export const SHARED_FOLDER = 'shared';

/** Opens the share sheet. The file stays in the cache until the next one, as the other app may read it late. */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
