import { DEFAULT_HABIT_ICON, HABIT_TEMPLATE_CATALOG } from '@bht/domain/habits';
import type { ReactNode } from 'react';
import { useServices } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import { DeletedScreen } from '../../../ui';
import { useCatalog } from '../../catalog';
import { useOwnedRecord, useProfile } from '../../profiles';
import { t } from '../strings';
import { HabitEditor } from './habit-editor';

export function NewHabitScreen({ profileId, templateId }: Routes['NewHabit']): ReactNode {
  const { generateId } = useServices();
  const { openTab } = useNavigator();
  const profile = useProfile(profileId);
  const template = useCatalog(HABIT_TEMPLATE_CATALOG).items.find(({ id }) => id === templateId);
  if (!profile) return <DeletedScreen title={t('newHabit')} />;

  const { title = '', icon = DEFAULT_HABIT_ICON, reminderDays = [], reminderTime } = template ?? {};
  const templateFields = { templateId: template?.id, title, icon, reminderDays, reminderTime };
  return (
    <HabitEditor
      // A template that staff have just published can arrive after the first render.
      key={template?.id}
      profile={profile}
      getOriginal={() => ({ ...templateFields, id: generateId(), profileId, paused: false })}
      onSaved={() => openTab('Habits')}
    />
  );
}

export function EditHabitScreen({ habitId }: Routes['EditHabit']): ReactNode {
  const owned = useOwnedRecord('habit', habitId);
  if (!owned) return <DeletedScreen title={t('editHabit')} />;
  return <HabitEditor habitId={habitId} profile={owned.profile} getOriginal={() => owned.record} />;
}
