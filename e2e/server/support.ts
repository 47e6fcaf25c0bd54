import type { Environment } from '@cashflow/server/platform/settings';
import { createPostgresDatabase, postgresUrl } from '@cashflow/server/testing/databases';
import { serveProgram, type ServingProgram } from '@cashflow/server/testing/program';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Empty storage for a test file: a data folder, or a PostgreSQL database when the run has a server. */
export async function installationForFile() {
  const folder = mkdtempSync(join(tmpdir(), 'cashflow-program-'));
  const postgres = postgresUrl ? await createPostgresDatabase() : undefined;
  const env = { CASHFLOW_DATA_DIR: join(folder, 'data'), DATABASE_URL: postgres?.url };
  const started: ServingProgram[] = [];

  afterAll(async () => {
    await Promise.all(started.map((program) => program.stop('SIGKILL')));
    await postgres?.drop();
    rmSync(folder, { recursive: true, force: true });
  });

  async function serve(more: Environment = {}) {
    const program = await serveProgram({ ...env, ...more });
    started.push(program);
    return program;
  }
  return { folder, env, serve };
}
