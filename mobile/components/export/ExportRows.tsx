import type { ExportFormat } from '@cashflow/core/export/formats';
import { countOf } from '@cashflow/core/text/plural';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { showError, showToast } from '@/lib/feedback/toast';
import { ImportLedgersRow } from './ImportLedgersRow';
import { useExport } from './useExport';

const CHOICES = [
  { format: 'csv', icon: 'file-table-outline', title: 'Export CSV', shape: 'as a zip of spreadsheets' },
  { format: 'json', icon: 'code-json', title: 'Export JSON', shape: 'in one file' },
] as const;

/** Exports one ledger, or without `ledgerId` all of them, which can also be imported from here. */
export function ExportRows({ ledgerId }: { ledgerId?: string }): ReactNode {
  const { mutate, isPending, variables: current } = useExport(ledgerId);
  const start = (format: ExportFormat): void =>
    mutate(format, {
      onSuccess: (unsynced) => {
        if (unsynced > 0) showToast(`Exported without ${countOf(unsynced, 'unsynced change')}`);
      },
      onError: (error) => showError(error, () => start(format)),
    });

  return (
    <Group>
      {CHOICES.map(({ format, shape, ...row }) => (
        <Row
          key={format}
          {...row}
          subtitle={`${ledgerId ? 'This ledger' : 'All your ledgers'}, ${shape}`}
          disabled={isPending}
          onPress={() => start(format)}
          trailing={
            isPending && current === format ? (
              <ActivityIndicator size={20} aria-label="Exporting" />
            ) : (
              <Icon name="tray-arrow-down" size={20} tone="muted" />
            )
          }
        />
      ))}
      {!ledgerId && <ImportLedgersRow />}
    </Group>
  );
}
