import { SkippedRowError } from '../import/import-row';
import { applyUtcOffset } from '../import/row-time';
import { readUtcOffset } from '../readers/read-date';
import { defineBodyFormat, mapBodyRow, type BodyMapping } from './body-mapping';
import type { TableFormat } from './table-format';

const GARMIN_MAPPING: BodyMapping = {
  metrics: {
    bodyFatPct: 'body fat',
    skeletalMuscleKg: 'skeletal muscle mass',
    boneKg: 'bone mass',
    waterPct: 'body water',
  },
};

const GARMIN: TableFormat = {
  app: 'Garmin Connect',
  dateHeading: 'time',
  requiredHeadings: ['weight', 'change'],
  createMapper() {
    // A date is a row of its own, above that day's weigh-ins.
    let dateText = '';
    return (row) => {
      const text = row.requireText('time');
      const isDateRow = row.getText('weight') === '' && !/^\d{1,2}:/.test(text);
      if (!isDateRow) return mapBodyRow(row, row.parseTime(dateText, text), GARMIN_MAPPING);
      dateText = text;
      return [];
    };
  },
};

const FITBIT = defineBodyFormat({
  app: 'Fitbit',
  dateHeading: 'date',
  requiredHeadings: ['bmi', 'fat'],
  matches: ({ columns }) => columns.every(({ key }) => key !== 'time'),
  metrics: { bodyFatPct: 'fat' },
  // The next section starts with its title, and failing that with its own header.
  isEndOfSection: ({ cells }) =>
    cells.some((cell) => /^(foods|activities|sleep|food log.*|date|start time)$/i.test(cell)),
  findRepeatedRows(rows) {
    const weighIns = rows
      .filter((row) => row.type === 'body')
      .sort((first, second) => (first.day < second.day ? -1 : 1));
    return weighIns.filter((row, index) => row.weightKg === weighIns[index - 1]?.weightKg);
  },
});

const SAMSUNG_MAPPING: BodyMapping = {
  metrics: {
    bodyFatPct: 'body_fat',
    fatKg: 'body_fat_mass',
    fatFreeKg: 'fat_free_mass',
    skeletalMusclePct: 'skeletal_muscle',
    skeletalMuscleKg: 'skeletal_muscle_mass',
    waterKg: 'total_body_water',
    bmrKcal: 'basal_metabolic_rate',
  },
};

const SAMSUNG_HEALTH: TableFormat = {
  app: 'Samsung Health',
  dateHeading: 'start_time',
  requiredHeadings: ['weight', 'time_offset'],
  impliedAnswers: { unit: 'kg' },
  createMapper: () => (row) => {
    const utcTime = row.getTime('start_time');
    const offsetMinutes = readUtcOffset(row.requireText('time_offset'));
    if (offsetMinutes === undefined)
      throw new SkippedRowError('invalidDate', row.getText('time_offset'));
    return mapBodyRow(row, applyUtcOffset(utcTime, offsetMinutes), SAMSUNG_MAPPING);
  },
};

const GOOGLE_FIT = defineBodyFormat({
  app: 'Google Fit',
  dateHeading: 'date',
  weightHeading: 'average weight',
  requiredHeadings: [],
});

export const WEARABLE_APP_FORMATS = [GARMIN, FITBIT, SAMSUNG_HEALTH, GOOGLE_FIT];
