import { partition } from 'es-toolkit/array';
import { mean, median } from 'simple-statistics';
import { addDays, countDaysBetween, toEpochDay, type Day } from '../time';
import { toGrams } from '../units';
import { computeCorrelation, MIN_PAIRED_DAYS, type PairedValues } from './correlation';
import { fillRestDays, type DailyRecords, type DailySeries } from './daily-records';

export const LINK_WINDOW_DAYS = 90;
const LINK_INTERVAL_DAYS = 28;
const FALSE_DISCOVERY_RATE = 0.01;
const MIN_SHOWN_CORRELATION = 0.3;

const LINK_PAIRS = [
  { factor: 'exerciseMin', outcome: 'moodScore' },
  { factor: 'exerciseMin', outcome: 'nextMoodScore' },
  { factor: 'exerciseMin', outcome: 'kcal' },
  { factor: 'habitCount', outcome: 'moodScore' },
  { factor: 'moodScore', outcome: 'kcal' },
  { factor: 'kcal', outcome: 'weightChangeKg' },
  { factor: 'carbsG', outcome: 'weightChangeKg' },
  { factor: 'exerciseMin', outcome: 'weightChangeKg' },
] as const;

type LinkPair = (typeof LINK_PAIRS)[number];

export interface OutcomeGroup {
  dayCount: number;
  mean: number;
}

export type Finding = LinkPair & {
  direction: 'higher' | 'lower';
  dayCount: number;
  /** The outcome on the days when the factor was above its median, and on the others. */
  groups?: { above: OutcomeGroup; others: OutcomeGroup };
};

export interface LinkAnalysis {
  /** Most certain first. */
  findings: Finding[];
  /** How many more days the best-covered pair needs before it can be tested. */
  missingDayCount: number;
}

/** Links are recomputed only every 28 days, because each look adds a chance of a false finding. */
export function getLinkSchedule(
  firstRecordDay: Day,
  day: Day,
): { analyzedTo?: Day; nextAnalysisOn: Day } {
  const intervalCount = Math.max(
    0,
    Math.floor(countDaysBetween(firstRecordDay, day) / LINK_INTERVAL_DAYS),
  );
  const analyzedOn = addDays(firstRecordDay, intervalCount * LINK_INTERVAL_DAYS);
  return {
    analyzedTo: intervalCount > 0 ? addDays(analyzedOn, -1) : undefined,
    nextAnalysisOn: addDays(analyzedOn, LINK_INTERVAL_DAYS),
  };
}

function shiftToPreviousDay(series: DailySeries): DailySeries {
  return new Map(Array.from(series, ([day, value]) => [addDays(day, -1), value]));
}

function computeNextDayChanges(weightsKg: DailySeries): DailySeries {
  const changes: DailySeries = new Map();
  for (const [day, nextKg] of shiftToPreviousDay(weightsKg)) {
    const weightKg = weightsKg.get(day);
    if (weightKg !== undefined) changes.set(day, toGrams(nextKg - weightKg) / 1000);
  }
  return changes;
}

function pairSeries(factor: DailySeries, outcome: DailySeries): PairedValues {
  const days = [...factor.keys()].filter((day) => outcome.has(day));
  return {
    epochDays: days.map(toEpochDay),
    xs: days.flatMap((day) => factor.get(day) ?? []),
    ys: days.flatMap((day) => outcome.get(day) ?? []),
  };
}

/** Undefined if the plain averages, which include drift and weekdays, disagree with `r`. */
function compareGroups({ xs, ys }: PairedValues, r: number): Finding['groups'] {
  const threshold = median(xs);
  const [above, others] = partition([...ys.entries()], ([index]) => (xs[index] ?? 0) > threshold);
  if (above.length === 0) return undefined;
  const summarize = (entries: [number, number][]): OutcomeGroup => ({
    dayCount: entries.length,
    mean: mean(entries.map(([, y]) => y)),
  });
  const groups = { above: summarize(above), others: summarize(others) };
  return (groups.above.mean - groups.others.mean) * r > 0 ? groups : undefined;
}

export function findLinks(records: DailyRecords): LinkAnalysis {
  const series = {
    ...records,
    exerciseMin: fillRestDays(records.exerciseMin, records),
    habitCount: fillRestDays(records.habitCount, records),
    nextMoodScore: shiftToPreviousDay(records.moodScore),
    weightChangeKg: computeNextDayChanges(records.weightKg),
  };
  const tests = LINK_PAIRS.map((pair) => {
    const values = pairSeries(series[pair.factor], series[pair.outcome]);
    return { pair, values, r: 0, pValue: 1, ...computeCorrelation(values) };
  }).sort((left, right) => left.pValue - right.pValue);

  // Benjamini-Hochberg.
  const lastIndex = tests.findLastIndex(
    ({ pValue }, index) => pValue <= (FALSE_DISCOVERY_RATE * (index + 1)) / tests.length,
  );
  const significant = tests
    .slice(0, lastIndex + 1)
    .filter(({ r }) => Math.abs(r) >= MIN_SHOWN_CORRELATION);
  return {
    findings: significant.map(({ pair, values, r }) => ({
      ...pair,
      direction: r > 0 ? 'higher' : 'lower',
      dayCount: values.xs.length,
      groups: compareGroups(values, r),
    })),
    missingDayCount: Math.max(
      0,
      MIN_PAIRED_DAYS - Math.max(...tests.map(({ values }) => values.xs.length)),
    ),
  };
}
