import { ISO_WEEKDAYS, type Habit, type RemindedHabit } from '@bht/domain/habits';
import { addDays, type Day } from '@bht/domain/time';
import { uniqBy } from 'es-toolkit/array';
import { formatDay, formatWallTime } from '../../ui/dates/format-dates';
import { t } from './strings';

const REFERENCE_SUNDAY = '2000-01-02' as Day;

const DAY_SET_NAMES: Partial<Record<string, 'everyDay' | 'weekdays' | 'weekends'>> = {
  '': 'everyDay',
  '1234567': 'everyDay',
  '12345': 'weekdays',
  '67': 'weekends',
};

export function formatWeekday(isoWeekday: number): string {
  return formatDay(addDays(REFERENCE_SUNDAY, isoWeekday), 'EEE');
}

export function formatDueDays({ reminderDays }: Habit): string {
  const isoWeekdays = ISO_WEEKDAYS.filter((isoWeekday) => reminderDays.includes(isoWeekday));
  const name = DAY_SET_NAMES[isoWeekdays.join('')];
  return name ? t(name) : isoWeekdays.map(formatWeekday).join(', ');
}

/** "Weekdays, 7:30 am", or "Weekdays" for a habit without a reminder. */
export function formatSchedule(habit: Habit): string {
  const days = formatDueDays(habit);
  return habit.reminderTime
    ? t('reminderAt', { days, time: formatWallTime(habit.reminderTime) })
    : days;
}

export function formatTitles(habits: Habit[]): string {
  return habits.map(({ title }) => title).join(', ');
}

/** One text for each person, such as "Maya: Walk, Stretch". */
export function formatTitlesByPerson(habits: RemindedHabit[]): string[] {
  return uniqBy(habits, ({ profileId }) => profileId).map(({ profileId, profileName }) =>
    t('personHabits', {
      name: profileName,
      titles: formatTitles(habits.filter((habit) => habit.profileId === profileId)),
    }),
  );
}
