// How text sits in a cell of an exported CSV file, and how it is read back.

/** A spreadsheet runs a cell that starts like a formula; a leading apostrophe keeps it text. */
export function escapeFormula(text: string): string {
  return /^'*[=+\-@\t\r＝＋－＠]/.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return /^'+[=+\-@\t\r＝＋－＠]/.test(cell) ? cell.slice(1) : cell;
}

export function joinNames(names: readonly string[]): string {
  return names.map((name) => (/[,;|"#]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name)).join(', ');
}

/** Also reads the lists of other apps: `a; b`, `a|b` and `#a #b`. */
export function splitNames(cell: string): string[] {
  return [...cell.matchAll(/"((?:[^"]|"")*)"|[^,;|#\s][^,;|#]*/g)]
    .map(([bare, inQuotes]) => (inQuotes?.replaceAll('""', '"') ?? bare).trim())
    .filter(Boolean);
}
