import { readStatement } from '../reader/readStatement';
import type { ReadOptions } from '../reader/types';

export const lines = (...rows: string[]) => rows.join('\n');

export function read(file: string | Buffer, options: Partial<ReadOptions> = {}) {
  return readStatement(Buffer.from(file), { currency: 'EUR', timeZone: 'UTC', ...options });
}

/** Date, signed amount and text of each row. Fails when the file raises a question. */
export async function transactionsOf(file: string | Buffer, options?: Partial<ReadOptions>) {
  const { rows, questions } = await read(file, options);
  if (questions.length > 0) throw new Error(questions[0]?.message);
  return rows.map(({ date, amountMinor, text }) => [date, amountMinor, text]);
}

export function ofxFile(transactions: string, { currency = 'EUR', account = '00441234' } = {}) {
  return lines(
    'OFXHEADER:100',
    'DATA:OFXSGML',
    '',
    `<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>${currency}`,
    `<BANKACCTFROM><BANKID>1<ACCTID>${account}<ACCTTYPE>CHECKING</BANKACCTFROM>`,
    `<BANKTRANLIST>${transactions}</BANKTRANLIST>`,
    '</STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>',
  );
}
