import { uniqBy } from 'es-toolkit/array';
import {
  assessMeasurement,
  type AssessedMetric,
  type BandLevel,
  type BodyRecord,
  type MetricKey,
} from '../body';
import { getSubject, type Profile, type Settings } from '../profiles';
import { DAYS_PER_WEEK, getTrailingRange, type Day } from '../time';
import { sliceSeries, type DailySeries } from './daily-records';

export const RECENT_READING_DAYS = 30;
const MIN_NEGATIVE_DAYS = 3;

export const RULE_KEYS = ['bodyFatHigh', 'muscleLow', 'negativeMood'] as const;
export type RuleKey = (typeof RULE_KEYS)[number];

/** The latest value of each metric, so that a weight-only reading hides no earlier composition. */
export function assessLatestMetrics(
  readings: BodyRecord[],
  profile: Profile,
  bmiStandard: Settings['bmiStandard'],
): AssessedMetric[] {
  const newestFirst = readings
    .toReversed()
    .flatMap((reading) =>
      assessMeasurement(reading, getSubject(profile, reading.day), bmiStandard),
    );
  return uniqBy(newestFirst, ({ key }) => key);
}

export function countNegativeDays(moodScores: DailySeries, day: Day): number {
  return [...sliceSeries(moodScores, getTrailingRange(day, DAYS_PER_WEEK)).values()].filter(
    (score) => score < 0,
  ).length;
}

export function listActiveRules(
  profile: Profile,
  day: Day,
  evidence: { metrics: AssessedMetric[]; negativeDayCount: number },
): RuleKey[] {
  const { category } = getSubject(profile, day);
  const getLevel = (key: MetricKey): BandLevel | undefined =>
    evidence.metrics.find((metric) => metric.key === key)?.band?.level;
  const isActive = {
    bodyFatHigh: category === 'adult' && getLevel('bodyFatPct') === 'high',
    muscleLow: category === 'adult' && getLevel('muscleKg') === 'low',
    negativeMood: category !== 'pet' && evidence.negativeDayCount >= MIN_NEGATIVE_DAYS,
  };
  return RULE_KEYS.filter((key) => isActive[key]);
}
