// Any server that a test starts reads the merchant catalogue, and some tests run the program itself.
export { buildServer as default } from './builds.js';
