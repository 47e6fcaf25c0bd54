import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { tooLarge, unreadable } from './types';

const MAX_SECONDS = 60;
const MAX_HEAP_MEGABYTES = 768;

type Job =
  | { format: 'mt940'; text: string }
  | {
      format: 'workbook';
      bytes?: Buffer;
      text?: string;
      maxRows: number;
      maxColumns: number;
      maxLetters: number;
    };

let lastJob: Promise<unknown> = Promise.resolve();

async function run<T>(job: Job, damaged: string): Promise<T> {
  const worker = new Worker(new URL('./statementWorker.js', import.meta.url), {
    workerData: job,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(MAX_SECONDS * 1000) });
    return result;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code?.includes('MODULE_NOT_FOUND')) throw error;
    if (!['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY', 'TOO_LARGE'].includes(code ?? ''))
      throw unreadable(damaged);
    throw tooLarge('This file is too large to read. Split it by year, or save it as CSV.');
  } finally {
    void worker.terminate();
  }
}

/** Reads a file on a thread of its own, one file at a time, within limits on time and memory. */
export function offThread<T>(job: Job, damaged: string): Promise<T> {
  const result = lastJob.then(() => run<T>(job, damaged));
  lastJob = result.then(
    () => {},
    () => {},
  );
  return result;
}
