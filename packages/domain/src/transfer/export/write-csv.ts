import { sortBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { getItemTotals, type Meal } from '../../diet';
import { getEntityDefinition, type Entity, type EntityKind } from '../../entities';
import { sumEntries, type ExerciseEntry } from '../../exercise';
import { habitSchema, type Habit } from '../../habits';
import { forEachSliced } from '../../scheduling';
import { getCollectionFields, type RecordData } from '../../sync';
import { getWallTime, type Timestamp } from '../../time';
import { encodeCells, type Cell } from './field-cells';
import { escapeText } from './spreadsheet-text';

/** Every kind that belongs to a profile and has a date. */
export const CSV_KINDS = [
  'bodyRecord',
  'measureRecord',
  'meal',
  'exerciseEntry',
  'emotionEntry',
  'habitCheck',
] as const satisfies EntityKind[];

export type CsvKind = (typeof CSV_KINDS)[number];

export const HABIT_PREFIX = 'habit.';
// Without it Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
const ID_HEADING_PATTERN = /(Id|\.id|Path)$/;

interface CsvContent {
  kind: CsvKind;
  entities: Entity<CsvKind>[];
  profileName: string;
  /** A check's row carries its habit, so that the file stands alone. */
  habits: Habit[];
}

/** Figures for summing in a spreadsheet. An import ignores them. */
function computeTotals(kind: CsvKind, entity: unknown, itemIndex: number): Record<string, string> {
  const formatTotal = (value: number | undefined): string => value?.toFixed(1) ?? '';
  if (kind === 'meal') {
    const item = (entity as Meal).items[itemIndex];
    const { kcal, carbsG, proteinG, fatG } = item ? getItemTotals(item) : {};
    return mapValues({ kcal, carbsG, proteinG, fatG }, formatTotal);
  }
  if (kind !== 'exerciseEntry') return {};
  return mapValues(sumEntries([entity as ExerciseEntry]), (value) =>
    formatTotal(itemIndex === 0 ? value : undefined),
  );
}

function encodeRow(content: CsvContent, entity: Entity<CsvKind>, itemIndex: number): Cell[] {
  const { kind, profileName, habits } = content;
  const { schema, timeField = '' } = getEntityDefinition(kind);
  const fields: RecordData = entity;
  const time = getWallTime(fields[timeField] as Timestamp);
  const habit = habits.find(({ id }) => id === fields.habitId);
  return [
    ['profile', escapeText(profileName)],
    ...Object.entries<string>(time ? { day: entity.day, time } : {}),
    ...encodeCells(schema, fields, { itemIndex }),
    ...(kind === 'habitCheck' ? encodeCells(habitSchema, habit, { prefix: HABIT_PREFIX }) : []),
    ...Object.entries(computeTotals(kind, entity, itemIndex)).map(([name, text]): Cell => [
      `total.${name}`,
      text,
    ]),
    [`${kind}Id`, entity.id],
  ];
}

/** One row per record, or per item of a meal or exercise. `entities` must not be empty. */
export async function writeCsv(content: CsvContent): Promise<Uint8Array> {
  const [listField = ''] = getCollectionFields(content.kind).lists;
  const lines: string[] = [];
  await forEachSliced(content.entities, (entity) => {
    const items = (entity as RecordData)[listField] as unknown[] | undefined;
    for (let itemIndex = 0; itemIndex < Math.max(1, items?.length ?? 0); itemIndex += 1) {
      const cells = sortBy(encodeRow(content, entity, itemIndex), [
        ([heading]) => Number(ID_HEADING_PATTERN.test(heading)),
      ]);
      if (lines.length === 0) lines.push(Papa.unparse([cells.map(([heading]) => heading)]));
      lines.push(Papa.unparse([cells.map(([, text]) => text)], { quotes: needsQuotes }));
    }
  });
  return strToU8(`${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`);
}

/** Some spreadsheets also split at these, which could start a cell in the middle of a memo. */
function needsQuotes(text: string): boolean {
  return /[;\t]/.test(text);
}
