import * as z from 'zod';
import { isExposed, isLocalHost, NEEDS_HTTPS } from '@/lib/api/localHosts';

const hostOf = (typed: string): string => /^(\[[^\]]*\]|[^:/]*)/.exec(typed)?.[0] ?? '';

/** A server's address as people type or paste it, reduced to its origin. */
export const serverAddressField: z.ZodType<string, string> = z
  .string()
  .trim()
  .transform((text) =>
    text.includes('://') ? text : `${isLocalHost(hostOf(text)) ? 'http' : 'https'}://${text}`,
  )
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as money.example.com' }))
  .transform((address) => new URL(address).origin)
  .refine((origin) => !isExposed(origin), NEEDS_HTTPS);
