import { buildProduct } from './builds.js';
import { install } from './install.js';
import { main } from './steps.js';

await main(async () => {
  await install();
  await buildProduct();
  // In this process, so that the server gets the terminal's signals itself.
  process.argv.splice(2, 0, 'serve');
  await import('../dist/server/cashflow.js');
});
