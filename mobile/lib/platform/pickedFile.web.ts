import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPickedFile({ uri, file }: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The browser did not hand over the file. Choose it again.');
  return new Uint8Array(await file.arrayBuffer());
}
