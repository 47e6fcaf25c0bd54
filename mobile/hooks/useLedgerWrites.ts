import { handOnDefault } from '@cashflow/core/ledgers/puttingAway';
import type { WritableFields } from '@cashflow/core/model/writable';
import { change } from '@cashflow/core/sync/operations';
import { useDevice } from './useDevice';

interface LedgerWrites {
  update: (fields: Partial<WritableFields['ledger']>) => Promise<void>;
  remove: () => Promise<void>;
}

export function useLedgerWrites(id: string): LedgerWrites {
  const device = useDevice();
  return {
    update: (fields) => device.write([change('ledger', id, { id, ...fields })]),
    remove() {
      const { ledgers, user } = device.store.getState();
      return device.write([
        change('ledger', id, { id, deletedAt: new Date().toISOString() }),
        ...handOnDefault(id, ledgers, user),
      ]);
    },
  };
}
