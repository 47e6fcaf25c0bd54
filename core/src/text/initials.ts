const MINOR_WORDS = new Set(['the', 'and', 'of', 'ltd', 'inc', 'llc', 'gmbh', 'mr', 'mrs', 'ms', 'dr']);

/** The first letters of a name's first two words that matter: "The Corner Deli Ltd" gives "CD". */
export function initialsOf(name: string): string {
  const words = name.replace(/['’]/g, '').match(/[\p{L}\d]+/gu) ?? [name.trim()];
  const telling = words.filter((word) => !MINOR_WORDS.has(word.toLowerCase()));
  return (telling.length > 0 ? telling : words)
    .slice(0, 2)
    .map(([letter = '']) => letter.toUpperCase())
    .join('');
}
