const AMOUNT_OPTIONS = ['percent', 'mass'] as const;

/** What a file can leave open, and the possible answers. */
export const QUESTION_OPTIONS = {
  unit: ['kg', 'lb', 'st'],
  dates: ['day-first', 'month-first'],
  decimal: ['point', 'comma'],
  fat: AMOUNT_OPTIONS,
  water: AMOUNT_OPTIONS,
  muscle: AMOUNT_OPTIONS,
  length: ['cm', 'in'],
} as const;

export type QuestionName = keyof typeof QUESTION_OPTIONS;
export type Answer<Name extends QuestionName> = (typeof QUESTION_OPTIONS)[Name][number];
export type Answers = { [Name in QuestionName]?: Answer<Name> };

/** openScale's factory settings. The preview shows them selected, and the user can change them. */
export const PRESELECTED_ANSWERS: Answers = {
  fat: 'percent',
  water: 'percent',
  muscle: 'percent',
  length: 'cm',
};

export interface Question {
  name: QuestionName;
  /** The first cell that raised the question. */
  example: string;
  answer?: Answer<QuestionName>;
}

export const COLUMN_ROLES = ['date', 'weight', 'time', 'bodyFat', 'person'] as const;

/** For a table of no known format: the column index that the user picked for each role. */
export type ColumnChoice = Partial<Record<(typeof COLUMN_ROLES)[number], number>>;
