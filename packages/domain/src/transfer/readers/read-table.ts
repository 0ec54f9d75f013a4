import Papa from 'papaparse';
import { yieldIfDue } from '../../scheduling';
import { FileRefusedError } from '../file-refusal';

const CHUNK_SIZE = 64 * 1024;
const SAMPLE_ROW_COUNT = 60;

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, and counting empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  /** The rows that are not empty, with trimmed cells. */
  rows: TableRow[];
}

async function decodeText(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE) {
    const end = start + CHUNK_SIZE;
    text += decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    await yieldIfDue();
  }
  return text;
}

export function isHeaderLike(cells: string[]): boolean {
  const texts = cells.filter((cell) => cell.trim() !== '');
  return texts.length > 1 && texts.every((text) => !/^\s*-?\d/.test(text));
}

// Papa's own guess counts fields, so decimal commas and title rows mislead it.
function detectDelimiter(sample: string): string {
  const lines = sample
    .replace(/"[^"]*"/g, (quoted) => quoted.replace(/["\r\n\t;|,]/g, ''))
    .split(/[\r\n]+/, SAMPLE_ROW_COUNT)
    .filter((line) => line.trim() !== '');
  const getHeaderWidth = (delimiter: string): number =>
    Math.max(
      0,
      ...lines
        .map((line) => line.split(delimiter))
        .filter(isHeaderLike)
        .map(({ length }) => length),
    );
  const isDelimiter = (delimiter: string): boolean => {
    const lineCount = lines.filter((line) => line.includes(delimiter)).length;
    return (
      lineCount === lines.length ||
      (lineCount >= lines.length / 3 && getHeaderWidth(delimiter) >= getHeaderWidth(','))
    );
  };
  return ['\t', ';', '|'].find(isDelimiter) ?? ',';
}

/** Parses delimited UTF-8 text in time slices. Throws a `FileRefusedError` for anything else. */
export async function readTable(bytes: Uint8Array): Promise<Table> {
  const text = await decodeText(bytes).catch(() => null);
  if (text === null || text.includes('\0')) throw new FileRefusedError('notText');

  const delimiter = detectDelimiter(text.slice(0, CHUNK_SIZE));
  const rows: TableRow[] = [];
  let rowCount = 0;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      // Splitting at LF and trimming also reads CRLF, and files that mix the two.
      newline: /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n',
      chunkSize: CHUNK_SIZE,
      chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        // An error beyond `data` is in a partial row, which the next chunk parses again.
        const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
        if (errorIndex !== undefined)
          return reject(new FileRefusedError('unbalancedQuote', rowCount + errorIndex + 1));
        for (const untrimmedCells of data) {
          rowCount += 1;
          const cells = untrimmedCells.map((cell) => cell.trim());
          if (cells.some(Boolean)) rows.push({ rowNumber: rowCount, cells });
        }
        yieldIfDue()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve({ delimiter, rows }),
    });
  });
}
