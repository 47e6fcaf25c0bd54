import { buildProduct } from './builds.js';
import { install } from './install.js';
import { main } from './steps.js';

/** npm passes a signal on only to its shell, and some shells then end and leave the server running. */
function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => {
    if (process.ppid !== parent) process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}

await main(async () => {
  if (process.env.npm_lifecycle_event === 'start') stopWithParent();
  await install();
  await buildProduct();
  // In this process, so that the server gets the terminal's signals itself.
  process.argv.splice(2, 0, 'serve');
  await import('../dist/server/cashflow.js');
});
