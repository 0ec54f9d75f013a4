import { randomUUID } from 'node:crypto';
import { partition, remove, sortBy } from 'es-toolkit';

export const OWN_PACKAGE_NAME = 'app.bodyhealthtracker';
const RECORD_TYPES = { weight: 'Weight', bodyFat: 'BodyFat' };
const HISTORY_PERMISSION = 'ReadHealthDataHistory';
const PAGE_SIZE = 1000;
const DEFAULT_HISTORY_MS = 30 * 86_400_000;

const toMassResult = (mass) =>
  mass && { inKilograms: mass.unit === 'kilograms' ? mass.value : mass.value / 1000 };

const isOwnRecord = ({ recordType, metadata }, type) =>
  recordType === RECORD_TYPES[type] && metadata.dataOrigin === OWN_PACKAGE_NAME;

/** A stand-in for react-native-health-connect. */
export function createFakeHealthConnect() {
  const records = [];
  const deletions = [];
  const requested = [];
  const faults = {
    isUnavailable: false,
    deniedType: undefined,
    failingType: undefined,
    hasTokenExpired: false,
  };
  let isInitialized = false;
  let sequence = 0;

  // The library never lists the history permission as granted.
  const listGranted = () =>
    requested.filter(
      ({ recordType }) =>
        ![HISTORY_PERMISSION, RECORD_TYPES[faults.deniedType]].includes(recordType),
    );

  function assertAccess(accessType, recordType) {
    if (recordType === RECORD_TYPES[faults.failingType]) throw new Error('UNDERLYING_ERROR');
    if (
      !listGranted().some(
        (granted) => granted.accessType === accessType && granted.recordType === recordType,
      )
    )
      throw new Error('PERMISSION_ERROR');
  }

  function addRecord(dataOrigin, record, id = randomUUID()) {
    sequence += 1;
    const result = {
      ...record,
      weight: toMassResult(record.weight),
      mass: toMassResult(record.mass),
    };
    records.push({
      ...JSON.parse(JSON.stringify(result)),
      sequence,
      metadata: { ...record.metadata, id, dataOrigin },
    });
    return id;
  }

  function addForeignRecord(recordType, value, timeMs, id) {
    const fields =
      recordType === 'Weight' ? { weight: { value, unit: 'kilograms' } } : { percentage: value };
    const time = new Date(timeMs).toISOString();
    return addRecord('com.example.other', { ...fields, recordType, time }, id);
  }

  function deleteRecords(isMatch) {
    const removed = remove(records, isMatch);
    for (const record of removed)
      deletions.push({ ...record, sequence: (sequence += 1), isDeleted: true });
    return removed;
  }

  function readPage(entries, recordType, afterSequence, oldestMs = 0) {
    assertAccess('read', recordType);
    const matches = sortBy(entries, ['sequence']).filter(
      (record) =>
        record.recordType === recordType &&
        record.sequence > afterSequence &&
        Date.parse(record.time) >= oldestMs,
    );
    const page = matches.slice(0, PAGE_SIZE);
    return {
      page,
      hasMore: matches.length > PAGE_SIZE,
      lastSequence: page.at(-1)?.sequence ?? afterSequence,
    };
  }

  const library = {
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    getSdkStatus: async () => (faults.isUnavailable ? 2 : 3),
    initialize: async () => (isInitialized = true),
    async getGrantedPermissions() {
      if (!isInitialized) throw new Error('CLIENT_NOT_INITIALIZED');
      return listGranted();
    },
    requestPermission(permissions) {
      requested.push(...permissions);
      return library.getGrantedPermissions();
    },
    async insertRecords(inserted) {
      if (new Set(inserted.map(({ recordType }) => recordType)).size !== 1)
        throw new Error('Expected one record type');
      assertAccess('write', inserted[0].recordType);
      for (const record of inserted) {
        const isSame = ({ metadata }) => metadata.clientRecordId === record.metadata.clientRecordId;
        if (
          records.find(isSame)?.metadata.clientRecordVersion >= record.metadata.clientRecordVersion
        )
          continue;
        remove(records, isSame);
        addRecord(OWN_PACKAGE_NAME, record);
      }
    },
    async deleteRecordsByUuids(recordType, _ids, clientRecordIds) {
      assertAccess('write', recordType);
      const removed = deleteRecords(
        (record) =>
          record.recordType === recordType &&
          clientRecordIds.includes(record.metadata.clientRecordId),
      );
      // AndroidX documents an unknown identifier as an IPC failure.
      if (removed.length === 0) throw new Error('UNDERLYING_ERROR');
    },
    async readRecords(recordType, { timeRangeFilter, pageToken = '0' }) {
      const hasHistory = requested.some(
        (permission) => permission.recordType === HISTORY_PERMISSION,
      );
      const oldestMs = hasHistory
        ? Date.parse(timeRangeFilter.startTime)
        : Date.now() - DEFAULT_HISTORY_MS;
      const { page, hasMore, lastSequence } = readPage(
        records,
        recordType,
        Number(pageToken),
        oldestMs,
      );
      return { records: page, pageToken: hasMore ? String(lastSequence) : null };
    },
    async getChanges({ recordTypes, changesToken }) {
      if (changesToken && faults.hasTokenExpired)
        return { changesTokenExpired: true, upsertionChanges: [] };
      const [recordType, afterSequence] = changesToken?.split(':') ?? [recordTypes[0], sequence];
      const { page, hasMore, lastSequence } = readPage(
        [...records, ...deletions],
        recordType,
        Number(afterSequence),
      );
      const [deleted, upserted] = partition(page, ({ isDeleted }) => isDeleted);
      return {
        upsertionChanges: upserted.map((record) => ({ record })),
        deletionChanges: deleted.map(({ metadata }) => ({ recordId: metadata.id })),
        hasMore,
        nextChangesToken: `${recordType}:${lastSequence}`,
      };
    },
  };

  return {
    library,
    faults,
    addForeignSample: (type, value, timeMs) => addForeignRecord(RECORD_TYPES[type], value, timeMs),
    editForeignSample(id, value, timeMs) {
      const [{ recordType }] = remove(records, ({ metadata }) => metadata.id === id);
      addForeignRecord(recordType, value, timeMs, id);
    },
    deleteSample: (id) => deleteRecords(({ metadata }) => metadata.id === id),
    deleteOwnSamples: (type) => deleteRecords((record) => isOwnRecord(record, type)),
    listOwnValues: (type) =>
      records
        .filter((record) => isOwnRecord(record, type))
        .map(({ weight, percentage }) => percentage ?? weight.inKilograms),
  };
}
