const MAX_SIZE_BYTES = 2 * 1024 * 1024;
/** Bounds the time for which parsing blocks the screen. */
const MAX_LINE_COUNT = 20_000;

export const SOURCE_MESSAGES = {
  tooLarge: 'That’s over 2 MB. Export only your current holdings, without the trading history.',
  tooManyLines:
    'That’s over 20,000 lines. Export only your current holdings, without the trading history.',
  workbook: 'That’s a workbook. Save the sheet as CSV, or copy its rows and paste them here.',
  pdf: 'That’s a PDF. Export your holdings from your broker as CSV, or paste the rows here.',
  empty: 'That file is empty. Export your holdings again, or paste the rows here.',
  notText: 'That file isn’t plain text. Save it as “CSV UTF-8”, or paste the rows here.',
  noTable: 'We found no holdings. Each row needs a ticker, quantity and price, like BHP.AX 10 45.',
};

/** The first bytes of a ZIP archive (.xlsx, .ods, .numbers) or an .xls file, decoded as UTF-8. */
const WORKBOOK_SIGNATURES = ['PK\u0003\u0004', '\ufffd\ufffd\u0011'];

/** Returns the message that refuses a file before it is read, or null. */
export function findFileProblem(file: { name: string; sizeBytes: number }): string | null {
  if (/\.(xls[xmb]?|ods|numbers)$/i.test(file.name)) return SOURCE_MESSAGES.workbook;
  if (/\.pdf$/i.test(file.name)) return SOURCE_MESSAGES.pdf;
  return file.sizeBytes > MAX_SIZE_BYTES ? SOURCE_MESSAGES.tooLarge : null;
}

/** Returns the message that refuses pasted text or a file's content, or null. */
export function findTextProblem(text: string): string | null {
  if (text.length > MAX_SIZE_BYTES) return SOURCE_MESSAGES.tooLarge;
  if (text.trim() === '') return SOURCE_MESSAGES.empty;
  if (text.startsWith('%PDF')) return SOURCE_MESSAGES.pdf;
  if (WORKBOOK_SIGNATURES.some((prefix) => text.startsWith(prefix))) {
    return SOURCE_MESSAGES.workbook;
  }
  if (text.includes('\u0000')) return SOURCE_MESSAGES.notText;
  const lineBreakCount = text.split(/\r\n?|\n/, MAX_LINE_COUNT + 2).length - 1;
  return lineBreakCount > MAX_LINE_COUNT ? SOURCE_MESSAGES.tooManyLines : null;
}

/** Decodes a file as UTF-8. An invalid byte becomes U+FFFD. */
export function decodeFile(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}
