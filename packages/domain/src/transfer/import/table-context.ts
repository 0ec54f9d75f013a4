import { memoize } from 'es-toolkit/function';
import { forEachSliced } from '../../scheduling';
import { findColumn, type TableFormat } from '../formats/table-format';
import { detectDateOrder, type DateOrder } from '../readers/read-date';
import type { Column } from '../readers/read-heading';
import { detectDecimalMark, isMissing } from '../readers/read-number';
import type { SourceTable } from './open-import';
import {
  PRESELECTED_ANSWERS,
  QUESTION_OPTIONS,
  type Answers,
  type Question,
  type QuestionName,
} from './questions';
import type { Heading, TableContext } from './row-reader';

const DECIMAL_SAMPLE_ROW_COUNT = 100;

interface TrackedTableContext extends TableContext {
  /** The questions that the rows read so far have raised. */
  listQuestions: () => Question[];
  /** The headings of columns that hold values but that no mapper has asked for. */
  listUnreadHeadings: () => Promise<string[]>;
}

async function findImpliedAnswers(table: SourceTable, format: TableFormat): Promise<Answers> {
  const dateIndex = findColumn(table.columns, format.dateHeading)?.index ?? 0;
  const orders = new Set<DateOrder>();
  await forEachSliced(table.rows, ({ cells }) => {
    const order = detectDateOrder(cells[dateIndex] ?? '');
    if (order) orders.add(order);
  });
  const sampleCells = table.rows.slice(0, DECIMAL_SAMPLE_ROW_COUNT).flatMap(({ cells }) => cells);
  return {
    unit: findColumn(table.columns, 'weight')?.massUnit,
    dates: orders.size === 1 ? [...orders][0] : undefined,
    decimal: detectDecimalMark(sampleCells) ?? (table.delimiter === ',' ? 'point' : undefined),
    ...format.impliedAnswers,
  };
}

async function listFilledHeadings(table: SourceTable, columns: Column[]): Promise<string[]> {
  const emptyColumns = new Set(columns);
  await forEachSliced(table.rows, ({ cells }) => {
    for (const column of emptyColumns) {
      const text = cells[column.index] ?? '';
      if (!isMissing(text) && !/^0([.,]0*)?$/.test(text)) emptyColumns.delete(column);
    }
  });
  return columns.filter((column) => !emptyColumns.has(column)).map(({ heading }) => heading);
}

export async function createTableContext(
  table: SourceTable,
  format: TableFormat,
  answers: Answers,
): Promise<TrackedTableContext> {
  const impliedAnswers = await findImpliedAnswers(table, format);
  const questions = new Map<QuestionName, Question>();
  const unreadColumns = new Set(
    format.readsEveryColumn ? [] : table.columns.filter(({ heading }) => heading),
  );

  return {
    findColumn: memoize((heading: Heading) => {
      const column = findColumn(table.columns, heading);
      if (column) unreadColumns.delete(column);
      return column;
    }),
    getAnswer<Name extends QuestionName>(name: Name, example: string) {
      const answer = impliedAnswers[name] ?? answers[name] ?? PRESELECTED_ANSWERS[name];
      if (!impliedAnswers[name] && !questions.has(name))
        questions.set(name, { name, example, answer });
      // The first option lets the pass go on to find further questions. Its rows are discarded.
      return answer ?? QUESTION_OPTIONS[name][0];
    },
    listQuestions: () => [...questions.values()],
    listUnreadHeadings: () => listFilledHeadings(table, [...unreadColumns]),
  };
}
