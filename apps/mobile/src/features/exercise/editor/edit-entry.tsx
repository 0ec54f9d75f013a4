import { hasDoneSteps, type ExerciseEntry } from '@bht/domain/exercise';
import type { Profile } from '@bht/domain/profiles';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Flame from 'lucide-react-native/icons/flame';
import { type ReactNode } from 'react';
import { useServices } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Button, ListCard, ListRow, Screen, ScreenHeader } from '../../../ui';
import { useDaySubtitle } from '../../diary';
import { useDraftForm, useSaveWithUndo } from '../../forms';
import { useUnits } from '../../profiles';
import { RecordMenuButton } from '../../records';
import { editEntry } from '../entries/entry-commands';
import { getStartTimestamp } from '../entries/start-time';
import { formatEnergyBasis, formatTotals } from '../format-exercise';
import { t } from '../strings';
import { EntryFields } from './entry-fields';
import { createEntryFormSchema, toFormValues } from './entry-form';

export function EditEntry({
  entry,
  profile,
}: {
  entry: ExerciseEntry;
  profile: Profile;
}): ReactNode {
  const { profileId, defId, name, tracking } = entry;
  const { generateId } = useServices();
  const { open } = useNavigator();
  const units = useUnits(profile);
  const subtitle = useDaySubtitle(profileId, entry.day);
  const { form, original, initialValues, draftNotice, discardPrompt, closeScreen } = useDraftForm({
    ownerId: entry.id,
    name: 'exercise',
    getOriginal: () => entry,
    toFormValues: () =>
      toFormValues({ ...entry, startedAt: getStartTimestamp(entry) }, tracking, generateId),
    schema: createEntryFormSchema(tracking),
  });
  const save = useSaveWithUndo(editEntry, {
    message: t('savedNamed', { name }),
    onSaved: closeScreen,
  });
  const submitForm = form.handleSubmit(({ startedAt, ...work }) =>
    save.run({
      original,
      work,
      startedAt: startedAt === getStartTimestamp(original) ? undefined : startedAt,
    }),
  );

  const menuButton = (
    <RecordMenuButton
      kind="exerciseEntry"
      recordIds={[entry.id]}
      profileId={profileId}
      title={name}
      onDone={closeScreen}
    />
  );
  return (
    <Screen
      tone="exercise"
      header={<ScreenHeader title={name} subtitle={subtitle} actions={menuButton} />}
      footer={<Button grow label={t('save')} onPress={() => void submitForm()} />}
    >
      {draftNotice}
      <EntryFields
        isNew={false}
        form={form}
        defId={defId}
        tracking={tracking}
        unit={units.mass}
        initialValues={initialValues}
      />
      <ListCard>
        {hasDoneSteps(entry) && (
          <ListRow
            icon={Flame}
            title={formatTotals([entry])}
            caption={formatEnergyBasis(entry, units.weight)}
          />
        )}
        <ListRow
          icon={ChartSpline}
          title={t('progress')}
          caption={t('progressHint')}
          onPress={() => open('ExerciseProgress', { profileId, defId })}
        />
      </ListCard>
      {discardPrompt}
    </Screen>
  );
}
