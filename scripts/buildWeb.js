import { buildWeb } from './builds.js';
import { main } from './steps.js';

await main(buildWeb);
