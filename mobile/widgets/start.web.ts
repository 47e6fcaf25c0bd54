// A browser has no widgets, and this file keeps their code out of its bundle.
export {};
