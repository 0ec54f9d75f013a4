import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { getLocalDay } from '@bht/domain/time';
import {
  COLUMN_ROLES,
  FileRefusedError,
  openImport,
  QUESTION_OPTIONS,
  readRows,
  type Answers,
  type ColumnChoice,
  type ImportReading,
  type ImportRow,
  type QuestionName,
  type RowNotice,
} from '@bht/domain/transfer';
import {
  describeNotice,
  describeRefusal,
  getMessage,
} from '@bht/mobile/src/features/transfer/import/messages';
import { Command, Option } from 'commander';

function parseColumnChoice(text: string): ColumnChoice {
  const numbers = text.split(',');
  return Object.fromEntries(
    COLUMN_ROLES.flatMap((role, index) =>
      numbers[index] ? [[role, Number(numbers[index]) - 1]] : [],
    ),
  );
}

function formatRow({ fileName, rowNumber, timestamp, ...row }: ImportRow): object {
  if (row.type !== 'body') return row;
  const { metrics, ...weighIn } = row;
  return { ...weighIn, ...metrics };
}

function formatNotice(notice: RowNotice): string {
  return `${getMessage('row', { number: notice.rowNumber })}: ${describeNotice(notice)}`;
}

/** What the app would ask or say in place of a preview. */
function listObstacles({ status, questions, rows, skipped }: ImportReading): string[] {
  if (status === 'needsColumns') return [`${getMessage('pickColumns')} (--columns)`];
  if (status === 'complete')
    return rows.length > 0 ? [] : [getMessage('noRows'), ...skipped.map(formatNotice)];
  return questions
    .filter(({ answer }) => !answer)
    .map(
      ({ name, example }) =>
        `${getMessage(`question.${name}`)} ${getMessage('example', { example })} (--${name})`,
    );
}

export const importCommand = new Command('import')
  .description('Read a CSV or ZIP export as the import screen does')
  .argument('<file>')
  .option('--columns <numbers>', `column numbers of ${COLUMN_ROLES.join()}`, parseColumnChoice)
  .action(async (path: string, { columns, ...answers }: Answers & { columns?: ColumnChoice }) => {
    const source = await openImport({ name: basename(path), bytes: await readFile(path) }).catch(
      (error: unknown) => {
        throw error instanceof FileRefusedError ? new Error(describeRefusal(error)) : error;
      },
    );
    const today = getLocalDay(Date.now());
    const reading = await readRows(source, { today, answers, columnChoice: columns });
    const obstacles = listObstacles(reading);
    if (obstacles.length > 0) throw new Error(obstacles.join('\n'));

    const result = {
      apps: source.tables.map(({ format }) => format?.app ?? null),
      questions: reading.questions.map(({ name, answer }) => ({ name, answer })),
      rows: reading.rows.filter(({ type }) => type !== 'girths').map(formatRow),
      girths: reading.rows.filter(({ type }) => type === 'girths').map(formatRow),
      skipped: reading.skipped.map(formatNotice),
      adjusted: reading.adjusted.map(formatNotice),
    };
    console.log(JSON.stringify(result, null, 2));
  });

for (const [name, options] of Object.entries(QUESTION_OPTIONS)) {
  const description = getMessage(`question.${name as QuestionName}`);
  importCommand.addOption(new Option(`--${name} <answer>`, description).choices(options));
}
