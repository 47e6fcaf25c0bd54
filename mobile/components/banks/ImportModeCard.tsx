import type { Ledger } from '@cashflow/core/model/rows';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useReadOnlyReason } from '@/hooks/useLedgers';
import { useLedgerWrites } from '@/hooks/useLedgerWrites';
import { showError } from '@/lib/feedback/toast';

const MODES = [
  { mode: 'auto', icon: 'check-all', title: 'Auto-accept', subtitle: 'Imports count as soon as they post' },
  {
    mode: 'review',
    icon: 'inbox-arrow-down',
    title: 'Review first',
    subtitle: 'Imports wait for your approval',
  },
] as const;

export function ImportModeCard({ ledger }: { ledger: Ledger }): ReactNode {
  const { update } = useLedgerWrites(ledger.id);
  const editable = !useReadOnlyReason(ledger) && ledger.role === 'owner';
  const choose = (importMode: Ledger['importMode']): void => void update({ importMode }).catch(showError);
  return (
    <Group>
      {MODES.filter(({ mode }) => editable || mode === ledger.importMode).map(({ mode, ...row }) => (
        <Row
          key={mode}
          {...row}
          selected={mode === ledger.importMode}
          onPress={editable ? () => choose(mode) : undefined}
        />
      ))}
    </Group>
  );
}
