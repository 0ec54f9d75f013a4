import { HABIT_TITLE_LENGTH, INITIAL_COUNT_RANGE, type Habit } from '@bht/domain/habits';
import type { Profile } from '@bht/domain/profiles';
import { parseWallTime } from '@bht/domain/time';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import {
  Button,
  CountField,
  formatWallTime,
  ListCard,
  Screen,
  ScreenHeader,
  SwitchRow,
  TextField,
  useFormField,
} from '../../../ui';
import { useDraftForm, useSaveWithUndo } from '../../forms';
import { saveHabit } from '../commands';
import { PermissionNotice } from '../reminders/reminder-notices';
import { useNotificationPermission } from '../reminders/use-notification-permission';
import { t } from '../strings';
import { habitFormSchema, toFormValues } from './habit-form-schema';
import { IconPicker } from './icon-picker';
import { WeekdayPicker } from './weekday-picker';

interface HabitEditorProps {
  /** Undefined for a new habit. */
  habitId?: string;
  profile: Profile;
  getOriginal: () => Habit;
  /** Called after the editor has closed. */
  onSaved?: () => void;
}

export function HabitEditor({
  habitId,
  profile,
  getOriginal,
  onSaved,
}: HabitEditorProps): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  const { form, original, draftNotice, discardPrompt, closeScreen } = useDraftForm({
    ownerId: habitId ?? profile.id,
    name: 'habit',
    getOriginal,
    toFormValues,
    schema: habitFormSchema,
  });
  const { control } = form;
  const title = useFormField(control, 'title', t('nameError', HABIT_TITLE_LENGTH));
  const icon = useFormField(control, 'icon');
  const days = useFormField(control, 'reminderDays', t('daysError'));
  const hasReminder = useFormField(control, 'hasReminder');
  const timeText = useFormField(control, 'timeText', t('timeError'));
  const initialCount = useFormField(control, 'initialCount');
  const reminderTime = parseWallTime(timeText.value);

  const save = useSaveWithUndo(saveHabit, {
    message: t(habitId ? 'habitSaved' : 'habitAdded', { title: title.value.trim() }),
    onSaved() {
      if (hasReminder.value && permission === 'undetermined') requestPermission();
      closeScreen();
      onSaved?.();
    },
  });
  const submitForm = form.handleSubmit((edited) => save.run({ original, edited }));

  return (
    <Screen
      tone="habit"
      header={
        <ScreenHeader
          dismiss="close"
          title={t(habitId ? 'editHabit' : 'newHabit')}
          subtitle={profile.name}
        />
      }
      footer={<Button grow label={t('saveHabit')} onPress={() => void submitForm()} />}
    >
      {draftNotice}
      <TextField {...title} label={t('name')} />
      <WeekdayPicker value={days.value} error={days.error} onChange={days.onChange} />
      <ListCard>
        <SwitchRow
          icon={Bell}
          title={t('remindMe')}
          value={hasReminder.value}
          onChange={hasReminder.onChange}
        />
      </ListCard>
      {hasReminder.value && permission === 'denied' && <PermissionNotice />}
      {hasReminder.value && (
        <TextField
          {...timeText}
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          label={t('reminderTime')}
          hint={reminderTime && t('reminderTimeHint', { time: formatWallTime(reminderTime) })}
        />
      )}
      <IconPicker value={icon.value} onChange={icon.onChange} />
      <CountField
        {...initialCount}
        label={t('initialCount')}
        hint={t('initialCountHint')}

        range={INITIAL_COUNT_RANGE}
      />
      {discardPrompt}
    </Screen>
  );
}
