import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Reads a picked file, and removes the picker's copy of it from the cache. */
export async function readPickedFile({ uri }: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  const copy = new File(uri);
  try {
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
