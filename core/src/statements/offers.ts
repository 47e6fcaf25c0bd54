import * as z from 'zod';
import { dateField, idField } from '../model/fields';

/** The most offers in one reply or one answer. The rest follow once these are answered. */
export const MAX_OFFERS = 2_000;

const offerRow = z.object({
  id: idField,
  date: dateField,
  amountMinor: z.int().describe('Positive is money in'),
  text: z.string().max(500),
  categoryId: idField.nullable(),
  isTransfer: z.boolean(),
});

/** A likely correction to stored transactions, which changes nothing until the user accepts it. */
export const offerSchema = z.object({
  kind: z.enum(['transfer', 'refund', 'double']),
  rows: z
    .tuple([offerRow], offerRow)
    .refine((rows) => rows.length <= 2, 'An offer has one or two rows')
    .describe("A transfer's sides, a refund, or a bank's row and then the typed one"),
  categoryId: idField.nullable().describe('Where a refund goes'),
  isUnsure: z.boolean(),
  incomeMinor: z.int().describe('What accepting it adds to the income total'),
  expenseMinor: z.int().describe('And to the expense total'),
});

export type Offer = z.infer<typeof offerSchema>;

export const offerAnswerSchema = z.object({
  answer: z.enum(['accept', 'decline', 'undo']),
  offers: z.array(offerSchema).max(MAX_OFFERS),
});

export type OfferAnswer = z.infer<typeof offerAnswerSchema>;

export function effectOf(offers: readonly Offer[]): Pick<Offer, 'incomeMinor' | 'expenseMinor'> {
  const sum = (field: 'incomeMinor' | 'expenseMinor'): number =>
    offers.reduce((total, offer) => total + offer[field], 0);
  return { incomeMinor: sum('incomeMinor'), expenseMinor: sum('expenseMinor') };
}
