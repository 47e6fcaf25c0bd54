// Installs, and builds what is stale: node scripts/build.js [product] [web] [sqlite]
import { buildProduct, buildWeb } from './builds.js';
import { buildSqlite, install } from './install.js';
import { main } from './steps.js';

const targets = { product: buildProduct, web: buildWeb, sqlite: buildSqlite };

await main(async () => {
  await install();
  await Promise.all(process.argv.slice(2).map((name) => targets[name]()));
});
