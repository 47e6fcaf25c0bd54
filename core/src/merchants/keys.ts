import { foldText } from '../text/fold';

const MAX_KEY_LENGTH = 60;

/** The key of a merchant that is known only by its name, typed or from a bank. No catalogue id has a tilde. */
export function writtenKeyOf(name: string): string {
  const words =
    foldText(name)
      .replaceAll("'", '')
      .match(/[\p{L}\d]+/gu) ?? [];
  // A name made only of signs or emoji still needs a key of its own.
  const letters = words.filter((word) => word !== 'and').join('') || name.trim();
  return `~${letters.slice(0, MAX_KEY_LENGTH).replace(/[\ud800-\udbff]$/, '')}`;
}

export function catalogueIdOf(merchantKey: string): string | null {
  return /^[a-z0-9-]{1,64}$/.test(merchantKey) ? merchantKey : null;
}
