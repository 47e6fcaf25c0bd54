import type { WritableFields } from '@cashflow/core/model/writable';
import { change } from '@cashflow/core/sync/operations';
import { useDevice } from './useDevice';
import { useUser } from './useLedgers';

export function useUpdateUser(): (fields: Partial<WritableFields['user']>) => Promise<void> {
  const device = useDevice();
  const { id } = useUser();
  return (fields) => device.write([change('user', null, { id, ...fields })]);
}
