import type { Habit } from '@bht/domain/habits';
import type { Profile } from '@bht/domain/profiles';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useCommand, usePreference } from '../../../data';
import { useNavigator } from '../../../navigation';
import { ListCard, ListRow, SwitchRow } from '../../../ui';
import { getHabitGlyph } from '../habit-glyphs';
import { t } from '../strings';
import { useScheduleCaption } from './queries';
import { isProfileAudible, REMINDER_SETTINGS, saveReminderSettings } from './reminder-settings';

function ReminderRow({ habit }: { habit: Habit }): ReactNode {
  const { open } = useNavigator();
  const caption = useScheduleCaption(habit);
  return (
    <ListRow
      icon={getHabitGlyph(habit.icon)}
      title={habit.title}
      caption={caption}
      onPress={() => open('EditHabit', { habitId: habit.id })}
    />
  );
}

interface ProfileRemindersProps {
  profile: Profile;
  habits: Habit[];
  disabled: boolean;
}

export function ProfileReminders({ profile, habits, disabled }: ProfileRemindersProps): ReactNode {
  const settings = usePreference(REMINDER_SETTINGS);
  const save = useCommand(saveReminderSettings);
  return (
    <ListCard>
      <SwitchRow
        title={t('remindersFor', { name: profile.name })}
        value={!disabled && isProfileAudible(settings, profile.id)}
        disabled={disabled}
        onChange={() => save.run({ mutedProfileIds: xor(settings.mutedProfileIds, [profile.id]) })}
      />
      {habits.map((habit) => (
        <ReminderRow key={habit.id} habit={habit} />
      ))}
    </ListCard>
  );
}
