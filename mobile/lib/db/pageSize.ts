/** Of a new database. A stored one keeps the size that it has. */
export const PAGE_BYTES = 16_384;
