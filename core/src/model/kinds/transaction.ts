import * as z from 'zod';
import { EARLIEST_DATE } from '../../calendar/dates';
import { PURPOSE_IDS } from '../../purposes/purposes';
import { deletedAt, describeMovableKind, optional } from '../description';
import {
  amountField,
  currencyField,
  dateField,
  directionField,
  idField,
  logoPathField,
  merchantKeyField,
  noteField,
  partsField,
  tagIdsField,
  textField,
} from '../fields';
import { rateField } from '../rateField';

const otherTransaction = {
  ...optional(idField),
  refersTo: 'transaction',
  move: 'leave',
  exported: false,
} as const;

const ofDeletion = { onlyWhileDeleted: true, move: 'leave', exported: false } as const;

export const transaction = describeMovableKind({
  amountMinor: { schema: amountField, money: 'entered', move: 'carry', blank: { value: 1 } },
  type: { schema: directionField, move: 'carry', blank: { value: 'expense' } },
  date: { schema: dateField, move: 'carry', blank: { value: EARLIEST_DATE } },
  categoryId: { ...optional(idField), refersTo: 'category', move: 'carry' },
  /** What a split gives to other categories. The rest stays under `categoryId`. */
  parts: {
    schema: partsField,
    default: [],
    items: { categoryId: { refersTo: 'category' }, amountMinor: { money: 'entered' } },
    move: 'carry',
  },
  note: { schema: noteField, default: '', move: 'carry' },
  tagIds: { schema: tagIdsField, default: [], refersTo: 'tag', mergesByItem: true, move: 'carry' },
  accountId: { ...optional(idField), refersTo: 'account', move: 'leave' },
  source: { schema: z.enum(['manual', 'import', 'recurring']), default: 'manual', move: 'carry' },
  bankState: { schema: z.enum(['posted', 'pending']), default: 'posted', move: 'leave' },
  reviewState: {
    schema: z.enum(['accepted', 'needs_review', 'dismissed']),
    default: 'accepted',
    move: 'carry',
  },
  isTransfer: { schema: z.boolean(), default: false, move: 'carry' },
  /** On one side of a transfer between ledgers: the other ledger. Its members alone can read more than this id. */
  otherLedgerId: { ...optional(idField), refersTo: 'outside', move: 'leave' },
  /** The side there, which is kept in step with this one for as long as each names the other. */
  otherSideId: { ...optional(idField), refersTo: 'outside', move: 'leave' },
  /** The user said that it is no transfer between ledgers, so that is not offered again. */
  linkDeclined: { schema: z.boolean(), default: false, move: 'leave', exported: false },
  /** What was paid in another currency. Only `amountMinor`, in the ledger's, counts. */
  foreignAmountMinor: { ...optional(amountField), money: 'foreign', move: 'carry' },
  foreignCurrency: { ...optional(currencyField), move: 'carry' },
  /** What one unit of that currency cost in the ledger's. The latest is the rate that the ledger remembers. */
  exchangeRate: { ...optional(rateField), move: 'carry' },
  bankText: { ...optional(textField(500)), move: 'carry' },
  merchantKey: { ...optional(merchantKeyField), move: 'carry' },
  merchantName: { ...optional(textField(80)), move: 'carry' },
  merchantLogoUrl: { ...optional(logoPathField), move: 'carry' },
  /** What recognition took it to be for, which lets a device suggest categories offline. */
  purpose: { ...optional(z.enum(PURPOSE_IDS)), move: 'carry', exported: false },
  externalId: { ...optional(z.string()), writer: 'server', refersTo: 'outside', move: 'leave' },
  /** Null for a row that was not imported here. With `bankAmount`, it recognises the line in a later import. */
  bankDate: { ...optional(dateField), writer: 'server', move: 'leave', exported: false },
  /** Signed, and in whole units, so that it reads the same after a change of currency. Never summed. */
  bankAmount: { ...optional(z.number()), writer: 'server', move: 'leave', exported: false },
  /** The other side of a transfer, where an import found it. */
  pairedWith: { ...otherTransaction, writer: 'server' },
  /** On a typed or scheduled row: the bank's row of the same payment, which is deleted while they are joined. */
  joinedWith: otherTransaction,
  /** On a bank's row: the typed or scheduled row that it joins when it is accepted. */
  mayJoin: otherTransaction,
  /** The evidence for `mayJoin` is weak, so the user is asked. */
  joinIsUnsure: { schema: z.boolean(), default: false, writer: 'server', move: 'leave', exported: false },
  recurringId: { ...optional(idField), writer: 'server', refersTo: 'rule', move: 'leave' },
  createdBy: { ...optional(idField), writer: 'server', refersTo: 'user', move: 'leave' },
  /** On a row that was deleted by a move: its copy in the other ledger. */
  movedToId: { ...optional(idField), ...ofDeletion, refersTo: 'outside' },
  /** Who moved it out. Null where the row was itself a copy, and its move was undone. */
  movedBy: { ...optional(idField), ...ofDeletion, writer: 'server', refersTo: 'user' },
  /** The row's latest stamp that its deleter had seen. Whoever made a later edit is told. */
  deletedAsOf: { ...optional(z.int().min(0)), ...ofDeletion },
  deletedAt,
});
