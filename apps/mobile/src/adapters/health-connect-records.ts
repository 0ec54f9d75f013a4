import type { HealthConnectRecord, RecordResult } from 'react-native-health-connect';
import type { HealthSample, HealthValueKey, HealthWeighIn } from '../ports/health';

export const RECORD_TYPES = {
  weightKg: 'Weight',
  bodyFatPct: 'BodyFat',
  fatFreeKg: 'LeanBodyMass',
  boneKg: 'BoneMass',
  waterKg: 'BodyWaterMass',
} as const;

export type BodyRecordResult = {
  [Key in HealthValueKey]: RecordResult<(typeof RECORD_TYPES)[Key]>;
}[HealthValueKey];

/** Undefined if `weighIn` has no value for `key`. */
export function createRecord(
  weighIn: HealthWeighIn,
  key: HealthValueKey,
): HealthConnectRecord | undefined {
  const value = weighIn.values[key];
  if (value === undefined) return undefined;
  const base = {
    time: new Date(weighIn.measuredAtMs).toISOString(),
    metadata: {
      clientRecordId: `${weighIn.recordId}:${key}`,
      clientRecordVersion: weighIn.version,
    },
  };
  if (key === 'bodyFatPct') return { ...base, recordType: 'BodyFat', percentage: value };

  // The library treats any unknown unit, including "kg", as grams.
  const mass = { value, unit: 'kilograms' } as const;
  return key === 'weightKg'
    ? { ...base, recordType: 'Weight', weight: mass }
    : { ...base, recordType: RECORD_TYPES[key], mass };
}

function getRecordValue(record: BodyRecordResult): number {
  if ('percentage' in record) return record.percentage;
  return ('weight' in record ? record.weight : record.mass).inKilograms;
}

/** `dataOriginFilter` cannot exclude an app, so our own records are dropped here. */
export function listForeignSamples(
  records: BodyRecordResult[],
  applicationId: string | null,
): HealthSample[] {
  return records.flatMap((record) => {
    const { id, dataOrigin } = record.metadata ?? {};
    if (!id || dataOrigin === applicationId) return [];
    return { id, measuredAtMs: Date.parse(record.time), value: getRecordValue(record) };
  });
}
