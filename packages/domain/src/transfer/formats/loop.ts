import type { MappedRow } from '../import/import-row';
import type { RowReader } from '../import/row-reader';
import { isMissing } from '../readers/read-number';
import { findColumn, type Section, type TableFormat } from './table-format';

export const LOOP_HABIT_LIST_HEADINGS = ['position', 'name', 'numRepetitions|frequencyNumerator'];

const AMOUNT_SCALE = 1000;
const MIN_RECOGNIZED_SHARE = 0.9;
const DONE_PATTERN = /^(2|yes_manual)$/i;
const STATE_PATTERN = /^(-1|[0-3]|yes_manual|yes_auto|no|skip|unknown)$/i;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,\s]\d{3})+$/;
const AMOUNT_PATTERN = /^\d{2,}0$/;

/** Undoes a spreadsheet's formatting of a whole number, as in `−1` or `2.0`. */
function normalizeNumber(cell: string): string {
  return cell.replace('−', '-').replace(/^(-?\d+)[.,]00?$/, '$1');
}

/** Loop writes only whole numbers, so `5.000` is five thousand whatever the decimal mark. */
function removeGrouping(cell: string): string {
  return GROUPED_PATTERN.test(cell) ? cell.replace(/\D/g, '') : cell;
}

/** One version wrote `Entry(timestamp=…, value=2)` unquoted, which splits each cell in two. */
function repairCells(cells: string[]): string[] {
  if (!cells[1]?.startsWith('Entry(')) return cells;
  const values = cells.flatMap((cell) => /\bvalue=(-?\d+)/.exec(cell)?.[1] ?? []);
  return [...cells.slice(0, 1), ...values];
}

/** The headings are the user's habits, so the cells identify the table. */
function isCheckmarkTable({ columns, rows }: Section): boolean {
  // `Date,Value` is one habit's copy, in its own directory of the ZIP.
  if (findColumn(columns, 'value')) return false;
  const dateIndex = findColumn(columns, 'date')?.index;
  const values = rows
    .flatMap(({ cells }) => repairCells(cells).filter((_, index) => index !== dateIndex))
    .filter(Boolean)
    .map(normalizeNumber);
  if (values.some((value) => /^yes_manual$/i.test(value))) return true;
  const stateCount = values.filter((value) => STATE_PATTERN.test(value)).length;
  const amountCount = values.filter((value) => AMOUNT_PATTERN.test(removeGrouping(value))).length;
  return (
    stateCount + amountCount >= values.length * MIN_RECOGNIZED_SHARE &&
    values.some((value) => /^(-1|2|unknown|\d+000)$/i.test(value))
  );
}

/** Without the habit list a target is unknown, and any amount above zero counts. */
function meetsTarget(amount: number, definition: RowReader | undefined): boolean {
  const target = definition?.getNumber('target value') ?? 0;
  const isLimit = /^(at_most|1)$/i.test(definition?.getText('target type') ?? '');
  return isLimit ? amount <= target : amount > 0 && amount >= target;
}

function isDone(row: RowReader, habit: string, value: string, definition?: RowReader): boolean {
  const isNumeric = /^(numerical|1)$/i.test(definition?.getText('type') ?? '');
  if (isNumeric && value === '0') return meetsTarget(0, definition);
  if (isMissing(value) || STATE_PATTERN.test(value)) return DONE_PATTERN.test(value);

  const scaledAmount = row.parseQuantity(value)?.value;
  if (scaledAmount === undefined) {
    row.adjustments.push({ reason: 'valueDropped', detail: `${habit}: ${value}` });
    return false;
  }
  const amount = scaledAmount / AMOUNT_SCALE;
  const isMet = meetsTarget(amount, definition);
  const reason = isMet ? 'amountAsDone' : 'targetMissed';
  row.adjustments.push({ reason, detail: `${habit}: ${amount}` });
  return isMet;
}

export const LOOP: TableFormat = {
  app: 'Loop Habit Tracker',
  dateHeading: 'date',
  requiredHeadings: [],
  matches: isCheckmarkTable,
  readsEveryColumn: true,
  createMapper({ columns, habitRows }) {
    const dateColumn = findColumn(columns, 'date');
    const habits = columns
      .filter((column) => column.heading !== '' && column !== dateColumn)
      .map(({ index, heading: habit }) => {
        const definition = habitRows.find((row) => row.getText('name') === habit);
        const isArchived = definition?.getText('archived').toLowerCase() === 'true';
        return { index, habit, definition, isArchived };
      });
    return (row) => {
      const time = row.parseTime(row.requireText('date'));
      const cells = repairCells(row.cells);
      return habits
        .filter(({ index, habit, definition }) =>
          isDone(row, habit, removeGrouping(normalizeNumber(cells[index] ?? '')), definition),
        )
        .map(({ habit, isArchived }): MappedRow => ({ type: 'habit', ...time, habit, isArchived }));
    };
  },
};
