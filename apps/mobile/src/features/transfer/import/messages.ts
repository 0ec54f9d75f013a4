import {
  BYTES_PER_MB,
  MAX_CSV_BYTES,
  MAX_UNPACKED_BYTES,
  MAX_ZIP_BYTES,
  type FileRefusedError,
  type RowNotice,
} from '@bht/domain/transfer';
import { createTranslator } from '../../../ui/translator';

const MAX_DETAIL_LENGTH = 80;

export const SIZE_LIMITS_MB = {
  csv: MAX_CSV_BYTES / BYTES_PER_MB,
  zip: MAX_ZIP_BYTES / BYTES_PER_MB,
  unpacked: MAX_UNPACKED_BYTES / BYTES_PER_MB,
};

/** What the app says about a file. `inspect import` prints the same text. */
export const getMessage = createTranslator({
  'refusal.tooLarge':
    'This file is too large. The limit is {{csv}} MB of CSV, or {{zip}} MB for a ZIP ({{unpacked}} MB unpacked). Choose one CSV file from it, or export a shorter period.',
  'refusal.workbook':
    'This is an Excel workbook, whatever its name says. Open it in a spreadsheet app, save it as CSV, and choose that file.',
  'refusal.notText':
    'This file is not UTF-8 text. If it is a table, open it in a spreadsheet app and save it as “CSV UTF-8”.',
  'refusal.noTable': 'This file holds no table with rows to import.',
  'refusal.unbalancedQuote':
    'Row {{rowNumber}} has a quotation mark that is out of place or never closed, so the rows after it cannot be told apart. Mend that row, or export the file again.',
  'refusal.damagedZip':
    'This ZIP is damaged or has a password. Unpack it in your files app and choose the CSV file inside.',
  'refusal.unknownZip':
    'This ZIP holds no CSV file that we recognize. Unpack it and choose one CSV file to pick its columns.',
  'refusal.loopHabitList':
    'This is Loop’s list of habits, which holds no days. Choose the whole ZIP, or Checkmarks.csv.',
  'refusal.dailySummary':
    'This is Cronometer’s summary of day totals. Choose servings.csv, which has the foods.',
  'refusal.notBackup':
    'This is not a Body Health Tracker backup. Files from other apps go to “Import from another app” under My.',
  'refusal.damagedBackup': 'This backup is damaged or was edited. Nothing was restored.',
  'refusal.newerBackup': 'A newer version of the app made this backup. Update the app first.',
  row: 'Row {{number}}',
  'notice.invalidDate': 'The date or time “{{detail}}” cannot be read',
  'notice.futureDate': '{{detail}} is in the future',
  'notice.invalidNumber': 'Not a number ({{detail}})',
  'notice.unknownUnit': '“{{detail}}” is not a unit of weight',
  'notice.missingValue': 'Nothing under “{{detail}}”',
  'notice.outOfRange': 'Not a possible weight ({{detail}})',
  'notice.splitNumber': 'A decimal comma has split a number over two columns ({{detail}})',
  'notice.repeatedWeight': 'Repeats the day before, so it is not a weigh-in',
  'notice.notASet': '“{{detail}}” is not a set',
  'notice.emptySet': '{{detail}} has neither reps nor a time',
  'notice.invalidRecord': 'The value for “{{detail}}” is missing or not possible',
  'notice.duplicate': 'Repeats an earlier row',
  'notice.valueDropped': 'Left out a value that is not possible ({{detail}})',
  'notice.textShortened': 'Text shortened to {{detail}} characters',
  'notice.assistanceDropped': '{{detail}}: assistance is not counted as a load',
  'notice.amountAsDone': 'An amount counts as one done day ({{detail}})',
  'notice.targetMissed': 'An amount that missed its target does not count ({{detail}})',
  'notice.mealRenamed': 'The meal “{{detail}}” is filed by its time, or as a snack',
  pickColumns: 'We don’t recognize this table. Pick the columns that hold the date and the weight.',
  noRows: 'No row of this file can be imported.',
  example: 'The file says “{{example}}”.',
  'question.unit': 'Which unit are the weights in?',
  'question.dates': 'Does the day or the month come first in these dates?',
  'question.decimal': 'Which mark starts the decimals?',
  'question.fat': 'How is body fat given?',
  'question.water': 'How is body water given?',
  'question.muscle': 'How is muscle given?',
  'question.length': 'Which unit are the girths in?',
  'answer.kg': 'kg',
  'answer.lb': 'lb',
  'answer.st': 'st',
  'answer.day-first': 'Day first',
  'answer.month-first': 'Month first',
  'answer.point': 'Point',
  'answer.comma': 'Comma',
  'answer.percent': 'Percent',
  'answer.mass': 'As a weight',
  'answer.cm': 'cm',
  'answer.in': 'in',
});

export function describeRefusal({ code, rowNumber = 0 }: FileRefusedError): string {
  return getMessage(`refusal.${code}`, { ...SIZE_LIMITS_MB, rowNumber });
}

export function describeNotice({ reason, detail }: RowNotice): string {
  return getMessage(`notice.${reason}`, { detail: detail.slice(0, MAX_DETAIL_LENGTH) });
}
