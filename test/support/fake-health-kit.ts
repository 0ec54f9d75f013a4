import { randomUUID } from 'node:crypto';
import { partition, remove, sortBy } from 'es-toolkit';

const OWN_BUNDLE_ID = 'app.bodyhealthtracker';
const IDENTIFIERS = {
  weight: 'HKQuantityTypeIdentifierBodyMass',
  bodyFat: 'HKQuantityTypeIdentifierBodyFatPercentage',
};
// Samples are held in kilograms and percent. HealthKit's `%` is a fraction.
const UNIT_FACTORS = { kg: 1, lb: 0.45359237, '%': 100 };

/** A stand-in for @kingstinct/react-native-healthkit, whose user prefers pounds. */
export function createFakeHealthKit() {
  const samples = [];
  const deletions = [];
  const requested = { read: new Set(), write: new Set() };
  const faults = { isUnavailable: false, deniedType: undefined, failingType: undefined };
  const isDenied = (identifier) => identifier === IDENTIFIERS[faults.deniedType];
  const isOwn = (sample) => sample.sourceRevision.source.bundleIdentifier === OWN_BUNDLE_ID;
  let sequence = 0;

  function addSample(bundleIdentifier, fields) {
    sequence += 1;
    const uuid = randomUUID();
    samples.push({ ...fields, sequence, uuid, sourceRevision: { source: { bundleIdentifier } } });
    return uuid;
  }

  function deleteSamples(isMatch) {
    const removed = remove(samples, isMatch);
    for (const sample of removed)
      deletions.push({ ...sample, sequence: (sequence += 1), isDeleted: true });
    return removed;
  }

  function assertWorking(identifier) {
    if (identifier === IDENTIFIERS[faults.failingType])
      throw new Error('Protected health data is inaccessible');
  }

  const library = {
    AuthorizationStatus: { sharingAuthorized: 2 },
    AuthorizationRequestStatus: { unnecessary: 2 },
    ComparisonPredicateOperator: { equalTo: 4 },
    isHealthDataAvailable: () => !faults.isUnavailable,
    isHealthDataAvailableAsync: async () => !faults.isUnavailable,
    currentAppSource: () => ({ bundleIdentifier: OWN_BUNDLE_ID }),
    authorizationStatusFor: (identifier) =>
      requested.write.has(identifier) && !isDenied(identifier) ? 2 : 1,
    getRequestStatusForAuthorization: async ({ toRead }) =>
      toRead.every((identifier) => requested.read.has(identifier)) ? 2 : 1,
    async requestAuthorization({ toRead = [], toShare = [] }) {
      toRead.forEach((identifier) => requested.read.add(identifier));
      toShare.forEach((identifier) => requested.write.add(identifier));
    },
    async saveQuantitySample(identifier, unit, quantity, startDate, _endDate, metadata) {
      assertWorking(identifier);
      if (library.authorizationStatusFor(identifier) !== 2) throw new Error('Not authorized');
      const isSame = (sample) => sample.metadata?.HKSyncIdentifier === metadata.HKSyncIdentifier;
      if (samples.find(isSame)?.metadata.HKSyncVersion >= metadata.HKSyncVersion) return;
      deleteSamples(isSame);
      addSample(OWN_BUNDLE_ID, {
        identifier,
        startDate,
        metadata,
        value: quantity * UNIT_FACTORS[unit],
      });
    },
    async deleteObjects(identifier, { metadata: { withMetadataKey, value } }) {
      deleteSamples(
        (sample) =>
          sample.identifier === identifier && sample.metadata?.[withMetadataKey] === value,
      );
    },
    async queryQuantitySamplesWithAnchor(identifier, { anchor = '0', unit = 'lb', limit }) {
      assertWorking(identifier);
      if (!requested.read.has(identifier)) throw new Error('Authorization not determined');
      const page = sortBy([...samples, ...deletions], ['sequence'])
        .filter((sample) => sample.identifier === identifier && sample.sequence > Number(anchor))
        .filter((sample) => isOwn(sample) || !isDenied(identifier))
        .slice(0, limit);
      const [deleted, added] = partition(page, ({ isDeleted }) => isDeleted);
      return {
        samples: added.map((sample) => ({
          ...sample,
          quantity: sample.value / UNIT_FACTORS[unit],
        })),
        deletedSamples: deleted.map(({ uuid }) => ({ uuid })),
        newAnchor: String(page.at(-1)?.sequence ?? anchor),
      };
    },
  };

  return {
    library,
    faults,
    addForeignSample: (type, value, timeMs) =>
      addSample('com.example.other', {
        identifier: IDENTIFIERS[type],
        value,
        startDate: new Date(timeMs),
      }),
    editForeignSample(id, value, timeMs) {
      const [{ identifier }] = deleteSamples(({ uuid }) => uuid === id);
      addSample('com.example.other', { identifier, value, startDate: new Date(timeMs) });
    },
    deleteSample: (id) => deleteSamples(({ uuid }) => uuid === id),
    deleteOwnSamples: (type) =>
      deleteSamples((sample) => isOwn(sample) && sample.identifier === IDENTIFIERS[type]),
    listOwnValues: (type) =>
      samples
        .filter((sample) => isOwn(sample) && sample.identifier === IDENTIFIERS[type])
        .map(({ value }) => value),
  };
}
