import { change } from '@cashflow/core/sync/operations';
import { randomUUID } from 'expo-crypto';
import { useDevice } from '@/hooks/useDevice';
import { ruleChanges, type RuleValues } from '@/lib/recurring/ruleDraft';

interface RuleWrites {
  /** `before` is what the form opened with. A new rule has none. */
  save: (values: RuleValues, before?: RuleValues) => Promise<void>;
  remove: () => Promise<void>;
}

export function useRuleWrites(ledgerId: string, id: string): RuleWrites {
  const device = useDevice();
  return {
    async save(values, before) {
      const changes = ruleChanges(values, { ...device.scope(ledgerId), id, newId: randomUUID, before });
      if (changes.length > 0) await device.write(changes);
    },
    remove: () => device.write([change('rule', ledgerId, { id, deletedAt: new Date().toISOString() })]),
  };
}
