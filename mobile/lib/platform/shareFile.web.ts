import type { OutgoingFile } from './shareFile';

const KEEP_URL_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}
