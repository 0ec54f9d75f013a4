import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { HEALTH_VALUE_KEYS, type HealthPlatform, type HealthValueKey } from '../ports/health';

// `scale` converts our value to HealthKit's: its percent unit is a fraction from 0 to 1.
const QUANTITY_TYPES = {
  weightKg: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', scale: 1 },
  bodyFatPct: { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%', scale: 0.01 },
  fatFreeKg: { identifier: 'HKQuantityTypeIdentifierLeanBodyMass', unit: 'kg', scale: 1 },
} as const;

export function createHealthKit(library: typeof HealthKit): HealthPlatform {
  function canWrite(key: HealthValueKey): boolean {
    const status = library.authorizationStatusFor(QUANTITY_TYPES[key].identifier);
    return status === library.AuthorizationStatus.sharingAuthorized;
  }

  return {
    name: 'Apple Health',

    async requestWriteAccess() {
      if (!library.isHealthDataAvailable()) return false;
      await library.requestAuthorization({
        toShare: HEALTH_VALUE_KEYS.map((key) => QUANTITY_TYPES[key].identifier),
      });
      return canWrite('weightKg');
    },

    async writeWeighIn({ recordId, version, measuredAtMs, values }) {
      const date = new Date(measuredAtMs);
      for (const key of HEALTH_VALUE_KEYS.filter(canWrite)) {
        const { identifier, unit, scale } = QUANTITY_TYPES[key];
        if (values[key] === undefined) continue;
        await library.saveQuantitySample(identifier, unit, values[key] * scale, date, date, {
          HKSyncIdentifier: `${recordId}:${key}`,
          HKSyncVersion: version,
        });
      }
    },

    async deleteWeighIn(recordId) {
      for (const key of HEALTH_VALUE_KEYS.filter(canWrite)) {
        await library.deleteObjects(QUANTITY_TYPES[key].identifier, {
          metadata: {
            withMetadataKey: 'HKSyncIdentifier',
            operatorType: library.ComparisonPredicateOperator.equalTo,
            value: `${recordId}:${key}`,
          },
        });
      }
    },
  };
}
