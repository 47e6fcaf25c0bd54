import type { BankConnection } from '@cashflow/core/model/rows';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface Props {
  connection: BankConnection;
  open: boolean;
  onClose: () => void;
  onDisconnect: (removeTransactions: boolean) => void;
}

export function DisconnectSheet({ connection, open, onClose, onDisconnect }: Props): ReactNode {
  const [remove, setRemove] = useState(false);
  const close = (): void => {
    onClose();
    setRemove(false);
  };
  const disconnect = (): void => {
    onDisconnect(remove);
    close();
  };
  return (
    <Sheet
      open={open}
      onClose={close}
      title={`Disconnect ${connection.institutionName}?`}
      footer={
        <Button destructive label={remove ? 'Disconnect and remove' : 'Disconnect'} onPress={disconnect} />
      }
    >
      <Text tone="muted">Syncing stops, and its balances leave your net worth.</Text>
      <Group>
        <Row
          title="Keep its transactions"
          subtitle="Only pending ones are removed"
          selected={!remove}
          onPress={() => setRemove(false)}
        />
        <Row
          title="Remove its transactions"
          subtitle="With their notes and tags. This cannot be undone."
          selected={remove}
          onPress={() => setRemove(true)}
        />
      </Group>
    </Sheet>
  );
}
