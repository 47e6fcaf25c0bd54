// Any server that a test starts reads the merchant catalogue.
export { buildLogos as default } from './builds.js';
