import { takeWhile } from 'es-toolkit/array';
import { DAYLIO } from '../formats/daylio';
import { DIET_APP_FORMATS } from '../formats/diet-apps';
import { LOOP } from '../formats/loop';
import { OWN_FORMATS } from '../formats/own-csv';
import { SCALE_APP_FORMATS } from '../formats/scale-apps';
import { hasColumns, type Section, type TableFormat } from '../formats/table-format';
import { WEARABLE_APP_FORMATS } from '../formats/wearable-apps';
import { WEIGHT_TABLE } from '../formats/weight-table';
import { WORKOUT_APP_FORMATS } from '../formats/workout-apps';
import { readHeading, type Column } from '../readers/read-heading';
import { isHeaderLike, type Table, type TableRow } from '../readers/read-table';
import type { Heading } from './row-reader';

const MAX_TITLE_ROW_COUNT = 20;
const SAMPLE_ROW_COUNT = 50;

// From the most specific headings to the least.
const FORMATS = [
  ...OWN_FORMATS,
  ...WORKOUT_APP_FORMATS,
  ...DIET_APP_FORMATS,
  DAYLIO,
  ...SCALE_APP_FORMATS,
  ...WEARABLE_APP_FORMATS,
  LOOP,
  WEIGHT_TABLE,
];

function listHeaderCandidates({ rows }: Table): Column[][] {
  return rows.slice(0, MAX_TITLE_ROW_COUNT + 1).map(({ cells }) => cells.map(readHeading));
}

/** Only a unit column keeps its own key, so that no other column is read by accident. */
export function applyHeadingOverrides(columns: Column[], format: TableFormat): Column[] {
  const { headingOverrides } = format;
  if (!headingOverrides) return columns;
  return columns.map((column) => {
    const ownKey = /units?$/.test(column.key) ? column.key : '';
    return { ...column, key: readHeading(headingOverrides[column.index] ?? ownKey).key };
  });
}

function takeSection(rows: TableRow[], { isEndOfSection }: TableFormat): TableRow[] {
  return isEndOfSection ? takeWhile(rows, (row) => !isEndOfSection(row)) : rows;
}

/** Finds the first row that is a known format's header. Rows above it are titles. */
export function detectFormat(table: Table): (Section & { format: TableFormat }) | undefined {
  for (const [index, candidate] of listHeaderCandidates(table).entries()) {
    const rows = table.rows.slice(index + 1, index + 1 + SAMPLE_ROW_COUNT);
    for (const format of FORMATS) {
      const columns = applyHeadingOverrides(candidate, format);
      const isMatch =
        hasColumns(columns, [format.dateHeading, ...format.requiredHeadings]) &&
        (format.matches?.({ columns, rows }) ?? true);
      if (isMatch)
        return { format, columns, rows: takeSection(table.rows.slice(index + 1), format) };
    }
  }
  return undefined;
}

export function findSection(table: Table, headings: Heading[]): Section | undefined {
  const candidates = listHeaderCandidates(table);
  const index = candidates.findIndex((columns) => hasColumns(columns, headings));
  const columns = candidates[index];
  return columns && { columns, rows: table.rows.slice(index + 1) };
}

/** For a table of no known format. Its header is its widest row of words, and it may have none. */
export function findUnknownSection({ rows }: Table): Section {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const widths = topRows.map(({ cells }) => cells.filter(Boolean).length);
  const maxWidth = Math.max(...widths);
  const headerIndex = topRows.findIndex(
    ({ cells }, index) => isHeaderLike(cells) && (widths[index] ?? 0) >= maxWidth - 1,
  );
  const columnCount = Math.max(0, ...topRows.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  return {
    columns: Array.from({ length: columnCount }, (_, index) =>
      readHeading(rows[headerIndex]?.cells[index] ?? '', index),
    ),
    rows: rows.slice(headerIndex + 1),
  };
}
