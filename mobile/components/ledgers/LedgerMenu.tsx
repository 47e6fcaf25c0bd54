import type { Ledger } from '@cashflow/core/model/rows';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/lib/session/store';
import { useLedgerActions } from './useLedgerActions';

interface Props {
  /** Null closes the menu. */
  ledger: Ledger | null;
  isDefault: boolean;
  onClose: () => void;
}

export function LedgerMenu({ ledger, isDefault, onClose }: Props): ReactNode {
  const device = useDevice();
  const { makeDefault, setArchived } = useLedgerActions();
  const editable = useSession(({ expired }) => !expired);
  const archived = !!ledger?.archivedAt;
  const run = (action: (chosen: Ledger) => void) => (): void => {
    onClose();
    if (ledger) action(ledger);
  };
  const switchAnd = (go: () => void): (() => void) =>
    run(({ id }) => {
      device.chooseLedger(id);
      go();
    });

  return (
    <Sheet open={ledger !== null} onClose={onClose} title={ledger?.name ?? ''}>
      <Group>
        <Row icon="home-outline" title="Open" onPress={switchAnd(() => router.dismissTo('/'))} />
        <Row icon="history" title="History" onPress={switchAnd(() => router.push('/ledger/history'))} />
        <Row
          icon="file-chart-outline"
          title="Report"
          onPress={switchAnd(() => router.push('/ledger/report'))}
        />
        <Row
          icon="tune-variant"
          title="Ledger settings"
          onPress={switchAnd(() => router.push('/ledger/settings'))}
        />
        {editable && !isDefault && !archived && (
          <Row icon="star-outline" title="Make this my default" trailing={null} onPress={run(makeDefault)} />
        )}
        {editable && ledger?.role === 'owner' && (
          <Row
            icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
            title={archived ? 'Bring back' : 'Archive'}
            trailing={null}
            onPress={run((chosen) => setArchived(chosen, !archived))}
          />
        )}
      </Group>
    </Sheet>
  );
}
