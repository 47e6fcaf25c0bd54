// A phone also runs index.ts for background work, which starts the session only when it needs one.
export {};
