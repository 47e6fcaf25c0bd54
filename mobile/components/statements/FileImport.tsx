import { monthOf } from '@cashflow/core/calendar/dates';
import type { Ledger } from '@cashflow/core/model/rows';
import type { StatementProgress } from '@cashflow/core/statements/replies';
import { countOf } from '@cashflow/core/text/plural';
import { useState, type ReactNode } from 'react';
import { LedgerPill } from '@/components/ledgers/LedgerPill';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { ApiError } from '@/lib/api/client';
import { messageOf, showError } from '@/lib/feedback/toast';
import { instantLabel } from '@/lib/locale/dates';
import { shortFileName } from '@/lib/statements/fileName';
import type { ImportChoices, StatementFile } from '@/lib/statements/upload';
import { CategoryMatches } from './CategoryMatches';
import { EncodingChoice } from './EncodingChoice';
import { ImportResult } from './ImportResult';
import { PreviewAccounts } from './PreviewAccounts';
import { PreviewFigures } from './PreviewFigures';
import { PreviewMatches } from './PreviewMatches';
import { Questions } from './Questions';
import { ReadingChoices } from './ReadingChoices';
import { ReadingProof } from './ReadingProof';
import { UndoButton } from './UndoButton';
import { useStatementImport, useStatementPreview } from './useStatements';

interface Props {
  ledger: Ledger;
  file: StatementFile;
  onChoose: () => void;
  onImported: () => void;
  onClose: () => void;
}

/** One file's way from preview to result. */
export function FileImport({ ledger, file, onChoose, onImported, onClose }: Props): ReactNode {
  const [choices, setChoices] = useState<ImportChoices>({});
  const { data: preview, error, isFetching, refetch } = useStatementPreview(ledger.id, file, choices);
  const [importing, progress] = useStatementImport(ledger.id, file);
  const today = useToday(ledger);
  const adjust = (more: ImportChoices): void => setChoices({ ...choices, ...more });
  // Another reading or account has other duplicates, so what was said of single rows no longer holds.
  const choose = (more: ImportChoices): void => adjust({ ...more, answers: undefined });

  if (importing.data)
    return (
      <ImportResult
        ledger={ledger}
        fileName={file.name}
        result={importing.data}
        range={preview?.range ?? monthOf(today)}
        onClose={onClose}
      />
    );
  if (importing.isPending) return <Importing fileName={file.name} progress={progress} />;

  const start = (): void =>
    importing.mutate(choices, { onSuccess: onImported, onError: (error) => showError(error) });
  const fresh = preview ? preview.added + preview.joined : 0;
  const isRead = preview?.questions.length === 0;
  const oddRows = preview?.reading.oddRows;
  const recover =
    error instanceof ApiError && error.status === 400
      ? Object.keys(choices).length > 0 && { label: 'Start over', onPress: () => setChoices({}) }
      : { label: 'Try again', onPress: () => void refetch() };

  return (
    <Screen
      title="Import"
      accessory={<LedgerPill />}
      leading={{ icon: 'close', label: 'Cancel import', onPress: onClose }}
      footer={
        isRead && (
          <Button
            label={fresh > 0 ? `Import ${countOf(fresh, 'transaction')}` : 'Nothing new to import'}
            disabled={fresh === 0}
            // Until the preview has caught up with a choice, its count may be wrong.
            busy={isFetching}
            onPress={start}
          />
        )
      }
    >
      {isRead && (
        <PreviewAccounts
          ledger={ledger}
          accounts={preview.accounts}
          onChange={({ name, kind }) => choose({ accountName: name, accountKind: kind })}
        />
      )}
      <Group>
        <Row
          icon="file-document-outline"
          title={shortFileName(file.name)}
          value={<Button compact kind="text" label="Change" aria-label="Change file" onPress={onChoose} />}
        />
      </Group>
      {error && (
        <Banner
          tone="error"
          title="This file was not imported"
          message={messageOf(error)}
          action={recover || undefined}
        />
      )}
      {!preview && !error && <Loading label="Reading the file" />}
      {preview && <Questions questions={preview.questions} currency={ledger.currency} onAnswer={choose} />}
      {isRead && (
        <>
          <PreviewFigures ledger={ledger} preview={preview}>
            <ReadingProof reading={preview.reading} currency={ledger.currency} />
            {oddRows && (
              <Banner
                tone="warning"
                title="Check these rows"
                message={oddRows.message}
                action={{ label: 'Leave out', onPress: () => choose({ oddRows: oddRows.leaveOut }) }}
              />
            )}
            {preview.earlierImport && (
              <Group>
                <Row
                  icon="history"
                  title="This file was imported"
                  subtitle={instantLabel(preview.earlierImport.createdAt)}
                  value={
                    <UndoButton
                      ledgerId={ledger.id}
                      past={preview.earlierImport}
                      label="Undo"
                      onUndone={onClose}
                    />
                  }
                />
              </Group>
            )}
            <PreviewMatches
              ledger={ledger}
              preview={preview}
              answers={choices.answers ?? {}}
              onAnswer={(row, answer) => adjust({ answers: { ...choices.answers, [row]: answer } })}
            />
            <CategoryMatches
              ledgerId={ledger.id}
              reading={preview.reading}
              corrections={choices.categories}
              onChange={adjust}
            />
          </PreviewFigures>
          <ReadingChoices preview={preview} onChange={choose} />
        </>
      )}
      {preview && (
        <EncodingChoice encoding={preview.reading.encoding} isChosen={!!choices.encoding} onChange={choose} />
      )}
    </Screen>
  );
}

function Importing({
  fileName,
  progress,
}: {
  fileName: string;
  progress: StatementProgress | null;
}): ReactNode {
  return (
    <Screen title="Import">
      <Card>
        <Text variant="heading">Importing {shortFileName(fileName)}</Text>
        <ProgressBar label="Import progress" fraction={progress ? progress.written / progress.total : 0} />
        <Text variant="caption" tone="muted">
          {progress
            ? `${progress.written.toLocaleString()} of ${countOf(progress.total, 'transaction')}`
            : 'Reading the file…'}
        </Text>
      </Card>
      <Text variant="caption" tone="muted" align="center">
        Nothing shows until all of it is in.
      </Text>
    </Screen>
  );
}
