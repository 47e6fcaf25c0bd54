import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile } from './pickedFile';

export interface PickedFile {
  /** Differs for each pick. */
  key: string;
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Null when the user cancels. Any type is offered, as phones do not know banks' formats. */
export async function pickFile(maxBytes: number, tooLargeMessage: string): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  if ((asset.size ?? 0) > maxBytes) throw new Error(tooLargeMessage);
  return { key: asset.uri, name: asset.name, bytes: await readPickedFile(asset) };
}
