// The kill test at full length, on the embedded database and then on PostgreSQL. KILLS sets the number.
import { install } from './install.js';
import { main, run } from './steps.js';

const KILLS = process.env.KILLS ?? '100';
const command = 'vitest run e2e/server/kills';

await main(async () => {
  await install();
  await run(command, { env: { KILLS, TEST_DATABASE_URL: '' }, live: true });
  await run(`node scripts/withPostgres.js ${command}`, { env: { KILLS }, live: true });
});
