/** The position of the first key that is not before `wanted`. Keys that begin with it follow from there. */
function firstFrom(sorted: readonly string[], wanted: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const someKeyBegins = (sorted: readonly string[], beginning: string): boolean =>
  sorted[firstFrom(sorted, beginning)]?.startsWith(beginning) ?? false;

export function keysBeginning(sorted: readonly string[], beginning: string): string[] {
  return sorted.slice(firstFrom(sorted, beginning), firstFrom(sorted, `${beginning}\uffff`));
}

export const hasKey = (sorted: readonly string[], key: string): boolean =>
  sorted[firstFrom(sorted, key)] === key;
