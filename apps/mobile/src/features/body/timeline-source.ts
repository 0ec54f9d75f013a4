import { splitQuantity } from '@bht/domain/units';
import Weight from 'lucide-react-native/icons/weight';
import type { TimelineSource } from '../feature';
import { partitionMovedMetrics } from './commands';
import { t } from './strings';

export const bodyTimelineSource: TimelineSource = {
  kind: 'bodyRecord',
  label: t('body'),
  tone: 'body',
  icon: Weight,
  appliesToPets: true,
  topics: ['bodyRecord', 'device'],
  onMoved: partitionMovedMetrics,
  async loadEntries(store, { profile, range, units }) {
    const devices = await store.list('device');
    const records = await store.list('bodyRecord', { profileId: profile.id, ...range });
    return records.map((record) => ({
      recordIds: [record.id],
      day: record.day,
      timestamp: record.measuredAt,
      title: t('weight'),
      caption:
        devices.find(({ id }) => id === record.deviceId)?.name ?? t(`source.${record.source}`),
      value: splitQuantity(record.weightKg, units.weight),
      target: ['Reading', { recordId: record.id }],
      editTarget: ['EditReading', { recordId: record.id }],
    }));
  },
};
