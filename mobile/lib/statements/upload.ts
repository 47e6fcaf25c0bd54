import type { ErrorReply } from '@cashflow/core/api/replies';
import type { Account } from '@cashflow/core/model/rows';
import {
  MAX_STATEMENT_BYTES,
  STATEMENT_TOO_LARGE,
  type StatementChoices,
} from '@cashflow/core/statements/choices';
import type { StatementPreview, StatementProgress, StatementResult } from '@cashflow/core/statements/replies';
import { createParser } from 'eventsource-parser';
import { ApiError, type Api } from '@/lib/api/client';
import { pickFile, type PickedFile } from '@/lib/platform/pickFile';

export type StatementFile = PickedFile;

/** What the user has said of single rows, by their numbers in the file. */
export type RowAnswers = Partial<Record<number, 'keep' | 'join'>>;

/** All that the user has chosen for a file. */
export interface ImportChoices extends StatementChoices {
  accountName?: string;
  accountKind?: Account['kind'];
  answers?: RowAnswers;
}

export const STATEMENT_TIMEOUT_MS = 300_000;

export const pickStatement = (): Promise<StatementFile | null> =>
  pickFile(MAX_STATEMENT_BYTES, STATEMENT_TOO_LARGE);

function queryOf(
  { name }: StatementFile,
  { answers = {}, ...choices }: ImportChoices,
  more?: Record<string, string>,
): string {
  const rowsWith = (answer: RowAnswers[number]): string =>
    Object.entries(answers)
      .flatMap(([row, given]) => (given === answer ? row : []))
      .join();
  return Object.entries({
    ...choices,
    fileName: name,
    keep: rowsWith('keep'),
    join: rowsWith('join'),
    ...more,
  })
    .flatMap(([key, value]) => (value ? `${key}=${encodeURIComponent(value)}` : []))
    .join('&');
}

export function previewStatement(
  api: Api,
  ledgerId: string,
  file: StatementFile,
  choices: ImportChoices,
): Promise<StatementPreview> {
  const path = `/ledgers/${ledgerId}/statements/preview?${queryOf(file, choices)}`;
  return api.post(path, undefined, { bytes: file.bytes, timeoutMs: STATEMENT_TIMEOUT_MS });
}

/** Sent again under the same `importId`, it gets the first reply. */
export function importStatement(
  api: Api,
  ledgerId: string,
  file: StatementFile,
  { importId, ...choices }: ImportChoices & { importId: string },
  onProgress: (progress: StatementProgress) => void,
): Promise<StatementResult> {
  async function follow(response: Response): Promise<StatementResult> {
    let outcome: StatementResult | ErrorReply | undefined;
    const parser = createParser({
      onEvent({ event, data }) {
        if (event === 'progress') onProgress(JSON.parse(data));
        else outcome = JSON.parse(data);
      },
    });
    const [reader, decoder] = [response.body?.getReader(), new TextDecoder()];
    for (let chunk = await reader?.read(); chunk && !chunk.done; chunk = await reader?.read()) {
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
    if (!outcome) throw new Error('The reply ended early.');
    if ('error' in outcome) throw new ApiError(response.status, outcome.error.code, outcome.error.message);
    return outcome;
  }
  const query = queryOf(file, choices, { importId, progress: 'true' });
  return api.upload(
    `/ledgers/${ledgerId}/statements?${query}`,
    { bytes: file.bytes, timeoutMs: STATEMENT_TIMEOUT_MS },
    follow,
  );
}
