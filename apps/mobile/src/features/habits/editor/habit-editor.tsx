import { HABIT_TITLE_LENGTH, INITIAL_COUNT_RANGE } from '@bht/domain/habits';
import { parseWallTime } from '@bht/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCommand, type Services } from '../../../data';
import {
  Button,
  formatWallTime,
  ListCard,
  NumberField,
  Screen,
  ScreenHeader,
  SwitchRow,
  TextField,
  useDiscardGuard,
  useFormField,
} from '../../../ui';
import { PermissionNotice } from '../reminders/reminder-notices';
import { useNotificationPermission } from '../reminders/use-notification-permission';
import { t } from '../strings';
import { habitFormSchema, toFormInput, type HabitValues } from './habit-form-schema';
import { IconPicker } from './icon-picker';
import { WeekdayPicker } from './weekday-picker';

const COUNT_UNIT = { symbol: '', decimals: 0 };

interface HabitEditorProps {
  heading: string;
  profileName: string;
  initialValues: HabitValues;
  saveValues: (services: Services, values: HabitValues) => Promise<unknown>;
  /** Called after the editor has closed. */
  onSaved?: (values: HabitValues) => void;
}

export function HabitEditor({
  heading,
  profileName,
  initialValues,
  saveValues,
  onSaved,
}: HabitEditorProps): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(habitFormSchema),
    defaultValues: toFormInput(initialValues),
  });
  const title = useFormField(control, 'title', t('nameError', HABIT_TITLE_LENGTH));
  const icon = useFormField(control, 'icon');
  const days = useFormField(control, 'reminderDays', t('daysError'));
  const hasReminder = useFormField(control, 'hasReminder');
  const timeText = useFormField(control, 'timeText', t('timeError'));
  const initialCount = useFormField(
    control,
    'initialCount',
    t('initialCountError', INITIAL_COUNT_RANGE),
  );
  const reminderTime = parseWallTime(timeText.value);

  const { discardPrompt, closeScreen } = useDiscardGuard(formState.isDirty);
  const save = useCommand(saveValues, {
    onSuccess(_result, values) {
      if (values.reminderTime && permission === 'undetermined') requestPermission();
      closeScreen();
      onSaved?.(values);
    },
  });

  return (
    <Screen
      tone="habit"
      header={<ScreenHeader dismiss="close" title={heading} subtitle={profileName} />}
      footer={<Button grow label={t('saveHabit')} onPress={() => void handleSubmit(save.run)()} />}
    >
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
      <NumberField
        {...initialCount}
        label={t('initialCount')}
        hint={t('initialCountHint')}
        unit={COUNT_UNIT}
        range={INITIAL_COUNT_RANGE}
      />
      {discardPrompt}
    </Screen>
  );
}
