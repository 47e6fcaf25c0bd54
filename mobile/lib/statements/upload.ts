import type { ErrorReply } from '@cashflow/core/api/replies';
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

export const STATEMENT_TIMEOUT_MS = 300_000;

export const pickStatement = (): Promise<StatementFile | null> =>
  pickFile(MAX_STATEMENT_BYTES, STATEMENT_TOO_LARGE);

function queryOf(values: Record<string, string | undefined>): string {
  return Object.entries(values)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
}

export function previewStatement(
  api: Api,
  ledgerId: string,
  { bytes }: StatementFile,
  choices: StatementChoices,
): Promise<StatementPreview> {
  const path = `/ledgers/${ledgerId}/statements/preview?${queryOf(choices)}`;
  return api.post(path, undefined, { bytes, timeoutMs: STATEMENT_TIMEOUT_MS });
}

export function importStatement(
  api: Api,
  ledgerId: string,
  { name, bytes }: StatementFile,
  choices: StatementChoices,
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
  const query = queryOf({ ...choices, fileName: name, progress: 'true' });
  return api.upload(
    `/ledgers/${ledgerId}/statements?${query}`,
    { bytes, timeoutMs: STATEMENT_TIMEOUT_MS },
    follow,
  );
}
