/** A browser's storage is slow for each write and not for each byte, so larger pages halve a large commit. */
export const PAGE_BYTES = 32_768;
