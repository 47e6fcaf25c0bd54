/** The position of the first key that is not before `wanted`. Keys that begin with it follow from there. */
export function firstFrom(sorted: readonly string[], wanted: string, low = 0, high = sorted.length): number {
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

/** The keys that give these letters when some vowels are left out. Each step narrows `sorted` by one letter. */
export function keysWithVowelsAdded(sorted: readonly string[], letters: string): string[] {
  const keys: string[] = [];
  function follow(start: string, used: number, low: number, high: number): void {
    const from = firstFrom(sorted, start, low, high);
    if (!sorted[from]?.startsWith(start)) return;
    const to = firstFrom(sorted, `${start}\uffff`, from, high);
    if (used === letters.length && sorted[from] === start) keys.push(start);
    if (used < letters.length) follow(start + letters[used], used + 1, from, to);
    for (const vowel of 'aeiou') if (vowel !== letters[used]) follow(start + vowel, used, from, to);
  }
  follow(letters.charAt(0), 1, 0, sorted.length);
  return keys;
}
