import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Row } from '@/components/ui/Row';
import { useLedgerImport } from './useLedgerImport';

export function ImportLedgersRow(): ReactNode {
  const { busy, start } = useLedgerImport();
  return (
    <Row
      icon="tray-arrow-up"
      title="Import ledgers"
      subtitle="From a Cashflow export, with their budgets"
      disabled={busy}
      trailing={busy ? <ActivityIndicator size={20} aria-label="Importing" /> : null}
      onPress={start}
    />
  );
}
