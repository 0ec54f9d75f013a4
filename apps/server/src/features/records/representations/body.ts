import { computeAbdominalRate, getRateGirths, partitionMetrics } from '@bht/domain/body';
import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { Representations } from '../representation';
import { selectEntities } from '../select-entities';

export const BODY_REPRESENTATIONS: Representations = {
  bodyRecord: {
    defaults: { source: 'manual', syncedToHealth: false },
    async prepareWrite(_scope, fields, current) {
      const { profileId } = fields;
      const isMove = current && typeof profileId === 'string' && profileId !== current.profileId;
      return isMove ? { ...partitionMetrics({ ...current, profileId }), ...fields } : fields;
    },
    listReferences: ({ deviceId }) =>
      deviceId ? [{ field: 'deviceId', kind: 'device', id: deviceId }] : [],
  },
  // A Bluetooth id means something on one phone only, so it is accepted and not stored.
  device: {
    inputShape: { bleId: z.string().max(100).optional() },
    prepareWrite: async (_scope, { bleId: _bleId, ...fields }) => fields,
  },
  measureRecord: {
    derivedShape: { abdominalRate: z.number().optional() },
    async deriveFields(scope, records) {
      const days = records.map(({ day }) => day).sort();
      const recordsByDay = groupBy(
        await selectEntities(scope, 'measureRecord', { from: days[0], to: days.at(-1) }),
        ({ day }) => day,
      );
      return records.map((record) => ({
        abdominalRate: computeAbdominalRate(getRateGirths(record, recordsByDay[record.day] ?? [])),
      }));
    },
  },
};
