import { memoize } from 'es-toolkit/function';
import type { ImportRow, MappedRow } from '../import/import-row';
import type { Answers } from '../import/questions';
import type { Heading, RowReader } from '../import/row-reader';
import { readHeading, type Column } from '../readers/read-heading';
import type { TableRow } from '../readers/read-table';

/** A header and the rows below it. */
export interface Section {
  columns: Column[];
  rows: TableRow[];
}

export type RowMapper = (row: RowReader) => MappedRow[];

/** Maps one app's table to import rows. */
export interface TableFormat {
  /** Null for a table that no app's name describes. */
  app: string | null;
  dateHeading: Heading;
  /** With `dateHeading`, these identify the format. */
  requiredHeadings: Heading[];
  /** A further test, for a format that its headings do not identify. It gets the first rows. */
  matches?: (sample: Section) => boolean;
  /** Replaces headings by column index, for a format whose own headings are unknown. */
  headingOverrides?: (string | undefined)[];
  /** What the format fixes, so the user is not asked. */
  impliedAnswers?: Answers;
  /** True for the first row that no longer belongs to the table. */
  isEndOfSection?: (row: TableRow) => boolean;
  /** Called once per table, so the mapper can carry state from row to row. */
  createMapper: (context: { columns: Column[]; habitRows: RowReader[] }) => RowMapper;
  /** Set if no column's values are lost, so none is reported as unread. */
  readsEveryColumn?: boolean;
  /** The rows that only carry the previous day's weight forward. */
  findRepeatedRows?: (rows: ImportRow[]) => ImportRow[];
}

const listKeys = memoize((heading: Heading) =>
  heading.split('|').map((alternative) => readHeading(alternative).key),
);

export function findColumn(columns: Column[], heading: Heading): Column | undefined {
  return listKeys(heading)
    .map((key) => columns.find((column) => column.key === key))
    .find(Boolean);
}

export function hasColumns(columns: Column[], headings: Heading[]): boolean {
  return headings.every((heading) => findColumn(columns, heading));
}
