const KEPT_AT_EACH_END = 12;

/** Banks' file names run long and have no spaces to wrap at. They differ at their ends. */
export function shortFileName(name: string): string {
  const letters = [...name];
  if (letters.length <= 2 * KEPT_AT_EACH_END + 1) return name;
  return [...letters.slice(0, KEPT_AT_EACH_END), '…', ...letters.slice(-KEPT_AT_EACH_END)].join('');
}
