import type { BankConnection } from '../model/rows';

/** `POST /connections/:id/sync`. A bank's failure is reported here, not as an HTTP error. */
export interface BankSyncReply extends Pick<BankConnection, 'status' | 'statusMessage'> {
  added: number;
}
