import type { Heading, RowReader } from '../import/row-reader';
import { convertMassToPercent, convertPercentToMass, defineBodyFormat } from './body-mapping';

const OPEN_SCALE_GIRTHS = { neck: 'neck', chest: 'chest', waist: 'waist', hip: 'hip|hips' };

const OPEN_SCALE_2 = defineBodyFormat({
  app: 'openScale',
  dateHeading: 'dateTime',
  requiredHeadings: ['lbm|caliper1|visceralFat', 'fat'],
  impliedAnswers: { unit: 'kg', length: 'cm' },
  girths: OPEN_SCALE_GIRTHS,
  metrics: {
    bodyFatPct: 'fat',
    waterPct: 'water',
    musclePct: 'muscle',
    boneKg: 'bone',
    fatFreeKg: 'lbm',
    visceralFatLevel: 'visceralFat',
  },
});

/** openScale 3 writes a percentage or a mass, as its user chose, and does not say which. */
function askPercentOrMass(
  heading: Heading,
  question: 'fat' | 'water' | 'muscle',
): ReturnType<typeof convertMassToPercent> {
  const read = (row: RowReader, weightKg: number): number | undefined => {
    const value = row.getNonZero(heading);
    const isMass = value && row.table.getAnswer(question, row.getText(heading)) === 'mass';
    return isMass ? convertMassToPercent(heading).read(row, weightKg) : value;
  };
  return { heading, read };
}

const OPEN_SCALE_3 = defineBodyFormat({
  app: 'openScale',
  dateHeading: 'date',
  requiredHeadings: ['time', 'body_fat|bmi|comment', 'lbm|muscle|water|bone|hips'],
  girths: OPEN_SCALE_GIRTHS,
  metrics: {
    bodyFatPct: askPercentOrMass('body_fat', 'fat'),
    waterPct: askPercentOrMass('water', 'water'),
    musclePct: askPercentOrMass('muscle', 'muscle'),
    boneKg: 'bone',
    fatFreeKg: 'lbm',
    visceralFatLevel: 'visceral_fat',
    bmrKcal: 'bmr',
  },
});

const WITHINGS = defineBodyFormat({
  app: 'Withings',
  dateHeading: 'date',
  requiredHeadings: ['fat mass'],
  metrics: {
    bodyFatPct: convertMassToPercent('fat mass'),
    waterPct: convertMassToPercent('hydration'),
    boneKg: 'bone mass',
    muscleKg: 'muscle mass',
  },
});

const RENPHO = defineBodyFormat({
  app: 'Renpho',
  dateHeading: 'time of measurement|date',
  requiredHeadings: ['fat-free body weight|fat-free mass|metabolic age'],
  metrics: {
    bodyFatPct: 'body fat %|body fat',
    fatFreeKg: 'fat-free body weight|fat-free mass',
    subcutaneousFatPct: 'subcutaneous fat %|subcutaneous fat',
    visceralFatLevel: 'visceral fat',
    waterPct: 'body water %|body water',
    skeletalMusclePct: 'skeletal muscle %|skeletal muscle',
    muscleKg: 'muscle mass',
    boneKg: 'bone mass',
    proteinKg: convertPercentToMass('protein %|protein'),
    bmrKcal: 'bmr (kcal)|bmr',
  },
});

const ZEPP_LIFE = defineBodyFormat({
  app: 'Zepp Life',
  dateHeading: 'time|timestamp',
  requiredHeadings: ['fatRate'],
  impliedAnswers: { unit: 'kg' },
  // The file names nobody, so height is all that tells its people apart.
  getPerson(row) {
    const heightCm = row.getNonZero('height');
    return heightCm ? `${heightCm} cm` : undefined;
  },
  metrics: {
    bodyFatPct: 'fatRate',
    waterPct: 'bodyWaterRate',
    boneKg: 'boneMass',
    bmrKcal: 'metabolism',
    muscleKg: 'muscleRate',
    visceralFatLevel: 'visceralFat',
  },
});

const EUFY = defineBodyFormat({
  app: 'Eufy',
  dateHeading: 'time',
  requiredHeadings: ['family members'],
  getPerson: (row) => row.getText('family members'),
  metrics: {
    bodyFatPct: 'body fat %',
    muscleKg: 'muscle mass',
    musclePct: 'muscle mass %',
    bmrKcal: 'bmr',
    waterPct: 'water|water %',
    fatKg: 'body fat mass',
    fatFreeKg: 'lean body mass',
    boneKg: 'bone mass',
    visceralFatLevel: 'visceral fat',
    proteinKg: convertPercentToMass('protein %'),
    skeletalMuscleKg: 'skeletal muscle mass',
    subcutaneousFatPct: 'subcutaneous fat %',
  },
});

export const SCALE_APP_FORMATS = [OPEN_SCALE_2, RENPHO, WITHINGS, ZEPP_LIFE, EUFY, OPEN_SCALE_3];
