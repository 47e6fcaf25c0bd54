import { change } from '@cashflow/core/sync/operations';
import { useDevice } from '@/hooks/useDevice';

interface TagWrites {
  rename: (name: string) => Promise<void>;
  /** With a replacement, that tag takes this one's place on every transaction. */
  remove: (replacedById: string | null) => Promise<void>;
}

export function useTagWrites(ledgerId: string, id: string): TagWrites {
  const device = useDevice();
  return {
    rename: (name) => device.write([change('tag', ledgerId, { id, name })]),
    remove: (replacedById) =>
      device.write([change('tag', ledgerId, { id, replacedById, deletedAt: new Date().toISOString() })]),
  };
}
