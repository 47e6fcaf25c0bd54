// Runs the libraries that read a whole file in one go, so that they hold up no other request. See offThread.ts.
// It is plain JavaScript because Node starts a worker from a file, in the source as in the bundle.
import { parentPort, workerData } from 'node:worker_threads';

async function workbook({ bytes, text, maxRows, maxColumns, maxLetters }) {
  const { read, SSF } = await import('@e965/xlsx');
  const options = {
    dense: true,
    raw: true,
    cellNF: true,
    cellText: false,
    cellFormula: false,
    cellHTML: false,
    sheetRows: maxRows,
  };
  const book = read(bytes ? Buffer.from(bytes) : text, { ...options, type: bytes ? 'buffer' : 'string' });
  const date1904 = book.Workbook?.WBProps?.date1904;

  function textOf(cell) {
    if (!cell) return '';
    if (cell.t === 'e') return '#ERROR';
    if (cell.t !== 'n') return String(cell.v ?? '');
    if (SSF.is_date(cell.z ?? ''))
      return SSF.format(cell.v < 1 ? 'hh:mm' : 'yyyy-mm-dd', cell.v, { date1904 });
    // A fourth decimal keeps the number 1.234 from reading as a thousand.
    return String(Number(cell.v.toFixed(7))).replace(/\.\d{3}$/, '$&0');
  }
  // Cells can share one long text, so a small file can unfold into any amount. An empty cell costs memory too.
  let letters = 0;
  function countedTextOf(cell) {
    const text = textOf(cell);
    if ((letters += text.length + 4) > maxLetters)
      throw Object.assign(new Error('Too much text'), { code: 'TOO_LARGE' });
    return text;
  }
  return book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
    name,
    rows: (book.Sheets[name]?.['!data'] ?? []).flatMap((cells, index) =>
      cells ? { number: index + 1, cells: Array.from(cells.slice(0, maxColumns), countedTextOf) } : [],
    ),
  }));
}

async function mt940({ text }) {
  const { read } = (await import('mt940-js')).default;
  const plain = text
    .replace(/\r\n?|(?<=\{4:)/g, '\n')
    .replace(/^[ \t]+(?=:\d\d[A-Z]?:)/gm, '')
    // The library would take an interim report's totals for more of the last description.
    .replace(/^:90[CD]:.*\n?/gm, '')
    // The library reads a reversed credit (RC) as a credit, and a reversed debit as a debit.
    .replace(
      /^(:61:\d{6})(?:(\d{4})| {4})?(R?[CD])/gm,
      (_, start, booked = '', mark) => start + booked + ({ RC: 'D', RD: 'C' }[mark] ?? mark),
    )
    // It needs the comma that some banks leave off a whole amount.
    .replace(/^:61:\d+[CD][A-Z]?\d+(?=[A-Z])/gm, '$&,')
    // It drops a name that follows the reference.
    .replace(
      /^(:61:\d+[CD]\d+,\d*N\d{3}[^/\n]{16})(\p{L}[^/\n]{0,40})\n:86:/gmu,
      (_, line, name) => `${line}\n:86:${name.trim()}\n:86:`,
    )
    // It keeps only the first description of a payment, and joins short lines with no space between them.
    .replace(/^:86:.*(\n:86:.*)+/gm, (lines) => lines.replaceAll('\n:86:', ' '))
    .replace(/^((?::86:|[^:\n]).{0,50})\n(?![-:?~<>^/])/gm, (whole, line) =>
      /[?~<>^]\d\d|\/[A-Z]{4}\//.test(line) ? whole : `${line} \n`,
    );
  const pages = await read(Buffer.from(plain), { getTransactionId: () => '' });
  // It also makes a letter of each byte.
  for (const line of pages.flatMap(({ transactions }) => transactions)) {
    for (const field of ['description', 'customerReference'])
      line[field] = Buffer.from(line[field], 'latin1').toString();
  }
  return { pages, lineCount: plain.match(/^:61:/gm)?.length ?? 0 };
}

parentPort.postMessage(await { workbook, mt940 }[workerData.format](workerData));
