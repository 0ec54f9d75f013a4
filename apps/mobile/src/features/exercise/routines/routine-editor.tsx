import { ROUTINE_GOAL_LENGTH, ROUTINE_NAME_LENGTH, type Routine } from '@bht/domain/exercise';
import type { Profile } from '@bht/domain/profiles';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCommand } from '../../../data';
import {
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  TextField,
  useDiscardGuard,
  useFormField,
} from '../../../ui';
import { useRecordActions } from '../../records';
import { t } from '../strings';
import { saveRoutine } from './commands';
import { PurposeField } from './purpose-field';
import { routineFormSchema, toItemFormValues } from './routine-form';
import { RoutineItems } from './routine-items';

interface RoutineEditorProps {
  routine: Routine;
  profile: Profile;
  isNew?: boolean;
}

export function RoutineEditor({ routine, profile, isNew }: RoutineEditorProps): ReactNode {
  const [original] = useState(routine);
  const form = useForm({
    resolver: zodResolver(routineFormSchema),
    defaultValues: { ...routine, items: routine.items.map(toItemFormValues) },
  });
  const name = useFormField(form.control, 'name', t('nameError', ROUTINE_NAME_LENGTH));
  const goal = useFormField(form.control, 'goal', t('goalError', ROUTINE_GOAL_LENGTH));
  const { discardPrompt, closeScreen } = useDiscardGuard(form.formState.isDirty);
  const save = useCommand(saveRoutine, { onSuccess: closeScreen });
  const { deleteWithUndo } = useRecordActions({
    kind: 'routine',
    recordIds: [routine.id],
    profileId: profile.id,
    title: routine.name,
    onDone: closeScreen,
  });
  const submitForm = form.handleSubmit((values) =>
    save.run({ original, edited: { ...values, id: routine.id } }),
  );

  return (
    <Screen
      tone="exercise"
      header={
        <ScreenHeader
          dismiss="close"
          title={t(isNew ? 'newRoutine' : 'editRoutine')}
          subtitle={profile.name}
          actions={
            !isNew && (
              <IconButton icon={Trash} label={t('deleteRoutine')} onPress={deleteWithUndo} />
            )
          }
        />
      }
      footer={<Button grow label={t('saveRoutine')} onPress={() => void submitForm()} />}
    >
      <TextField {...name} label={t('name')} />
      <TextField {...goal} label={t('goal')} placeholder={t('goalPlaceholder')} />
      <PurposeField form={form} />
      <RoutineItems form={form} profile={profile} />
      {discardPrompt}
    </Screen>
  );
}
