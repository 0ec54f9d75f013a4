import { union, unionBy } from 'es-toolkit/array';
import { forEachSliced } from '../../scheduling';
import { getDay, type Day } from '../../time';
import { findColumn, type RowMapper, type TableFormat } from '../formats/table-format';
import { createPickedFormat } from '../formats/weight-table';
import { applyHeadingOverrides } from './detect-format';
import {
  createNotice,
  SkippedRowError,
  type ImportRow,
  type MappedRow,
  type RowNotices,
} from './import-row';
import type { ImportSource, SourceTable } from './open-import';
import type { Answers, ColumnChoice, Question } from './questions';
import { RowReader } from './row-reader';
import { createTableContext } from './table-context';

const EARLIEST_DAY = '1900-01-01';

export interface ReadOptions {
  today: Day;
  answers?: Answers;
  columnChoice?: ColumnChoice;
}

export interface ImportReading extends RowNotices {
  /** `rows` and the notices are empty unless this is `complete`. */
  status: 'complete' | 'needsColumns' | 'needsAnswers';
  questions: Question[];
  rows: ImportRow[];
  unreadHeadings: string[];
}

function createEmptyReading(status: ImportReading['status']): ImportReading {
  return { status, questions: [], rows: [], skipped: [], adjusted: [], unreadHeadings: [] };
}

/** Digits in a surplus cell mean that an unquoted decimal comma has shifted the columns. */
function hasSplitNumber({ columns, delimiter }: SourceTable, cells: string[]): boolean {
  return delimiter === ',' && /^\d+,\d+$/.test(cells.slice(columns.length - 1).join());
}

function mapCheckedRow(row: RowReader, mapRow: RowMapper, today: Day): MappedRow[] {
  const mappedRows = mapRow(row);
  for (const { day, timestamp } of mappedRows) {
    if (day < EARLIEST_DAY) throw new SkippedRowError('invalidDate', day);
    if (getDay(timestamp) > today) throw new SkippedRowError('futureDate', day);
  }
  return mappedRows;
}

async function appendTable(
  reading: ImportReading,
  table: SourceTable & { format: TableFormat },
  { today, answers = {}, habitList }: ReadOptions & Pick<ImportSource, 'habitList'>,
): Promise<void> {
  const { format, columns, fileName } = table;
  const context = await createTableContext(table, format, answers);
  const habitRows = habitList?.rows.map(
    ({ cells }) =>
      new RowReader(cells, {
        ...context,
        findColumn: (heading) => findColumn(habitList.columns, heading),
      }),
  );
  const mapRow = format.createMapper({ columns, habitRows: habitRows ?? [] });

  const rows: ImportRow[] = [];
  await forEachSliced(table.rows, ({ cells, rowNumber }) => {
    const location = { fileName, rowNumber };
    const row = new RowReader(cells, context);
    try {
      if (hasSplitNumber(table, cells))
        throw new SkippedRowError('splitNumber', cells.slice(-2).join());
      for (const mapped of mapCheckedRow(row, mapRow, today))
        rows.push(Object.assign(mapped, location));
      for (const { reason, detail } of row.adjustments)
        reading.adjusted.push(createNotice(location, reason, detail));
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      reading.skipped.push(createNotice(location, error.reason, error.detail));
    }
  });

  const repeatedRows = new Set(format.findRepeatedRows?.(rows));
  await forEachSliced(rows, (row) => {
    if (repeatedRows.has(row)) reading.skipped.push(createNotice(row, 'repeatedWeight'));
    else reading.rows.push(row);
  });
  reading.questions = unionBy(reading.questions, context.listQuestions(), ({ name }) => name);
  reading.unreadHeadings = union(reading.unreadHeadings, await context.listUnreadHeadings());
}

/** Maps every table of `source`. Call it again when the user answers a question. */
export async function readRows(source: ImportSource, options: ReadOptions): Promise<ImportReading> {
  const reading = createEmptyReading('complete');
  for (const table of source.tables) {
    const format = table.format ?? createPickedFormat(options.columnChoice ?? {});
    if (!format) return createEmptyReading('needsColumns');
    const columns = applyHeadingOverrides(table.columns, format);
    await appendTable(
      reading,
      { ...table, format, columns },
      { ...options, habitList: source.habitList },
    );
  }
  const { questions } = reading;
  return questions.every(({ answer }) => answer)
    ? reading
    : { ...createEmptyReading('needsAnswers'), questions };
}
