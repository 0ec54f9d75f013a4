import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { HealthPlatform } from '../ports/health';

const PAGE_SIZE = 500;

// `factor` is our units per HealthKit unit: its percent is a fraction. It has no bone or water mass.
const QUANTITY_TYPES = [
  { key: 'weightKg', identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', factor: 1 },
  {
    key: 'bodyFatPct',
    identifier: 'HKQuantityTypeIdentifierBodyFatPercentage',
    unit: '%',
    factor: 100,
  },
  { key: 'fatFreeKg', identifier: 'HKQuantityTypeIdentifierLeanBodyMass', unit: 'kg', factor: 1 },
] as const;

const IDENTIFIERS = QUANTITY_TYPES.map(({ identifier }) => identifier);

export function createHealthKit(library: typeof HealthKit): HealthPlatform {
  function listWritableTypes(): (typeof QUANTITY_TYPES)[number][] {
    return QUANTITY_TYPES.filter(
      ({ identifier }) =>
        library.authorizationStatusFor(identifier) ===
        library.AuthorizationStatus.sharingAuthorized,
    );
  }

  return {
    name: 'Apple Health',
    isAvailable: () => library.isHealthDataAvailableAsync(),

    async requestAccess(access) {
      if (!library.isHealthDataAvailable()) return;
      await library.requestAuthorization(
        access === 'read' ? { toRead: IDENTIFIERS } : { toShare: IDENTIFIERS },
      );
    },

    async listAllowedKeys(access) {
      if (!library.isHealthDataAvailable()) return [];
      if (access === 'write') return listWritableTypes().map(({ key }) => key);
      // A query before the prompt has been shown can crash the app.
      const status = await library.getRequestStatusForAuthorization({ toRead: IDENTIFIERS });
      return status === library.AuthorizationRequestStatus.unnecessary
        ? QUANTITY_TYPES.map(({ key }) => key)
        : [];
    },

    async writeWeighIns(weighIns) {
      for (const { key, identifier, unit, factor } of listWritableTypes()) {
        for (const { recordId, version, measuredAtMs, values } of weighIns) {
          if (values[key] === undefined) continue;
          const date = new Date(measuredAtMs);
          await library.saveQuantitySample(identifier, unit, values[key] / factor, date, date, {
            HKSyncIdentifier: `${recordId}:${key}`,
            HKSyncVersion: version,
          });
        }
      }
    },

    async deleteValues(recordId, keys) {
      for (const { key, identifier } of listWritableTypes()) {
        if (!keys.includes(key)) continue;
        await library.deleteObjects(identifier, {
          metadata: {
            withMetadataKey: 'HKSyncIdentifier',
            operatorType: library.ComparisonPredicateOperator.equalTo,
            value: `${recordId}:${key}`,
          },
        });
      }
    },

    async readPage(key, anchor) {
      const type = QUANTITY_TYPES.find((candidate) => candidate.key === key);
      if (!type) throw new Error(`HealthKit has no quantity type for key ${key}`);
      // Without `unit`, quantities arrive in the user's preferred unit.
      const { samples, deletedSamples, newAnchor } = await library.queryQuantitySamplesWithAnchor(
        type.identifier,
        { anchor, unit: type.unit, limit: PAGE_SIZE },
      );
      const ownBundleId = library.currentAppSource().bundleIdentifier;
      return {
        samples: samples
          .filter(({ sourceRevision }) => sourceRevision.source.bundleIdentifier !== ownBundleId)
          .map(({ uuid, startDate, quantity }) => ({
            id: uuid,
            measuredAtMs: startDate.getTime(),
            value: quantity * type.factor,
          })),
        deletedIds: deletedSamples.map(({ uuid }) => uuid),
        cursor: newAnchor,
        hasMore: samples.length + deletedSamples.length > 0,
      };
    },
  };
}
