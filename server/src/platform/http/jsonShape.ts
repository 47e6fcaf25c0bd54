import { ApiError, badInput } from '../errors';

export interface ShapeLimits {
  depth: number;
  /** Lists and objects. */
  containers: number;
  values: number;
}

export const REQUEST_SHAPE: ShapeLimits = { depth: 16, containers: 100_000, values: 500_000 };

function endOfString(json: string, start: number): number {
  for (let end = json.indexOf('"', start + 1); end >= 0; end = json.indexOf('"', end + 1)) {
    let backslashes = 0;
    while (json[end - backslashes - 1] === '\\') backslashes++;
    if (backslashes % 2 === 0) return end;
  }
  return json.length;
}

/** A few megabytes of brackets would take gigabytes once parsed, so they are counted first. */
export function refuseHugeShape(json: string, limits: ShapeLimits): void {
  const found = { depth: 0, containers: 0, values: 0 };
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') at = endOfString(json, at);
    else if (character === ']' || character === '}') found.depth--;
    else if (character === ',') {
      if (++found.values > limits.values) throw tooLarge(`more than ${count(limits.values)} values`);
    } else if (character === '[' || character === '{') {
      if (++found.depth > limits.depth)
        throw badInput(`That JSON has more than ${limits.depth} levels of nesting.`);
      if (++found.containers > limits.containers)
        throw tooLarge(`more than ${count(limits.containers)} lists and objects`);
    }
  }
}

const count = (limit: number): string => limit.toLocaleString('en');
const tooLarge = (excess: string): ApiError => new ApiError(413, 'too_large', `That JSON has ${excess}.`);
