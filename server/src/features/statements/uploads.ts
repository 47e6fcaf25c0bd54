import { MAX_STATEMENT_BYTES, STATEMENT_TOO_LARGE } from '@cashflow/core/statements/choices';
import { requireLedger } from '../../platform/access/ledgerAccess';
import { notFound } from '../../platform/errors';
import { idParams } from '../../platform/http/schemas';
import { gateUploads, type UploadGate } from '../../platform/http/uploads';
import type { Services } from '../../platform/services';

export function uploadGate(services: Services): UploadGate {
  return gateUploads({
    maxBytes: MAX_STATEMENT_BYTES,
    tooLargeMessage: STATEMENT_TOO_LARGE,
    perMinute: 600,
    async check({ userId, params }) {
      const ledgerId = idParams.safeParse(params).data?.id;
      if (!ledgerId) throw notFound('ledger');
      await requireLedger(services, services.db, { ledgerId, userId, need: 'write' });
    },
  });
}
