import { clusterIn } from '@cashflow/server/platform/db/embedded';
import type { TestUser } from '@cashflow/server/testing/client';
import { postgresUrl } from '@cashflow/server/testing/databases';
import { runProgram } from '@cashflow/server/testing/program';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { installationForFile } from './support';

const { folder, env, serve } = await installationForFile();
const faultFile = join(folder, 'fault');
const onFaultyDisk = {
  FAULT_FILE: faultFile,
  NODE_OPTIONS: `--require ${JSON.stringify(fileURLToPath(new URL('faultyDisk.cjs', import.meta.url)))}`,
};

/** Renamed into place, so that the program never reads half of it. */
function setFault(fault: { call?: string; code?: string; folder?: string; after?: string }) {
  writeFileSync(`${faultFile}.new`, JSON.stringify(fault));
  renameSync(`${faultFile}.new`, faultFile);
}

const oneLine = (words: string) => ({
  code: 1,
  output: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)),
});

// One installation's life, in order, since each start takes a second or two.
describe.skipIf(postgresUrl)('the program on its embedded database', { timeout: 240_000 }, () => {
  let user: TestUser;
  let ledgerId: string;
  const save = (note: string) =>
    user.send('PUT', `/transactions/${randomUUID()}`, {
      ...{ ledgerId, note },
      ...{ amountMinor: 424_242, type: 'expense', date: '2025-03-01' },
    });
  const notes = async () => (await user.rows(ledgerId, 'transaction')).map(({ note }) => note);

  test('refuses a write while the disk is full, and carries on once there is room', async () => {
    setFault({});
    const program = await serve(onFaultyDisk);
    user = await program.signIn('ada@example.com');
    ({ id: ledgerId } = await user.createLedger());

    // The tables cannot grow. The log has room, since its files are made at their full size.
    setFault({ call: 'writeSync', code: 'ENOSPC', folder: 'base' });
    expect(await save('no room')).toMatchObject({ status: 507, body: { error: { code: 'storage_failed' } } });
    setFault({});
    expect((await save('kept')).status).toBe(200);
    expect(await runProgram(['serve'], env)).toEqual(oneLine('Another Cashflow process'));

    // This also shows that a commit waits for fsync, which PGlite by itself never calls.
    setFault({ call: 'fsyncSync', code: 'EIO', folder: 'pg_wal', after: 'not synced' });
    expect((await save('not synced')).status).toBe(507);
    const { code, output } = await program.ended;
    expect({ code, output }).toEqual({ code: 1, output: expect.stringContaining('cannot be written') });
    for (const secret of [user.token, '424242', 'no room', 'not synced'])
      expect(output).not.toContain(secret);
  });

  test("keeps the database from the machine's other users, whoever made the data folder", () => {
    expect(statSync(clusterIn(env.CASHFLOW_DATA_DIR)).mode & 0o077).toBe(0);
  });

  test('recovers what it acknowledged, grants Pro, and moves to another folder by backup', async () => {
    const file = join(folder, 'all.backup');
    const elsewhere = { CASHFLOW_DATA_DIR: join(folder, 'elsewhere') };
    expect(await runProgram(['grant-pro', 'Ada@example.com', '--days', '30'], env)).toMatchObject({
      code: 0,
    });
    expect((await runProgram(['backup', file], env)).output).toContain('1 account, 1 ledger');
    expect(await runProgram(['restore', file], elsewhere)).toMatchObject({ code: 0 });

    const program = await serve(elsewhere);
    user = program.resume(user);
    expect(await notes()).toContain('kept');
    expect(await notes()).not.toContain('no room');
    expect((await user.get('/ledgers')).user.isPro).toBe(true);

    const live = join(folder, 'live.backup');
    expect((await runProgram(['backup', live], elsewhere)).output).toContain('1 account, 1 ledger');
    expect(gunzipSync(readFileSync(live)).toString()).toContain('"note":"kept"');
    await expect
      .poll(() => readdirSync(join(elsewhere.CASHFLOW_DATA_DIR, 'backups')), { timeout: 60_000 })
      .toEqual([expect.stringMatching(/^daily-.*\.backup$/)]);
    expect(await runProgram(['serve'], { ...env, PORT: new URL(program.url).port })).toEqual(
      oneLine('is in use'),
    );
    expect(await program.stop()).toMatchObject({ code: 0 });
  });

  test('says in one line that an account is unknown or a restore failed, and prints no records', async () => {
    expect(await runProgram(['grant-pro', 'adda@example.com', '--revoke'], env)).toEqual(
      oneLine('has no account'),
    );

    const clashing = join(folder, 'clashing.backup');
    const lines = gunzipSync(readFileSync(join(folder, 'all.backup'))).toString();
    writeFileSync(clashing, gzipSync(lines.replace(/^transactions\t.*\n/m, '$&$&')));
    const failed = await runProgram(['restore', clashing, '--replace'], env);
    expect(failed).toEqual(oneLine('The database failed'));
    expect(failed.output).not.toContain('424242');
  });

  test('leaves data from a newer version untouched', async () => {
    const versionFile = join(env.CASHFLOW_DATA_DIR, 'schema-version');
    writeFileSync(versionFile, String(Number(readFileSync(versionFile, 'utf8')) + 1));
    const modified = () =>
      readdirSync(env.CASHFLOW_DATA_DIR, { recursive: true, encoding: 'utf8' }).map(
        (name) => `${name} ${statSync(join(env.CASHFLOW_DATA_DIR, name)).mtimeMs}`,
      );
    const before = modified();
    expect(await runProgram(['serve'], env)).toEqual(oneLine('newer version'));
    expect(modified()).toEqual(before);
  });
});
