/** Outside text as one storable line of at most `maxLength` UTF-16 units. */
export function cleanText(text: string, maxLength: number): string {
  return text
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/\p{Cs}/gu, '')
    .trimEnd();
}
