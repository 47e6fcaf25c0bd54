import { buildLogos, buildProgram } from './builds.js';

/** Any server that a test starts reads the merchant catalogue, and some tests run the program itself. */
export default async function setUp() {
  await Promise.all([buildLogos(), buildProgram()]);
}
