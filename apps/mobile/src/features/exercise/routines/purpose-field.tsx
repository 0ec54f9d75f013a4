import { getSetScheme, ROUTINE_PURPOSES } from '@bht/domain/exercise';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, ChipGroup, Field, Notice, useFormField } from '../../../ui';
import { t } from '../strings';
import type { RoutineForm } from './routine-form';

const PURPOSE_OPTIONS = ROUTINE_PURPOSES.map((value) => ({ value, label: t(`purpose.${value}`) }));

export function PurposeField({ form: { control, setValue } }: { form: RoutineForm }): ReactNode {
  const purpose = useFormField(control, 'purpose');
  const scheme = getSetScheme(purpose.value);
  const setItems = useWatch({ control, name: 'items' }).flatMap(({ layout, sets, reps }, index) =>
    layout === 'sets' ? { index, followsScheme: sets === scheme.sets && reps === scheme.reps } : [],
  );
  const customizedItems = setItems.filter(({ followsScheme }) => !followsScheme);

  function applyScheme(items: { index: number }[], { sets, reps }: typeof scheme): void {
    const options = { shouldDirty: true, shouldValidate: true };
    for (const { index } of items) {
      setValue(`items.${index}.sets`, sets, options);
      setValue(`items.${index}.reps`, reps, options);
    }
  }

  /** Sets and reps that the user changed are kept until "Apply to all" is pressed. */
  function changePurpose(nextPurpose: string): void {
    const proposedItems = setItems.filter(({ followsScheme }) => followsScheme);
    applyScheme(proposedItems, getSetScheme(nextPurpose));
    purpose.onChange(nextPurpose);
  }

  return (
    <Field label={t('purpose')}>
      <ChipGroup<string>
        label={t('purpose')}
        options={PURPOSE_OPTIONS}
        value={purpose.value}
        onChange={changePurpose}
      />
      <Notice
        icon={Lightbulb}
        tone="exercise"
        message={t('schemeHint', scheme)}
        action={
          customizedItems.length > 0 && (
            <Button
              compact
              variant="outline"
              label={t('applyScheme')}
              onPress={() => applyScheme(customizedItems, scheme)}
            />
          )
        }
      />
    </Field>
  );
}
