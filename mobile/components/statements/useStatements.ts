import type {
  PastImport,
  StatementPreview,
  StatementProgress,
  StatementResult,
} from '@cashflow/core/statements/replies';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDevice } from '@/hooks/useDevice';
import { useServerQuery } from '@/hooks/useServerQuery';
import { hideError } from '@/lib/feedback/toast';
import {
  importStatement,
  previewStatement,
  STATEMENT_TIMEOUT_MS,
  type ImportChoices,
  type StatementFile,
} from '@/lib/statements/upload';

const importsPath = (ledgerId: string): string => `/ledgers/${ledgerId}/statements`;

export function usePastImports(ledgerId: string): PastImport[] {
  return useServerQuery<{ imports: PastImport[] }>(importsPath(ledgerId)).data?.imports ?? [];
}

export function useStatementPreview(
  ledgerId: string,
  file: StatementFile,
  choices: ImportChoices,
): UseQueryResult<StatementPreview> {
  const { api } = useDevice();
  return useQuery({
    queryKey: ['statement', ledgerId, file.key, choices],
    queryFn: () => previewStatement(api, ledgerId, file, choices),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Brings the device and the list of past imports up to date, without waiting for a long sync. */
function useRefresh(ledgerId: string): () => void {
  const device = useDevice();
  const queries = useQueryClient();
  return () => {
    void device.sync();
    void queries.invalidateQueries({ queryKey: ['server', importsPath(ledgerId)] });
  };
}

export function useStatementImport(
  ledgerId: string,
  file: StatementFile,
): [UseMutationResult<StatementResult, Error, ImportChoices>, StatementProgress | null] {
  const device = useDevice();
  const [progress, setProgress] = useState<StatementProgress | null>(null);
  const [importId] = useState(randomUUID);
  const mutation = useMutation({
    networkMode: 'always',
    onMutate: hideError,
    mutationFn(choices: ImportChoices) {
      setProgress(null);
      return importStatement(device.api, ledgerId, file, { ...choices, importId }, setProgress);
    },
    onSettled: useRefresh(ledgerId),
  });
  return [mutation, progress];
}

export function useUndoImport(ledgerId: string): UseMutationResult<{ removed: number }, Error, string> {
  const { api } = useDevice();
  return useMutation({
    networkMode: 'always',
    mutationFn: (importId: string) =>
      api.post<{ removed: number }>(`${importsPath(ledgerId)}/${importId}/undo`, undefined, {
        timeoutMs: STATEMENT_TIMEOUT_MS,
      }),
    onSettled: useRefresh(ledgerId),
  });
}
