import {
  addDays,
  getDay,
  getWallTime,
  type Day,
  type DayRange,
  type Timestamp,
} from '@bht/domain/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from '../strings';

/** `pattern` is a date-fns pattern. */
export function formatDay(day: Day, pattern: string): string {
  return format(parseISO(day), pattern);
}

/** "15 May", with the year if it is not the year of `today`. */
export function formatShortDay(day: Day, today: Day): string {
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday" or "Fri 15 May". */
export function formatRelativeDay(day: Day, today: Day): string {
  if (day === today) return t('today');
  if (day === addDays(today, -1)) return t('yesterday');
  return `${formatDay(day, 'EEE')} ${formatShortDay(day, today)}`;
}

/** "Today, Fri 15 May", or "Wed 13 May" for an earlier day. */
export function formatFullDay(day: Day, today: Day): string {
  const relative = formatRelativeDay(day, today);
  const isNamed = day === today || day === addDays(today, -1);
  return isNamed ? `${relative}, ${formatDay(day, 'EEE d MMM')}` : relative;
}

/** "9 May – 15 May". */
export function formatDayRange({ from, to }: DayRange, today: Day): string {
  if (from === to) return formatRelativeDay(from, today);
  // Each end names its year if the other is in a different one.
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatShortDay(from, to)} – ${formatShortDay(to, isOneYear ? today : from)}`;
}

/** Formats `HH:MM` as "7:10 am". */
export function formatWallTime(wallTime: string): string {
  return format(parseISO(`2000-01-01T${wallTime}`), 'h:mm aaa');
}

/** The wall time at which the record was made, whatever the phone's time zone is now. */
export function formatTime(timestamp: Timestamp): string {
  return formatWallTime(getWallTime(timestamp));
}

/** "Today, 7:10 am". */
export function formatTimestamp(timestamp: Timestamp, today: Day): string {
  return `${formatRelativeDay(getDay(timestamp), today)}, ${formatTime(timestamp)}`;
}
