/** Longer than the gap between the taps of someone who knows where they are going. */
const REST_MS = 1_000;

const waiting = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function runWaiting(): void {
  const tasks = [...waiting];
  waiting.clear();
  for (const task of tasks) task();
}

/** A touch calls this, so that work which can wait never holds up its answer. */
export function postponeRest(): void {
  clearTimeout(timer);
  if (waiting.size > 0) timer = setTimeout(runWaiting, REST_MS);
}

/** Runs a task once the user has paused. The result cancels it. */
export function atRest(task: () => void): () => void {
  waiting.add(task);
  postponeRest();
  return () => void waiting.delete(task);
}
