import type { Ledger } from '@cashflow/core/model/rows';
import { MAX_STATEMENT_MEGABYTES } from '@cashflow/core/statements/choices';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { ReadOnlyNotice } from '@/components/ledgers/ReadOnlyNotice';
import { OffersRow } from '@/components/offers/OffersPrompt';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useCurrentLedger, useReadOnlyReason } from '@/hooks/useLedgers';
import { showError } from '@/lib/feedback/toast';
import { pickStatement, type StatementFile } from '@/lib/statements/upload';
import { FileImport } from './FileImport';
import { PastImports } from './PastImports';

export function ImportScreen(): ReactNode {
  const ledger = useCurrentLedger();
  const readOnly = useReadOnlyReason(ledger) !== null;
  const [file, setFile] = useState<StatementFile | null>(null);
  const [imported, setImported] = useState<{ file: StatementFile; ledgerId: string }>();
  const choose = (): void => void pickStatement().then((picked) => picked && setFile(picked), showError);
  // A preview follows a change of ledger, but a file that is in one ledger must not be offered to the next.
  if (imported?.file === file && imported.ledgerId !== ledger.id) setFile(null);

  if (file && !readOnly) {
    const key = `${ledger.id} ${file.key}`;
    return (
      <FileImport
        key={key}
        ledger={ledger}
        file={file}
        onChoose={choose}
        onImported={() => setImported({ file, ledgerId: ledger.id })}
        onClose={() => setFile(null)}
      />
    );
  }
  return (
    <Screen title="Import" accessory={<LedgerPill />}>
      {readOnly ? (
        <>
          <ReadOnlyNotice />
          <Empty
            icon="lock-outline"
            title="Nothing can be imported here"
            message="Switch to a ledger that you can edit."
          />
        </>
      ) : (
        <Start ledger={ledger} onChoose={choose} />
      )}
    </Screen>
  );
}

function Start({ ledger, onChoose }: { ledger: Ledger; onChoose: () => void }): ReactNode {
  const mode = ledger.importMode === 'auto' ? 'Accepted automatically' : 'Sent to the review tray';
  return (
    <>
      <Card>
        <Empty
          icon="file-upload-outline"
          title="Bring in your history"
          message={`Your bank’s statement (CSV, Excel, OFX, QIF, CAMT, MT940), or an export from YNAB, Actual, Cashew, Monarch or Mint. Up to ${MAX_STATEMENT_MEGABYTES} MB.`}
          action={{ label: 'Choose a file', onPress: onChoose }}
        />
      </Card>
      <Group>
        <Row
          icon="tune-variant"
          title="Import settings"
          subtitle={`${mode}, with ${ledger.showMerchantLogos ? 'merchant logos' : 'category icons'}`}
          onPress={() => router.push('/bank')}
        />
        <Row
          icon="wallet-outline"
          title="Accounts"
          subtitle="Their names and kinds"
          onPress={() => router.push('/accounts')}
        />
        <OffersRow />
      </Group>
      <PastImports ledgerId={ledger.id} />
    </>
  );
}
