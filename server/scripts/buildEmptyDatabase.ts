// Setting up a database takes the embedded PostgreSQL 700 MB of memory, so the program ships one that is ready.
import { PGlite } from '@electric-sql/pglite';
import { createWriteStream, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress } from 'node:zlib';
import { create } from 'tar';
import { EMPTY_CLUSTER } from '../src/platform/db/emptyCluster';

const folder = mkdtempSync(join(tmpdir(), 'cashflow-empty-'));
try {
  await (await PGlite.create(folder)).close();
  mkdirSync(dirname(EMPTY_CLUSTER), { recursive: true });
  // The window spans the cluster's three databases, which are nearly the same.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 24 };
  await pipeline(
    create({ cwd: folder, portable: true }, ['.']),
    createBrotliCompress({ params }),
    createWriteStream(EMPTY_CLUSTER),
  );
} finally {
  rmSync(folder, { recursive: true });
}
