import { pickChangedValues } from '@bht/domain/edits';
import { useState, type ReactNode } from 'react';
import type { Routes } from '../../../navigation';
import { DeletedScreen } from '../../../ui';
import { useOwnedRecord } from '../../profiles';
import { updateHabit } from '../commands';
import { t } from '../strings';
import { HabitEditor } from './habit-editor';
import type { HabitValues } from './habit-form-schema';

export function EditHabitScreen({ habitId }: Routes['EditHabit']): ReactNode {
  const owned = useOwnedRecord('habit', habitId);
  const [initialValues] = useState<HabitValues | undefined>(owned?.record);
  if (!owned || !initialValues) return <DeletedScreen title={t('editHabit')} />;
  return (
    <HabitEditor
      heading={t('editHabit')}
      profileName={owned.profile.name}
      initialValues={initialValues}
      saveValues={(services, values) =>
        updateHabit(services, { habitId, patch: pickChangedValues(initialValues, values) })
      }
    />
  );
}
