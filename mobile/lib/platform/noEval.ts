import { config } from 'zod';

// Zod compiles its parsers with `eval`, which the web app's content security policy forbids.
config({ jitless: true });
