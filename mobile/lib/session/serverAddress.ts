import * as z from 'zod';

const ON_LOCAL_NETWORK =
  /^(localhost|[^/:]+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))[.\d]+)(:|\/|$)/i;

/** A server's address as people type or paste it, reduced to its origin. */
export const serverAddressField: z.ZodType<string, string> = z
  .string()
  .trim()
  .transform((text) =>
    text.includes('://') ? text : `${ON_LOCAL_NETWORK.test(text) ? 'http' : 'https'}://${text}`,
  )
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as money.example.com' }))
  .transform((address) => new URL(address).origin);
