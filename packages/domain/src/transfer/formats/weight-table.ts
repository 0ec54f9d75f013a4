import { COLUMN_ROLES, type ColumnChoice } from '../import/questions';
import { defineBodyFormat } from './body-mapping';
import { findColumn, hasColumns, type TableFormat } from './table-format';

/** MyFitnessPal's measurements, and any other table that starts with a date and a weight. */
export const WEIGHT_TABLE = defineBodyFormat({
  app: null,
  dateHeading: 'date',
  requiredHeadings: [],
  matches: ({ columns }) =>
    hasColumns(columns.filter(({ key }) => key).slice(0, 2), ['date', 'weight']) &&
    // With one of these columns the weights are lifted loads, or those of several people.
    !findColumn(columns, 'reps|exercise|name|person|user|who'),
  metrics: { bodyFatPct: 'body fat %|fat %' },
});

/** Undefined until `choice` has both a date and a weight column. */
export function createPickedFormat(choice: ColumnChoice): TableFormat | undefined {
  if (choice.date === undefined || choice.weight === undefined) return undefined;
  const headingOverrides: string[] = [];
  for (const role of COLUMN_ROLES) {
    const index = choice[role];
    if (index !== undefined) headingOverrides[index] = role;
  }
  return defineBodyFormat({
    app: null,
    dateHeading: 'date',
    requiredHeadings: [],
    headingOverrides,
    getPerson: (row) => row.getText('person'),
    metrics: { bodyFatPct: 'bodyFat' },
  });
}
