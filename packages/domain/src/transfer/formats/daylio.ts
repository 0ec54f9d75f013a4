import { unescape } from 'es-toolkit/string';
import type { RowReader } from '../import/row-reader';
import type { TableFormat } from './table-format';

// Only the tags of Daylio's editor, so that typed text such as "a <3 day" survives.
const LINE_BREAK_PATTERN = /<br\s*\/?>|<\/(p|li|div)>/gi;
const TAG_PATTERN = /<\/?(b|i|u|s|p|ul|ol|li|em|strong|strike|div|span)(\s[^<>]*)?>/gi;

function convertHtmlToText(html: string): string {
  const text = html.replace(LINE_BREAK_PATTERN, '\n').replace(TAG_PATTERN, '');
  return unescape(text.replaceAll('&nbsp;', ' ')).trim();
}

/** Activities are not emotions, so they are kept as the memo's last line. */
function readMemo(row: RowReader): string {
  return [
    convertHtmlToText(row.getText('note_title')),
    convertHtmlToText(row.getText('note')),
    row.getText('activities').replace(/\s*\|\s*/g, ', '),
  ]
    .filter(Boolean)
    .join('\n');
}

export const DAYLIO: TableFormat = {
  app: 'Daylio',
  dateHeading: 'full_date|year',
  requiredHeadings: ['mood'],
  createMapper: () => (row) => {
    const dateText = row.table.findColumn('full_date')
      ? row.requireText('full_date')
      : `${row.requireText('date')} ${row.requireText('year')}`;
    const time = row.parseTime(dateText, row.getText('time'));
    return [{ type: 'mood', ...time, mood: row.requireText('mood'), memo: readMemo(row) }];
  },
};
