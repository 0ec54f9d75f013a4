import { SkippedRowError, type MappedRow, type RowTime } from '../import/import-row';
import type { RowReader } from '../import/row-reader';
import type { TableFormat } from './table-format';

// A number, or one letter for a warm-up, drop or failure set. Longer labels are timers and notes.
const SET_ORDER_PATTERN = /^([\d.,]+|.)$/;

const STRONG_LAYOUTS = [
  'date,workout name,duration,exercise name,set order,weight,reps,distance,seconds',
  'workout number,date,workout name,duration,exercise name,set order,weight,reps,rpe,distance,seconds',
  'date,workout name,exercise name,set order,weight,weight unit,reps,rpe,distance,distance unit,seconds',
  'date,workout name,exercise name,set order,weight,reps,distance,seconds',
].map((layout) => layout.split(','));

/** The cells of an exercise's first set. */
const STRONG_CELL_PATTERNS: Partial<Record<string, RegExp>> = {
  date: /\d:\d\d/,
  'workout name': /[^\d\s.,]/,
  duration: /^\d/,
  'exercise name': /^\D/,
  'set order': /^1$/,
  'weight unit': /^(kg|lbs?)$/i,
  reps: /^\d+([.,]0)?$/,
};

/** Reads seconds, `M:SS` or `H:MM:SS`. */
function readDurationSec(row: RowReader): number | undefined {
  const heading = 'seconds|duration_seconds|time';
  const text = row.getText(heading);
  const seconds = /^\d+(:\d{2}){1,2}$/.test(text)
    ? text.split(':').reduce((total, part) => total * 60 + Number(part), 0)
    : row.getNumber(heading);
  return seconds ? Math.ceil(seconds) : undefined;
}

function mapSet(row: RowReader, time: RowTime): MappedRow[] {
  const exercise = row.requireText('exercise name|exercise_title|exercise');
  const loadKg = row.getMassKg('weight');
  const isAssistance = loadKg !== undefined && (loadKg < 0 || /\bassisted\b/i.test(exercise));
  if (isAssistance) row.adjustments.push({ reason: 'assistanceDropped', detail: exercise });
  return [
    {
      type: 'set',
      ...time,
      exercise,
      reps: row.getNonZero('reps'),
      weightKg: isAssistance ? undefined : loadKg,
      durationSec: readDurationSec(row),
      workout: row.getText('workout name|title'),
      category: row.getText('category'),
    },
  ];
}

const STRONG: TableFormat = {
  app: 'Strong',
  dateHeading: 'date',
  requiredHeadings: ['exercise name', 'set order', 'reps'],
  createMapper: () => (row) => {
    const setOrder = row.requireText('set order');
    if (!SET_ORDER_PATTERN.test(setOrder)) throw new SkippedRowError('notASet', setOrder);
    return mapSet(row, row.getTime('date'));
  },
};

/** Strong translates its headings but keeps their order, so the cells identify it. */
const TRANSLATED_STRONG_FORMATS = STRONG_LAYOUTS.map((layout): TableFormat => ({
  ...STRONG,
  headingOverrides: layout,
  matches: ({ columns, rows }) =>
    layout.every((_, index) => /^\D+$/.test(columns[index]?.heading ?? '')) &&
    rows.some(({ cells }) =>
      layout.every(
        (heading, index) => STRONG_CELL_PATTERNS[heading]?.test(cells[index] ?? '') ?? true,
      ),
    ),
}));

const HEVY: TableFormat = {
  app: 'Hevy',
  dateHeading: 'start_time',
  requiredHeadings: ['exercise_title', 'reps'],
  createMapper: () => (row) => mapSet(row, row.getTime('start_time')),
};

const FIT_NOTES: TableFormat = {
  app: 'FitNotes',
  dateHeading: 'date',
  requiredHeadings: ['exercise', 'category', 'reps'],
  // Its `Time` column is the set's duration, and not a time of day.
  createMapper: () => (row) => mapSet(row, row.parseTime(row.requireText('date'))),
};

export const WORKOUT_APP_FORMATS = [STRONG, HEVY, FIT_NOTES, ...TRANSLATED_STRONG_FORMATS];
