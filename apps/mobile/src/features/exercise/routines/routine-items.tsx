import { MAX_ROUTINE_ITEM_COUNT, proposeRoutineItem, type ExerciseDef } from '@bht/domain/exercise';
import type { Profile } from '@bht/domain/profiles';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useServices } from '../../../data';
import { Button, ErrorText, SectionHeading, Sheet, Text } from '../../../ui';
import { useUnits } from '../../profiles';
import { ExercisePicker } from '../picker/exercise-picker';
import { useExerciseDefs } from '../picker/queries';
import { t } from '../strings';
import { toItemFormValues, type RoutineForm } from './routine-form';
import { RoutineItemCard } from './routine-item-card';

export function RoutineItems({
  form,
  profile,
}: {
  form: RoutineForm;
  profile: Profile;
}): ReactNode {
  const { control, getValues } = form;
  const { generateId } = useServices();
  const defsById = useExerciseDefs();
  const unit = useUnits(profile).mass;
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const { isSubmitted } = useFormState({ control });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addItem(def: ExerciseDef): void {
    const item = { id: generateId(), ...proposeRoutineItem(def, getValues('purpose')) };
    append(toItemFormValues(item), { shouldFocus: false });
    setIsPickerOpen(false);
  }

  return (
    <>
      <SectionHeading title={t('exercises')} />
      {fields.map(({ id, defId }, index) => (
        <RoutineItemCard
          key={id}
          control={control}
          index={index}
          isLast={index === fields.length - 1}
          name={defsById.get(defId)?.name ?? t('deletedExercise')}
          unit={unit}
          onMove={(toIndex) => move(index, toIndex)}
          onRemove={() => remove(index)}
        />
      ))}
      {isSubmitted && fields.length === 0 && <ErrorText message={t('itemsError')} />}
      <Button
        variant="tint"
        icon={Plus}
        label={t('addExercise')}
        disabled={fields.length >= MAX_ROUTINE_ITEM_COUNT}
        onPress={() => setIsPickerOpen(true)}
      />
      {fields.length > 0 && (
        <Text variant="caption" color="muted" align="center">
          {t('routineLoadHint')}
        </Text>
      )}
      {isPickerOpen && (
        <Sheet tone="exercise" title={t('addExercise')} onClose={() => setIsPickerOpen(false)}>
          <ExercisePicker profileId={profile.id} onPick={addItem} />
        </Sheet>
      )}
    </>
  );
}
