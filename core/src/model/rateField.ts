import * as z from 'zod';

/** What one unit of a currency buys in another, as plain decimal text, so that it is exact. */
export const rateField = z
  .string()
  .regex(/^(?=.*[1-9])\d{1,30}(\.\d{1,30})?$/, 'Must be a rate greater than 0, such as "1.17"');
