import { transaction } from '@cashflow/core/model/kinds/transaction';
import { boolean, date, doublePrecision, json, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/db/columns';

/**
 * What the server remembers of an imported transaction, whatever the user makes of it. They are columns of
 * the transaction, since a table of their own would slow a large import by a third.
 */
export const importColumns = (() => ({
  /** Null for a transaction that was not imported here, or whose import was undone. */
  bankDate: date(),
  /** Signed, and in whole units, so that it reads the same after a change of currency. Never summed. */
  bankAmount: doublePrecision(),
  bankAccountId: uuid(),
  transferHint: boolean(),
  /** The link whose feed last listed it. */
  linkId: uuid(),
  /** The file import that added it. */
  batchId: uuid(),
  /** The bank's code for the kind of payment, or the card network's for the kind of shop. */
  bankCode: text(),
  /** It came from another money app, whose dates and wording are not the bank's. */
  fromApp: boolean(),
  /** It is a transfer by its own wording or account, and so stays one without its other side. */
  isTransferAlone: boolean(),
  /** On a bank's row: a typed row that the user said is another payment. */
  partedFrom: uuid(),
  /** On a joined row: the fields that it took from the bank's row, and gives back when they part. */
  joinedFields: json().$type<string[]>(),
  /** The user turned down the correction that was offered for it. */
  offerDeclined: boolean(),
  /** When the bank took it back. */
  withdrawnAt: instant(),
  /** It is deleted for that reason alone, and so returns if the bank lists it again. */
  deletedByBank: boolean(),
})) satisfies () => unknown;

/** Those that stay on the server. Devices get the ones that core describes, to put them back after a restore. */
export const IMPORT_COLUMNS = Object.fromEntries(
  Object.keys(importColumns()).flatMap((name) => (name in transaction ? [] : [[name, true]])),
) as Record<keyof ReturnType<typeof importColumns>, true>;
