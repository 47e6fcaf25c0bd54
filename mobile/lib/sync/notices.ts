import type { WritableKind } from '@cashflow/core/model/writable';
import type { Change } from '@cashflow/core/sync/operations';
import type { KeyedRow } from '@/lib/db/keyedRows';
import type { AnyRow } from './edits';

/** Work that was saved here, and that something done on another device took away. */
export interface LostWork {
  type: 'deleted' | 'moved' | 'categoryDeleted';
  id: string;
  ledgerId: string;
  kind: WritableKind;
  rows: AnyRow[];
  /** Undoes the loss. For `moved`, it holds the edits that the moved rows lack, by their old ids. */
  wayBack: Change[];
}

/** Something that a sync did, which the user is told until they dismiss it. */
export type Notice =
  | { type: 'putBack'; id: 'putBack'; transactions: number; others: number }
  | { type: 'damaged'; id: 'damaged'; count: number }
  | LostWork;

export const isLostWork = (notice: Notice): notice is LostWork => 'wayBack' in notice;

/** Notices are kept outside every ledger, so that they outlast a fresh pull of one. A null body removes one. */
export const noticeNote = (id: string, body: Notice | null): KeyedRow => ({
  kind: 'notice',
  id,
  ledgerId: '',
  body,
});
