import { computeCentileBmi, type Girths } from '@bht/domain/body';
import { getSubject, type Subject } from '@bht/domain/profiles';
import { createTimestampAt, getIsoWeekday, type Day, type Timestamp } from '@bht/domain/time';
import { mapValues, round } from 'es-toolkit';
import { DAYS_PER_YEAR } from './profiles';
import type { Random } from './random';
import type { SampleGenerator, SampleRecords } from './sample-context';

const WEIGH_IN_INTERVAL_DAYS = { adult: 1, child: 10, pet: 14 };
const TAPE_INTERVAL_DAYS = { adult: 14, child: 60, pet: 60 };
const DIET_DAY_COUNT = 84;
/** Each year has a holiday without readings, counted back from today. */
const HOLIDAY = { fromDaysAgo: 160, toDaysAgo: 146 };

/** The weight without daily noise. Whoever has a goal has been losing for 12 weeks. */
function computeBaseWeightKg(
  subject: Subject,
  goalKg: number | undefined,
  daysAgo: number,
): number {
  const seasonalFactor = 1 + 0.012 * Math.sin((2 * Math.PI * daysAgo) / DAYS_PER_YEAR);
  if (goalKg)
    return (
      goalKg * (1.06 + (0.05 * Math.min(daysAgo, DIET_DAY_COUNT)) / DIET_DAY_COUNT) * seasonalFactor
    );
  if (!subject.heightCm) return 12 * seasonalFactor;

  const adultBmi = subject.sex === 'male' ? 25.8 : 22.5;
  const childBmi = computeCentileBmi(subject, 50);
  return (childBmi ? childBmi * 1.03 : adultBmi) * (subject.heightCm / 100) ** 2 * seasonalFactor;
}

function computeGirths({ category, sex, heightCm = 0 }: Subject, weightKg: number): Girths {
  if (category === 'pet')
    return mapValues({ neck: 13.5, chest: 22, waist: 23 }, (ratio) => ratio * Math.cbrt(weightKg));
  // The girth of a cylinder grows with the square root of its mass per length.
  const size = Math.sqrt(weightKg / heightCm);
  const trunkRatios =
    sex === 'male'
      ? { neck: 57, chest: 150, waist: 130, hip: 148 }
      : { neck: 51, chest: 143, waist: 124, hip: 153 };
  return mapValues(
    { ...trunkRatios, leftArm: 45, rightArm: 45.6, leftThigh: 86, rightThigh: 86.5, calf: 56 },
    (ratio) => ratio * size,
  );
}

function createMorningTimestamp(day: Day, random: Random): Timestamp {
  return createTimestampAt(day, `0${getIsoWeekday(day) > 5 ? 8 : 6}:${random.nextInteger(20, 59)}`);
}

export const generateBodyRecords: SampleGenerator = ({ profile, days, random }) => {
  const records: Required<Pick<SampleRecords, 'bodyRecord' | 'measureRecord'>> = {
    bodyRecord: [],
    measureRecord: [],
  };
  let waterFraction = 0;

  for (const [index, day] of days.entries()) {
    const daysAgo = days.length - 1 - index;
    if (daysAgo % 365 <= HOLIDAY.fromDaysAgo && daysAgo % 365 >= HOLIDAY.toDaysAgo) continue;
    const subject = getSubject(profile, day);
    const baseKg = computeBaseWeightKg(subject, profile.goalWeightKg, daysAgo);
    const shared = { profileId: profile.id, measuredAt: createMorningTimestamp(day, random) };
    // Retained water carries over from one day to the next.
    waterFraction = 0.5 * waterFraction + random.nextNormal(0, 0.003);

    if (daysAgo % WEIGH_IN_INTERVAL_DAYS[subject.category] === 0) {
      const isAdult = subject.category === 'adult';
      records.bodyRecord.push({
        ...shared,
        id: random.nextId(),
        source: isAdult ? 'scale' : 'manual',
        weightKg: round(baseKg * (1 + waterFraction), subject.category === 'pet' ? 2 : 1),
        impedanceOhm: isAdult
          ? Math.round(random.nextNormal(subject.sex === 'male' ? 460 : 540, 6))
          : undefined,
        metrics: {},
        syncedToHealth: false,
      });
    }
    if (daysAgo % TAPE_INTERVAL_DAYS[subject.category] === 0) {
      const girths = computeGirths(subject, baseKg);
      records.measureRecord.push({
        ...shared,
        id: random.nextId(),
        parts: mapValues(
          girths,
          (girthCm) => girthCm && round(random.nextNormal(girthCm, 0.25), 1),
        ),
      });
    }
  }
  return records;
};
