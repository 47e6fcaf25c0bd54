/** Printable ASCII with single spaces, which most bank text is, and which needs no cleaning. */
export const PLAIN_TEXT = /^[!-~]+( [!-~]+)*$/;

/** Outside text as one storable line of at most `maxLength` UTF-16 units. */
export function cleanText(text: string, maxLength: number): string {
  if (text.length <= maxLength && PLAIN_TEXT.test(text)) return text;
  return text
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/\p{Cs}/gu, '')
    .trimEnd();
}
