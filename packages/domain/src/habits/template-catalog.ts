import type { Catalog } from '../catalog';
import type { HabitIcon } from './habit-icons';
import {
  HABIT_CATEGORIES,
  habitTemplateSchema,
  type HabitCategory,
  type HabitTemplate,
} from './habit-template';

type TemplateRow = [
  id: string,
  title: string,
  icon: HabitIcon,
  reminderTime: string,
  description: string,
  reminderDays?: number[],
];

const WORKDAYS = [1, 2, 3, 4, 5];

// prettier-ignore
const TEMPLATE_ROWS: Record<HabitCategory, TemplateRow[]> = {
  movement: [
    ['daily-walk', 'Walk for 20 minutes', 'walk', '12:30', 'Brisk enough to talk, but not to sing.'],
    ['strength-work', 'Strength for 15 minutes', 'dumbbell', '18:00', 'Squats, push-ups and rows, with rest days between.', [1, 3, 5]],
    ['morning-stretch', 'Stretch for 5 minutes', 'stretch', '07:30', 'Neck, back and hips while the kettle boils.'],
    ['take-the-stairs', 'Take the stairs', 'heart', '08:30', 'One flight counts.', WORKDAYS],
    ['desk-break', 'Get up from the desk', 'alarm', '15:00', 'Two minutes on your feet.', WORKDAYS],
    ['after-dinner-stroll', 'Stroll after dinner', 'walk', '19:30', 'Once around the block, with company if you can.'],
    ['daily-plank', 'Hold a plank', 'dumbbell', '07:30', 'Start with 20 seconds.'],
    ['weekend-ride', 'Ride a bike', 'bike', '10:00', 'An errand or a loop of the park.', [6, 7]],
    ['one-song-dance', 'Dance to one song', 'music', '17:30', 'Children make good partners.'],
  ],
  food: [
    ['morning-water', 'Morning water', 'water', '07:00', 'One glass before anything else.'],
    ['vegetables-at-lunch', 'Vegetables at lunch', 'salad', '12:00', 'Aim for half of the plate.'],
    ['daily-fruit', 'Eat a piece of fruit', 'apple', '15:30', 'Keep it where you can see it.'],
    ['protein-breakfast', 'Protein at breakfast', 'meal', '07:30', 'Eggs, yogurt, tofu or beans.'],
    ['slow-meal', 'Eat one meal slowly', 'meal', '18:30', 'No screen, and the fork down between bites.'],
    ['swap-sweet-drink', 'Swap a sweet drink', 'water', '14:00', 'Try sparkling water or tea.'],
    ['home-cooked-dinner', 'Cook dinner at home', 'salad', '17:30', 'Simple is fine.'],
    ['take-medication', 'Take my medication', 'pill', '08:00', 'As your doctor prescribed it.'],
  ],
  sleep: [
    ['regular-bedtime', 'Go to bed on time', 'bed', '22:30', 'The same hour, weekends too.'],
    ['regular-wake-time', 'Get up at the same time', 'alarm', '07:00', 'Feet on the floor at the first alarm.'],
    ['screens-off', 'Screens off before bed', 'phone', '21:30', 'Charge the phone out of reach.'],
    ['read-before-bed', 'Read before bed', 'book', '21:30', 'Ten pages under a warm lamp.'],
    ['early-last-coffee', 'Last coffee by 2 pm', 'coffee', '13:30', 'Switch to decaf after lunch.'],
    ['morning-daylight', 'Get morning daylight', 'sun', '08:00', 'Ten minutes outside, even under clouds.'],
    ['dim-the-lights', 'Dim the lights', 'moon', '21:00', 'Let the last hour be a quiet one.'],
    ['plan-tomorrow', 'Write tomorrow’s list', 'pen', '21:00', 'Put it on paper and leave it there.'],
  ],
  mind: [
    ['slow-breathing', 'Slow breathing', 'breath', '20:00', 'Five minutes: in for four, out for six.'],
    ['gratitude-note', 'Write a gratitude note', 'pen', '21:00', 'One good thing from today, however small.'],
    ['daily-meditation', 'Meditate for 10 minutes', 'flower', '07:00', 'When the mind wanders, begin again.'],
    ['mood-check-in', 'Name how I feel', 'heart', '20:30', 'Pick a face or two in Mood.'],
    ['contact-a-friend', 'Reach out to a friend', 'people', '18:00', 'A call or a short message.', [3, 7]],
    ['time-in-nature', 'Spend time in nature', 'trees', '10:00', 'A park, a garden or a river path.', [6, 7]],
    ['phone-free-hour', 'One phone-free hour', 'phone', '19:00', 'Leave it in another room.'],
    ['kind-act', 'Do one kind thing', 'sprout', '09:00', 'For someone else, or for yourself.'],
  ],
};

export const HABIT_TEMPLATE_CATALOG: Catalog<HabitTemplate> = {
  path: 'habit-templates',
  schema: habitTemplateSchema,
  bundledItems: HABIT_CATEGORIES.flatMap((category) =>
    TEMPLATE_ROWS[category].map(([id, title, icon, reminderTime, description, reminderDays]) => ({
      id,
      category,
      title,
      icon,
      description,
      reminderTime,
      reminderDays,
    })),
  ),
};
