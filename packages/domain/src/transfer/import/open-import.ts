import { FileRefusedError, MAX_CSV_BYTES } from '../file-refusal';
import { LOOP_HABIT_LIST_HEADINGS } from '../formats/loop';
import type { Section, TableFormat } from '../formats/table-format';
import { readTable } from '../readers/read-table';
import {
  forEachZipFile,
  hasSignature,
  isZip,
  listZipEntries,
  type NamedFile,
} from '../zip-archive';
import { detectFormat, findSection, findUnknownSection } from './detect-format';

const EXCEL_97_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const DAILY_SUMMARY_HEADINGS = ['date', 'energy (kcal)', 'completed'];

export interface SourceTable extends Section {
  fileName: string;
  delimiter: string;
  /** Undefined if the user must pick the columns. */
  format?: TableFormat;
}

export interface ImportSource {
  tables: SourceTable[];
  /** Loop's `Habits.csv`, which describes the habits of its checkmark table. */
  habitList?: Section;
  /** The CSV files of a ZIP that are of no known format, unreadable or too large. */
  unreadFileNames: string[];
}

async function openCsv({ name, bytes }: NamedFile): Promise<ImportSource> {
  if (hasSignature(bytes, EXCEL_97_SIGNATURE)) throw new FileRefusedError('workbook');
  if (bytes.length > MAX_CSV_BYTES) throw new FileRefusedError('tooLarge');
  const table = await readTable(bytes);
  if (findSection(table, LOOP_HABIT_LIST_HEADINGS)) throw new FileRefusedError('loopHabitList');
  if (findSection(table, DAILY_SUMMARY_HEADINGS)) throw new FileRefusedError('dailySummary');

  const section = detectFormat(table) ?? findUnknownSection(table);
  if (section.columns.length < 2 || section.rows.length === 0)
    throw new FileRefusedError('noTable');
  return {
    tables: [{ ...section, fileName: name, delimiter: table.delimiter }],
    unreadFileNames: [],
  };
}

async function addZipFile(source: ImportSource, { name, bytes }: NamedFile): Promise<void> {
  try {
    const table = await readTable(bytes);
    const section = detectFormat(table);
    const habitList = findSection(table, LOOP_HABIT_LIST_HEADINGS);
    if (section) source.tables.push({ ...section, fileName: name, delimiter: table.delimiter });
    else if (habitList) source.habitList = habitList;
    else source.unreadFileNames.push(name);
  } catch (error) {
    if (!(error instanceof FileRefusedError)) throw error;
    source.unreadFileNames.push(name);
  }
}

async function openZip(bytes: Uint8Array): Promise<ImportSource> {
  const entries = listZipEntries(bytes);
  if (entries.some(({ name }) => name.startsWith('xl/'))) throw new FileRefusedError('workbook');

  const csvEntries = entries.filter(
    ({ name }) => /\.csv$/i.test(name) && !name.startsWith('__MACOSX/'),
  );
  const oversized = csvEntries.filter(({ originalSize }) => originalSize > MAX_CSV_BYTES);
  const readable = csvEntries.filter((entry) => !oversized.includes(entry));
  const source: ImportSource = { tables: [], unreadFileNames: oversized.map(({ name }) => name) };
  let retainedBytes = 0;
  await forEachZipFile(bytes, readable, async (file) => {
    await addZipFile(source, file);
    if (source.tables.at(-1)?.fileName === file.name) retainedBytes += file.bytes.length;
    if (retainedBytes > MAX_CSV_BYTES) throw new FileRefusedError('tooLarge');
  });
  if (source.tables.length === 0)
    throw new FileRefusedError(oversized.length > 0 ? 'tooLarge' : 'unknownZip');
  return source;
}

/** Finds the tables in a CSV file or a ZIP by their content. Throws a `FileRefusedError`. */
export function openImport(file: NamedFile): Promise<ImportSource> {
  return isZip(file.bytes) ? openZip(file.bytes) : openCsv(file);
}
