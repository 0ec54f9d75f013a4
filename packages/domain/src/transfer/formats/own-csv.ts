import { getEntityDefinition } from '../../entities';
import { habitSchema } from '../../habits';
import { decodeCells } from '../export/field-cells';
import { unescapeText } from '../export/spreadsheet-text';
import { CSV_KINDS, HABIT_PREFIX } from '../export/write-csv';
import type { TableFormat } from './table-format';

/** The tables that `writeCsv` writes. */
export const OWN_FORMATS = CSV_KINDS.map((kind): TableFormat => {
  const { schema, timeField = '' } = getEntityDefinition(kind);
  const idHeading = `${kind}Id`;
  return {
    app: 'Body Health Tracker',
    dateHeading: timeField,
    requiredHeadings: [idHeading],
    readsEveryColumn: true,
    createMapper: () => (row) => {
      const time = row.parseTime(row.requireText(timeField));
      const fields = {
        ...decodeCells(schema, row),
        id: row.requireText(idHeading),
        habit: kind === 'habitCheck' ? decodeCells(habitSchema, row, HABIT_PREFIX) : undefined,
      };
      const person = unescapeText(row.getText('profile'));
      return [{ type: 'entity', ...time, person, kind, fields }];
    },
  };
});
