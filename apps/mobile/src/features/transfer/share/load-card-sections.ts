import { mergeGirths, type BodyRecord, type MeasureRecord } from '@bht/domain/body';
import { hasMealContent, sumMeals, type Meal } from '@bht/domain/diet';
import {
  hasDoneSteps,
  splitActiveTime,
  sumEntries,
  type ExerciseEntry,
} from '@bht/domain/exercise';
import { countTags, EMOTIONS, type EmotionEntry } from '@bht/domain/mood';
import type { DisplayUnits } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import type { CsvKind } from '@bht/domain/transfer';
import { formatQuantity, KCAL_UNIT, splitQuantity, type QuantityPart } from '@bht/domain/units';
import { uniq } from 'es-toolkit/array';
import type { StoreReader } from '../../../data';
import { joinCaption } from '../../../ui/display/join-caption';
import { formatCarbs } from '../../diet';
import { loadHabitsDone } from '../../habits';
import { getEmotionLabel } from '../../mood';
import { listNames } from '../format-transfer';
import { t } from '../strings';

const MAX_TAG_COUNT = 3;
const MAX_HABIT_COUNT = 2;

interface Summary {
  value: QuantityPart[];
  caption?: string;
}

export interface CardSection extends Summary {
  kind: CsvKind;
}

function summarizeWeight(reading: BodyRecord | null, units: DisplayUnits): Summary | undefined {
  if (!reading) return undefined;
  const percent = reading.metrics.bodyFatPct?.toFixed(1);
  return {
    value: splitQuantity(reading.weightKg, units.weight),
    caption: percent && t('bodyFat', { percent }),
  };
}

function summarizeGirths(records: MeasureRecord[], units: DisplayUnits): Summary | undefined {
  const girths = mergeGirths(records);
  const count = Object.keys(girths).length;
  if (count === 0) return undefined;
  if (!girths.waist)
    return { value: [{ text: String(count), symbol: t('girthCount', { count }) }] };
  const hip = girths.hip
    ? t('hip', { length: formatQuantity(girths.hip, units.girth) })
    : undefined;
  return { value: splitQuantity(girths.waist, units.girth), caption: joinCaption(t('waist'), hip) };
}

function summarizeMeals(meals: Meal[]): Summary | undefined {
  if (meals.length === 0) return undefined;
  const totals = sumMeals(meals);
  const mealCount = t('mealCount', { count: meals.length });
  if (!totals) return { value: [{ text: mealCount, symbol: '' }] };

  return {
    value: splitQuantity(totals.kcal, KCAL_UNIT),
    caption: joinCaption(mealCount, formatCarbs(totals)),
  };
}

function summarizeExercise(entries: ExerciseEntry[]): Summary | undefined {
  const names = uniq(entries.filter(hasDoneSteps).map(({ name }) => name));
  if (names.length === 0) return undefined;
  return {
    value: splitActiveTime(entries),
    caption: joinCaption(formatQuantity(sumEntries(entries).kcal, KCAL_UNIT), listNames(names, 1)),
  };
}

function summarizeMood(entries: EmotionEntry[]): Summary | undefined {
  const tags = countTags(entries)
    .slice(0, MAX_TAG_COUNT)
    .map(({ tag }) => tag);
  if (tags.length === 0) return undefined;
  return {
    value: [{ text: tags.map((tag) => EMOTIONS[tag].emoji).join(' '), symbol: '' }],
    caption: tags.map(getEmotionLabel).join(', '),
  };
}

function summarizeHabits(titles: string[]): Summary | undefined {
  if (titles.length === 0) return undefined;
  return {
    value: [{ text: String(titles.length), symbol: t('done') }],
    caption: listNames(titles, MAX_HABIT_COUNT),
  };
}

/** A section for each kind that has records on `day`. No summary reads a memo. */
export async function loadCardSections(
  store: StoreReader,
  { profileId, day, units }: { profileId: string; day: Day; units: DisplayUnits },
): Promise<CardSection[]> {
  const filter = { profileId, from: day, to: day };
  const [habitsDone] = await loadHabitsDone(store, profileId, filter);
  const summaries: [CsvKind, Summary | undefined][] = [
    ['bodyRecord', summarizeWeight(await store.findLatest('bodyRecord', filter), units)],
    ['measureRecord', summarizeGirths(await store.list('measureRecord', filter), units)],
    ['exerciseEntry', summarizeExercise(await store.list('exerciseEntry', filter))],
    ['meal', summarizeMeals((await store.list('meal', filter)).filter(hasMealContent))],
    ['habitCheck', summarizeHabits(habitsDone?.habits.map(({ title }) => title) ?? [])],
    ['emotionEntry', summarizeMood(await store.list('emotionEntry', filter))],
  ];
  return summaries.flatMap(([kind, summary]) => (summary ? { kind, ...summary } : []));
}
