// How a list of names sits in one cell of an exported CSV file, and how cells are read back.

const inQuotes = (text: string): string => `"${text.replaceAll('"', '""')}"`;

/** Takes off the apostrophe that keeps a spreadsheet from running a cell. */
export function unescapeFormula(cell: string): string {
  return cell[0] === "'" && /^'[=+\-@\t\r＝＋－＠]/.test(cell) ? cell.slice(1) : cell;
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
