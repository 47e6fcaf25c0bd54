export type TaskLine = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in the order they arrive. */
export function createTaskLine(): TaskLine {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
