import { hasDoneSteps, type ExerciseEntry } from '@bht/domain/exercise';
import type { Profile } from '@bht/domain/profiles';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Button, ListCard, ListRow, Screen, ScreenHeader, useDiscardGuard } from '../../../ui';
import { useUnits } from '../../profiles';
import { RecordMenuButton } from '../../records';
import { useDaySubtitle } from '../day/use-day-subtitle';
import { editEntry } from '../entries/entry-commands';
import { getStartTimestamp } from '../entries/start-time';
import { formatEnergyBasis, formatTotals } from '../format-exercise';
import { t } from '../strings';
import { EntryFields, useEntryForm } from './entry-fields';

export function EditEntry({
  entry,
  profile,
}: {
  entry: ExerciseEntry;
  profile: Profile;
}): ReactNode {
  const { profileId, defId, name, tracking } = entry;
  const { open } = useNavigator();
  const units = useUnits(profile);
  const subtitle = useDaySubtitle(profileId, entry.day);
  const [original] = useState(entry);
  const initialStart = getStartTimestamp(original);
  const form = useEntryForm({ ...original, startedAt: initialStart }, tracking);
  const { discardPrompt, closeScreen } = useDiscardGuard(form.formState.isDirty);
  const save = useCommand(editEntry, { onSuccess: closeScreen });
  const submitForm = form.handleSubmit(({ startedAt, ...work }) =>
    save.run({ original, work, startedAt: startedAt === initialStart ? undefined : startedAt }),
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
      <EntryFields
        isNew={false}
        form={form}
        defId={defId}
        tracking={tracking}
        unit={units.mass}
        initialStart={initialStart}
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
