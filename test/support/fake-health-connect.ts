import { randomUUID } from 'node:crypto';
import { remove } from 'es-toolkit';

export const OWN_PACKAGE_NAME = 'app.bodyhealthtracker';
const RECORD_TYPES = { weight: 'Weight', bodyFat: 'BodyFat' };
const HISTORY_PERMISSION = 'ReadHealthDataHistory';
const PAGE_SIZE = 1000;
const DEFAULT_HISTORY_MS = 30 * 86_400_000;

const toMassResult = (mass) =>
  mass && { inKilograms: mass.unit === 'kilograms' ? mass.value : mass.value / 1000 };

/** A stand-in for react-native-health-connect. */
export function createFakeHealthConnect() {
  const records = [];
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

  function addRecord(dataOrigin, record) {
    sequence += 1;
    const result = {
      ...record,
      weight: toMassResult(record.weight),
      mass: toMassResult(record.mass),
    };
    records.push({
      ...JSON.parse(JSON.stringify(result)),
      sequence,
      metadata: { ...record.metadata, id: randomUUID(), dataOrigin },
    });
  }

  function readPage(recordType, afterSequence, oldestMs = 0) {
    assertAccess('read', recordType);
    const matches = records.filter(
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
      remove(
        records,
        (record) =>
          record.recordType === recordType &&
          clientRecordIds.includes(record.metadata.clientRecordId),
      );
    },
    async readRecords(recordType, { timeRangeFilter, pageToken = '0' }) {
      const hasHistory = requested.some(
        (permission) => permission.recordType === HISTORY_PERMISSION,
      );
      const oldestMs = hasHistory
        ? Date.parse(timeRangeFilter.startTime)
        : Date.now() - DEFAULT_HISTORY_MS;
      const { page, hasMore, lastSequence } = readPage(recordType, Number(pageToken), oldestMs);
      return { records: page, pageToken: hasMore ? String(lastSequence) : null };
    },
    async getChanges({ recordTypes, changesToken }) {
      if (changesToken && faults.hasTokenExpired)
        return { changesTokenExpired: true, upsertionChanges: [] };
      const [recordType, afterSequence] = changesToken?.split(':') ?? [recordTypes[0], sequence];
      const { page, hasMore, lastSequence } = readPage(recordType, Number(afterSequence));
      return {
        upsertionChanges: page.map((record) => ({ record })),
        hasMore,
        nextChangesToken: `${recordType}:${lastSequence}`,
      };
    },
  };

  return {
    library,
    faults,
    addForeignSample: (type, value, timeMs) =>
      addRecord('com.example.other', {
        recordType: RECORD_TYPES[type],
        time: new Date(timeMs).toISOString(),
        ...(type === 'weight' ? { weight: { value, unit: 'kilograms' } } : { percentage: value }),
      }),
    listOwnValues: (type) =>
      records
        .filter(
          ({ recordType, metadata }) =>
            recordType === RECORD_TYPES[type] && metadata.dataOrigin === OWN_PACKAGE_NAME,
        )
        .map(({ weight, percentage }) => percentage ?? weight.inKilograms),
  };
}
