// How text sits in a cell of an exported CSV file, and how it is read back.

const inQuotes = (text: string): string => `"${text.replaceAll('"', '""')}"`;

/**
 * A spreadsheet runs a cell that starts like a formula, so such text gets an apostrophe. Semicolons and tabs
 * are quoted too, since some spreadsheets split at them. A CSV library would double the time of a large export.
 */
export function textCell(text: string): string {
  const safe = /^'*[=+\-@\t\r＝＋－＠]/.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(safe) ? inQuotes(safe) : safe;
}

export function unescapeFormula(cell: string): string {
  return /^'+[=+\-@\t\r＝＋－＠]/.test(cell) ? cell.slice(1) : cell;
}

export function joinNames(names: readonly string[]): string {
  return names.map((name) => (/[,;|"#]/.test(name) ? inQuotes(name) : name)).join(', ');
}

/** Also reads the lists of other apps: `a; b`, `a|b` and `#a #b`. */
export function splitNames(cell: string): string[] {
  return [...cell.matchAll(/"((?:[^"]|"")*)"|[^,;|#\s][^,;|#]*/g)]
    .map(([bare, quoted]) => (quoted?.replaceAll('""', '"') ?? bare).trim())
    .filter(Boolean);
}
