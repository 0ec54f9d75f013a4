import type { Day } from '@bht/domain/time';
import type { TrendPoint } from '@bht/domain/trends';
import { formatDayRange, formatTimestamp, joinCaption } from '../../ui';
import { t } from './strings';

export function formatPointTime({ timestamp, range }: TrendPoint, today: Day): string {
  return timestamp ? formatTimestamp(timestamp, today) : formatDayRange(range, today);
}

export function formatPointCaption(point: TrendPoint, today: Day, isAverage: boolean): string {
  return joinCaption(
    formatPointTime(point, today),
    isAverage && t('recordCount', { count: point.sampleCount }),
  );
}
