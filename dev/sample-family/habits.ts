import {
  createHabitCheck,
  HABIT_TEMPLATE_CATALOG,
  isHabitDue,
  ISO_WEEKDAYS,
  type Habit,
} from '@bht/domain/habits';
import { takeRight } from 'es-toolkit/array';
import type { SampleGenerator } from './sample-context';

const ADHERENCE = 0.75;

/** For how many of the latest days each template has been practised. */
const PRACTICE_DAY_COUNTS: Record<'adult' | 'child', Partial<Record<string, number>>> = {
  adult: {
    'morning-water': Infinity,
    'regular-bedtime': Infinity,
    'morning-stretch': 54,
    'gratitude-note': 12,
  },
  child: { 'read-before-bed': Infinity, 'daily-fruit': 30 },
};

export const generateHabitsRecords: SampleGenerator = ({ profile, days, random }) => {
  if (profile.type === 'pet') return {};
  const dayCounts = PRACTICE_DAY_COUNTS[profile.type === 'child' ? 'child' : 'adult'];
  const practices = HABIT_TEMPLATE_CATALOG.bundledItems.flatMap(
    ({ id, title, icon, reminderTime, reminderDays = [...ISO_WEEKDAYS] }) => {
      const dayCount = dayCounts[id];
      if (dayCount === undefined) return [];
      const habit: Habit = {
        id: random.nextId(),
        profileId: profile.id,
        templateId: id,
        title,
        icon,
        reminderDays,
        reminderTime,
        paused: false,
      };
      const doneDays = takeRight(days, dayCount).filter(
        (day) => isHabitDue(habit, day) && random.nextBoolean(ADHERENCE),
      );
      return { habit, checks: doneDays.map((day) => createHabitCheck(habit, day)) };
    },
  );
  return {
    habit: practices.map(({ habit }) => habit),
    habitCheck: practices.flatMap(({ checks }) => checks),
  };
};
