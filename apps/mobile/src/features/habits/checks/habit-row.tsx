import type { Day } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { ListRow } from '../../../ui';
import { getHabitGlyph } from '../habit-glyphs';
import type { HabitProgress } from '../load-habits';
import { CheckButton } from './check-button';

interface HabitRowProps {
  progress: HabitProgress;
  /** The day that the check button is for. */
  day: Day;
  caption: string;
}

export function HabitRow({
  progress: { habit, doneDays },
  day,
  caption,
}: HabitRowProps): ReactNode {
  const { open } = useNavigator();
  return (
    <ListRow
      icon={getHabitGlyph(habit.icon)}
      title={habit.title}
      caption={caption}
      action={<CheckButton habit={habit} day={day} isDone={doneDays.includes(day)} />}
      onPress={() => open('Habit', { habitId: habit.id })}
    />
  );
}
