import type { Day, DayRange } from '@bht/domain/time';
import type { TrendPoint } from '@bht/domain/trends';
import { formatRelativeDay, formatShortDay, formatTimestamp } from '../../ui';
import { t } from './strings';

export function formatDayRange({ from, to }: DayRange, today: Day): string {
  if (from === to) return formatRelativeDay(from, today);
  // Each end names its year if the other is in a different one.
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatShortDay(from, to)} – ${formatShortDay(to, isOneYear ? today : from)}`;
}

export function formatPointTime({ timestamp, range }: TrendPoint, today: Day): string {
  return timestamp ? formatTimestamp(timestamp, today) : formatDayRange(range, today);
}

export function formatPointCaption(point: TrendPoint, today: Day, isAverage: boolean): string {
  const time = formatPointTime(point, today);
  return isAverage ? `${time} · ${t('recordCount', { count: point.sampleCount })}` : time;
}
