import { intersection } from 'es-toolkit/array';
import type * as HealthConnect from 'react-native-health-connect';
import {
  HEALTH_VALUE_KEYS,
  type HealthAccess,
  type HealthPage,
  type HealthPlatform,
  type HealthValueKey,
} from '../ports/health';
import {
  createRecord,
  listForeignSamples,
  RECORD_TYPES,
  type BodyRecordResult,
} from './health-connect-records';

// Without it, reads silently omit what is 30 days older than the first grant.
const HISTORY_PERMISSION = { accessType: 'read', recordType: 'ReadHealthDataHistory' } as const;
const ALL_TIME = { operator: 'after', startTime: new Date(0).toISOString() } as const;

interface ReadCursor {
  changesToken: string;
  /** Present until the history has been read to its end. */
  pageToken?: string;
}

export function createHealthConnect(
  library: typeof HealthConnect,
  applicationId: string | null,
): HealthPlatform {
  async function isAvailable(): Promise<boolean> {
    const status = await library.getSdkStatus();
    return status === library.SdkAvailabilityStatus.SDK_AVAILABLE && library.initialize();
  }

  async function listAllowedKeys(access: HealthAccess): Promise<HealthValueKey[]> {
    const granted = (await isAvailable()) ? await library.getGrantedPermissions() : [];
    return HEALTH_VALUE_KEYS.filter((key) =>
      granted.some(
        ({ accessType, recordType }) => accessType === access && recordType === RECORD_TYPES[key],
      ),
    );
  }

  async function readHistoryPage(
    key: HealthValueKey,
    { changesToken, pageToken }: ReadCursor,
  ): Promise<HealthPage> {
    const page = await library.readRecords(RECORD_TYPES[key], {
      timeRangeFilter: ALL_TIME,
      pageToken,
    });
    return {
      samples: listForeignSamples(page.records as BodyRecordResult[], applicationId),
      deletedIds: [],
      cursor: JSON.stringify({ changesToken, pageToken: page.pageToken }),
      // The last page's token can be null or empty, despite its type.
      hasMore: Boolean(page.pageToken),
    };
  }

  /** Takes the changes token first, so that a record written during the read is not missed. */
  async function startHistoryRead(key: HealthValueKey): Promise<HealthPage> {
    const { nextChangesToken } = await library.getChanges({ recordTypes: [RECORD_TYPES[key]] });
    return readHistoryPage(key, { changesToken: nextChangesToken });
  }

  async function readChangesPage(
    key: HealthValueKey,
    { changesToken }: ReadCursor,
  ): Promise<HealthPage> {
    const changes = await library.getChanges({ changesToken });
    if (changes.changesTokenExpired) return startHistoryRead(key);
    const records = changes.upsertionChanges.map(({ record }) => record as BodyRecordResult);
    return {
      samples: listForeignSamples(records, applicationId),
      deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
      cursor: JSON.stringify({ changesToken: changes.nextChangesToken }),
      hasMore: changes.hasMore,
    };
  }

  return {
    name: 'Health Connect',
    isAvailable,
    listAllowedKeys,

    async requestAccess(accessType) {
      if (!(await isAvailable())) return;
      const permissions = HEALTH_VALUE_KEYS.map((key) => ({
        accessType,
        recordType: RECORD_TYPES[key],
      }));
      await library.requestPermission(
        accessType === 'read' ? [...permissions, HISTORY_PERMISSION] : permissions,
      );
    },

    async writeWeighIns(weighIns) {
      // `insertRecords` throws for an empty list, and for more than one record type.
      for (const key of await listAllowedKeys('write')) {
        const records = weighIns.flatMap((weighIn) => createRecord(weighIn, key) ?? []);
        if (records.length > 0) await library.insertRecords(records);
      }
    },

    async deleteValues(recordId, keys) {
      for (const key of intersection(keys, await listAllowedKeys('write'))) {
        await library.deleteRecordsByUuids(RECORD_TYPES[key], [], [`${recordId}:${key}`]);
      }
    },

    readPage(key, cursorText) {
      if (cursorText === undefined) return startHistoryRead(key);
      const cursor = JSON.parse(cursorText) as ReadCursor;
      return cursor.pageToken ? readHistoryPage(key, cursor) : readChangesPage(key, cursor);
    },
  };
}
