import { DEFAULT_HABIT_ICON, HABIT_TEMPLATE_CATALOG } from '@bht/domain/habits';
import type { ReactNode } from 'react';
import { useEntity } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import { DeletedScreen, showToast } from '../../../ui';
import { useCatalog } from '../../catalog';
import { createHabit } from '../commands';
import { t } from '../strings';
import { HabitEditor } from './habit-editor';

export function NewHabitScreen({ profileId, templateId }: Routes['NewHabit']): ReactNode {
  const { openTab } = useNavigator();
  const profile = useEntity('profile', profileId);
  const template = useCatalog(HABIT_TEMPLATE_CATALOG).items.find(({ id }) => id === templateId);
  if (!profile) return <DeletedScreen title={t('newHabit')} />;

  const { title = '', icon = DEFAULT_HABIT_ICON, reminderDays = [], reminderTime } = template ?? {};
  return (
    <HabitEditor
      // A template that staff have just published can arrive after the first render.
      key={template?.id}
      heading={t('newHabit')}
      profileName={profile.name}
      initialValues={{ title, icon, reminderDays, reminderTime }}
      saveValues={(services, values) =>
        createHabit(services, { ...values, profileId, templateId: template?.id })
      }
      onSaved={(values) => {
        showToast(t('habitAdded', { title: values.title }));
        openTab('Habits');
      }}
    />
  );
}
