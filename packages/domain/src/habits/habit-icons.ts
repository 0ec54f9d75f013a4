export const HABIT_ICONS = [
  'sprout',
  'walk',
  'dumbbell',
  'bike',
  'stretch',
  'heart',
  'water',
  'apple',
  'salad',
  'meal',
  'coffee',
  'pill',
  'moon',
  'bed',
  'alarm',
  'sun',
  'phone',
  'book',
  'breath',
  'pen',
  'flower',
  'people',
  'trees',
  'music',
] as const;

export type HabitIcon = (typeof HABIT_ICONS)[number];

export const DEFAULT_HABIT_ICON: HabitIcon = 'sprout';

export function resolveHabitIcon(icon: string): HabitIcon {
  return HABIT_ICONS.find((name) => name === icon) ?? DEFAULT_HABIT_ICON;
}
