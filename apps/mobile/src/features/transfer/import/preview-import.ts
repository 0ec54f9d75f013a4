import type { EntityKind } from '@bht/domain/entities';
import { forEachSliced, groupBySliced } from '@bht/domain/scheduling';
import { getLocalDay, type Day, type DayRange } from '@bht/domain/time';
import {
  findMoodLevel,
  planImport,
  readRows,
  type Answers,
  type ColumnChoice,
  type DatedRecord,
  type ImportReading,
  type ImportSource,
  type MoodMeaning,
  type PlanContext,
  type RowNotices,
} from '@bht/domain/transfer';
import { memoize } from 'es-toolkit/function';
import type { Services } from '../../../data';
import { listFilePeople, type FilePerson } from './file-people';
import { selectNewRecords } from './select-new-records';

export interface ImportChoices {
  answers?: Answers;
  columnChoice?: ColumnChoice;
  /** A profile id for each of the file's people. Null leaves that person out. */
  profileIds?: ReadonlyMap<string, string | null>;
  moodMeanings?: ReadonlyMap<string, MoodMeaning>;
}

export interface ImportOutcome extends RowNotices {
  newRecords: DatedRecord[];
  newCounts: Map<EntityKind, number>;
  knownCount: number;
  /** Of the new and the known records together. */
  range?: DayRange;
}

export interface ImportPreview extends Pick<ImportReading, 'questions' | 'unreadHeadings'> {
  people: FilePerson[];
  selfNamedMoods: string[];
  /** Undefined while a question is unanswered. */
  outcome?: ImportOutcome;
}

async function loadPlanContext(
  { store, clock }: Services,
  profileId: string,
  { moodMeanings = new Map() }: ImportChoices,
): Promise<PlanContext> {
  return {
    profileId,
    moodMeanings,
    nowMs: clock.now(),
    habits: await store.list('habit', { profileId }),
    customExercises: await store.list('customExercise'),
    findBodyWeightKg: memoize(
      async (day: Day) => (await store.findLatest('bodyRecord', { profileId, to: day }))?.weightKg,
    ),
  };
}

async function computeOutcome(
  services: Services,
  reading: ImportReading,
  people: FilePerson[],
  choices: ImportChoices,
): Promise<ImportOutcome> {
  const profileIds = new Map(people.map(({ name, profileId }) => [name, profileId]));
  const rowsByProfile = await groupBySliced(reading.rows, ({ person = '' }) =>
    profileIds.get(person),
  );
  const assignments = [];
  for (const [profileId, rows] of rowsByProfile) {
    if (profileId)
      assignments.push({ rows, context: await loadPlanContext(services, profileId, choices) });
  }
  const plan = await planImport(assignments);
  const newRecords = await selectNewRecords(services.store, plan.records);
  const recordsByKind = await groupBySliced(newRecords, ({ kind }) => kind);
  const days = [...(await groupBySliced(plan.records, ({ day }) => day)).keys()].sort();
  const [from, to] = [days[0], days.at(-1)];
  return {
    newRecords,
    newCounts: new Map(Array.from(recordsByKind, ([kind, { length }]) => [kind, length])),
    knownCount: plan.records.length - newRecords.length,
    range: from && to && { from, to },
    skipped: reading.skipped.concat(plan.skipped),
    adjusted: reading.adjusted.concat(plan.adjusted),
  };
}

/** What importing `source` with `choices` would do. It writes nothing. */
export async function previewImport(
  services: Services,
  source: ImportSource,
  choices: ImportChoices,
): Promise<ImportPreview> {
  const reading = await readRows(source, { ...choices, today: getLocalDay(services.clock.now()) });
  const people = await listFilePeople(services.store, reading.rows, choices.profileIds);
  const moods = new Set<string>();
  await forEachSliced(reading.rows, (row) => {
    if (row.type === 'mood' && !findMoodLevel(row.mood)) moods.add(row.mood);
  });
  const selfNamedMoods = [...moods];
  const isAnswered =
    reading.status === 'complete' &&
    people.every(({ profileId }) => profileId !== undefined) &&
    selfNamedMoods.every((mood) => choices.moodMeanings?.has(mood));
  return {
    questions: reading.questions,
    unreadHeadings: reading.unreadHeadings,
    people,
    selfNamedMoods,
    outcome: isAnswered ? await computeOutcome(services, reading, people, choices) : undefined,
  };
}
