import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// Node's own decoder reads Windows text as Latin-1 and so loses €, ’ and œ. This one follows the standard.
Object.assign(globalThis, { TextDecoder });

/** UTF-8, UTF-16 with a byte order mark, or Western Windows text. */
export const decodeText = (bytes: Buffer): string => ensureString(bytes);
