import type * as HealthConnect from 'react-native-health-connect';
import {
  HEALTH_VALUE_KEYS,
  type HealthPlatform,
  type HealthValueKey,
  type HealthWeighIn,
} from '../ports/health';

const RECORD_TYPES = {
  weightKg: 'Weight',
  bodyFatPct: 'BodyFat',
  fatFreeKg: 'LeanBodyMass',
} as const;

function createRecord(
  weighIn: HealthWeighIn,
  key: HealthValueKey,
  value: number,
): HealthConnect.HealthConnectRecord {
  const base = {
    time: new Date(weighIn.measuredAtMs).toISOString(),
    metadata: {
      clientRecordId: `${weighIn.recordId}:${key}`,
      clientRecordVersion: weighIn.version,
    },
  };
  // The library treats any unknown unit, including "kg", as grams.
  const mass = { value, unit: 'kilograms' } as const;
  switch (key) {
    case 'weightKg':
      return { ...base, recordType: 'Weight', weight: mass };
    case 'bodyFatPct':
      return { ...base, recordType: 'BodyFat', percentage: value };
    case 'fatFreeKg':
      return { ...base, recordType: 'LeanBodyMass', mass };
  }
}

export function createHealthConnect(library: typeof HealthConnect): HealthPlatform {
  async function listWritableKeys(): Promise<HealthValueKey[]> {
    await library.initialize();
    const granted = await library.getGrantedPermissions();
    return HEALTH_VALUE_KEYS.filter((key) =>
      granted.some(
        ({ accessType, recordType }) => accessType === 'write' && recordType === RECORD_TYPES[key],
      ),
    );
  }

  return {
    name: 'Health Connect',

    async requestWriteAccess() {
      if ((await library.getSdkStatus()) !== library.SdkAvailabilityStatus.SDK_AVAILABLE)
        return false;
      if ((await listWritableKeys()).includes('weightKg')) return true;
      await library.requestPermission(
        HEALTH_VALUE_KEYS.map((key) => ({ accessType: 'write', recordType: RECORD_TYPES[key] })),
      );
      return (await listWritableKeys()).includes('weightKg');
    },

    async writeWeighIn(weighIn) {
      // `insertRecords` accepts one record type per call.
      for (const key of await listWritableKeys()) {
        const value = weighIn.values[key];
        if (value !== undefined) await library.insertRecords([createRecord(weighIn, key, value)]);
      }
    },

    async deleteWeighIn(recordId) {
      for (const key of await listWritableKeys()) {
        await library.deleteRecordsByUuids(RECORD_TYPES[key], [], [`${recordId}:${key}`]);
      }
    },
  };
}
