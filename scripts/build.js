// Installs, and builds what is stale: node scripts/build.js [product] [web] [server] [sqlite]
import { buildProduct, buildServer, buildWeb } from './builds.js';
import { buildSqlite, install } from './install.js';
import { main } from './steps.js';

const targets = { product: buildProduct, web: buildWeb, server: buildServer, sqlite: buildSqlite };

await main(async () => {
  await install();
  await Promise.all(process.argv.slice(2).map((name) => targets[name]()));
});
