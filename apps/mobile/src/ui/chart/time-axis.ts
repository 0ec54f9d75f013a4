import { fromEpochDay } from '@bht/domain/time';
import { listTimeTicks, type TickUnit } from '@bht/domain/trends';
import type { NumberRange } from '@bht/domain/validation';
import { format } from 'date-fns/format';
import { formatDay } from '../dates/format-dates';
import type { ChartTick } from './chart-data';

const DAY_PATTERNS = { weekday: 'EEE', day: 'd MMM', month: 'MMM ’yy', year: 'yyyy' };

function formatTick(x: number, unit: TickUnit): string {
  const epochDay = Math.floor(x);
  if (unit === 'hour') return format(new Date(2000, 0, 1, (x - epochDay) * 24), 'h aaa');
  return formatDay(fromEpochDay(epochDay), DAY_PATTERNS[unit]);
}

/** The ticks across `range` for a chart whose `x` is in days since 1970-01-01. */
export function listDayTicks(range: NumberRange, visibleDayCount: number): ChartTick[] {
  const { unit, positions } = listTimeTicks(range, visibleDayCount);
  return positions.map((x) => ({ x, label: formatTick(x, unit) }));
}
