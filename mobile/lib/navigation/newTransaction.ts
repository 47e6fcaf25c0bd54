import type { Transaction } from '@cashflow/core/model/rows';
import { router } from 'expo-router';

/** What the screen that opens the form hands over, since none of it fits in an address. */
export interface NewTransactionRequest {
  /** The expense that the new transaction refunds. */
  refundOf?: Transaction;
  onAdded?: (id: string, ledgerId: string) => void;
}

let waiting: NewTransactionRequest = {};

export function openNewTransaction(
  request: NewTransactionRequest,
  how: 'navigate' | 'replace' = 'navigate',
): void {
  waiting = request;
  router[how]('/transaction/new');
}

export const waitingRequest = (): NewTransactionRequest => waiting;

/** A request is for one form only. */
export function clearRequest(): void {
  waiting = {};
}
