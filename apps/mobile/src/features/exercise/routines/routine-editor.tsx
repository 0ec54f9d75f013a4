import { ROUTINE_GOAL_LENGTH, ROUTINE_NAME_LENGTH, type Routine } from '@bht/domain/exercise';
import type { Profile } from '@bht/domain/profiles';
import { type ReactNode } from 'react';
import { Button, Screen, ScreenHeader, TextField, useFormField } from '../../../ui';
import { DeleteButton } from '../../diary';
import { useDraftForm, useSaveWithUndo } from '../../forms';
import { t } from '../strings';
import { saveRoutine } from './commands';
import { PurposeField } from './purpose-field';
import { routineFormSchema, toItemFormValues } from './routine-form';
import { RoutineItems } from './routine-items';

interface RoutineEditorProps {
  /** Undefined for a new routine. */
  routineId?: string;
  profile: Profile;
  getOriginal: () => Routine;
}

export function RoutineEditor({ routineId, profile, getOriginal }: RoutineEditorProps): ReactNode {
  const { form, original, draftNotice, discardPrompt, closeScreen } = useDraftForm({
    ownerId: routineId ?? profile.id,
    name: 'routine',
    getOriginal,
    toFormValues: (routine) => ({ ...routine, items: routine.items.map(toItemFormValues) }),
    schema: routineFormSchema,
  });
  const name = useFormField(form.control, 'name', t('nameError', ROUTINE_NAME_LENGTH));
  const goal = useFormField(form.control, 'goal', t('goalError', ROUTINE_GOAL_LENGTH));
  const save = useSaveWithUndo(saveRoutine, {
    message: t('savedNamed', { name: name.value.trim() }),
    onSaved: closeScreen,
  });
  const submitForm = form.handleSubmit((edited) => save.run({ original, edited }));

  return (
    <Screen
      tone="exercise"
      header={
        <ScreenHeader
          dismiss="close"
          title={t(routineId ? 'editRoutine' : 'newRoutine')}
          subtitle={profile.name}
          actions={
            routineId !== undefined && (
              <DeleteButton
                kind="routine"
                recordId={routineId}
                title={original.name}
                onDeleted={closeScreen}
              />
            )
          }
        />
      }
      footer={<Button grow label={t('saveRoutine')} onPress={() => void submitForm()} />}
    >
      {draftNotice}
      <TextField {...name} label={t('name')} />
      <TextField {...goal} label={t('goal')} placeholder={t('goalPlaceholder')} />
      <PurposeField form={form} />
      <RoutineItems form={form} profile={profile} />
      {discardPrompt}
    </Screen>
  );
}
