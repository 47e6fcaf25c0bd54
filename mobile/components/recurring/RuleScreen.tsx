import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason, useRecords } from '@/hooks/useLedgers';
import { goBack } from '@/lib/navigation/goBack';
import { RuleForm } from './RuleForm';

export function RuleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ledger = useCurrentLedger();
  const readOnly = useReadOnlyReason(ledger);
  const rule = useRecords(ledger.id, 'rule').find((held) => held.id === id);

  if (!readOnly && (rule || id === 'new'))
    return <RuleForm key={`${ledger.id} ${id}`} ledger={ledger} rule={rule} />;
  return (
    <Screen title="Recurring">
      <Empty
        icon="autorenew-off"
        title={readOnly ? 'This ledger is read-only' : 'Recurring transaction not found'}
        message={readOnly ? undefined : `It was deleted, or it is not in ${ledger.name}.`}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
