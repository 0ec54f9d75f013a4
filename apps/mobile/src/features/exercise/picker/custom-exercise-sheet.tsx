import {
  BODY_PARTS,
  customExerciseSchema,
  DEFAULT_METS,
  EXERCISE_GROUPS,
  EXERCISE_NAME_LENGTH,
  MET_RANGE,
  TRACKING_TYPES,
  type CustomExercise,
  type ExerciseGroup,
} from '@bht/domain/exercise';
import { requireValue } from '@bht/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useCommand } from '../../../data';
import {
  Button,
  Chip,
  Field,
  NumberField,
  Row,
  Segmented,
  Sheet,
  TextField,
  useFormField,
  useSheetDiscardGuard,
} from '../../../ui';
import { DeleteButton } from '../../diary';
import { t } from '../strings';
import { saveCustomExercise } from './commands';

const MET_UNIT = { symbol: 'MET', decimals: 1 };
const GROUP_OPTIONS = EXERCISE_GROUPS.map((value) => ({ value, label: t(`group.${value}`) }));
const TRACKING_OPTIONS = TRACKING_TYPES.map((value) => ({ value, label: t(`tracking.${value}`) }));

const formSchema = customExerciseSchema.extend({
  met: requireValue(customExerciseSchema.shape.met),
});

interface CustomExerciseSheetProps {
  exercise: CustomExercise;
  isNew: boolean;
  onCreated: (exercise: CustomExercise) => void;
  onClose: () => void;
}

export function CustomExerciseSheet({
  exercise,
  isNew,
  onCreated,
  onClose,
}: CustomExerciseSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: exercise,
  });
  const name = useFormField(control, 'name', t('nameError', EXERCISE_NAME_LENGTH));
  const group = useFormField(control, 'group');
  const tracking = useFormField(control, 'tracking');
  const bodyParts = useFormField(control, 'bodyParts');
  const met = useFormField(control, 'met');
  const { discardPrompt, requestClose } = useSheetDiscardGuard(formState.isDirty, onClose);

  const save = useCommand(saveCustomExercise, {
    onSuccess(_change, { edited }) {
      onClose();
      if (isNew) onCreated({ ...exercise, ...edited });
    },
  });

  const submitForm = handleSubmit((edited) => save.run({ original: exercise, edited }));

  function changeGroup(nextGroup: ExerciseGroup): void {
    if (met.value === DEFAULT_METS[group.value]) met.onChange(DEFAULT_METS[nextGroup]);
    if (isNew) tracking.onChange(nextGroup === 'strength' ? 'weight' : 'duration');
    group.onChange(nextGroup);
  }

  return (
    <Sheet
      tone="exercise"
      title={t(isNew ? 'createExercise' : 'editExercise')}
      onClose={requestClose}
      footer={
        <>
          {!isNew && (
            <DeleteButton
              kind="customExercise"
              recordId={exercise.id}
              title={exercise.name}
              onDeleted={onClose}
            />
          )}
          <Button grow label={t('save')} onPress={() => void submitForm()} />
        </>
      }
    >
      <TextField {...name} label={t('name')} />
      <Field label={t('group')}>
        <Segmented {...group} label={t('group')} options={GROUP_OPTIONS} onChange={changeGroup} />
      </Field>
      <Field label={t('tracking')}>
        <Segmented {...tracking} label={t('tracking')} options={TRACKING_OPTIONS} />
      </Field>
      <Field label={t('bodyParts')}>
        <Row wrap role="group" aria-label={t('bodyParts')} style={{ columnGap: 6 }}>
          {BODY_PARTS.map((bodyPart) => (
            <Chip
              key={bodyPart}
              role="checkbox"
              label={t(`part.${bodyPart}`)}
              selected={bodyParts.value.includes(bodyPart)}
              onPress={() => bodyParts.onChange(xor(bodyParts.value, [bodyPart]))}
            />
          ))}
        </Row>
      </Field>
      <NumberField
        {...met}
        label={t('met')}
        hint={t('metHint')}
        unit={MET_UNIT}
        range={MET_RANGE}
      />
      {discardPrompt}
    </Sheet>
  );
}
