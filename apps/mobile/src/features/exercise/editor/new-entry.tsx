import type { ExerciseDef } from '@bht/domain/exercise';
import type { Profile } from '@bht/domain/profiles';
import { createTimestampOnDay, getDay, type Day } from '@bht/domain/time';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useState, type ReactNode } from 'react';
import { useServices, useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import {
  Button,
  formatShortDay,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  useDiscardGuard,
} from '../../../ui';
import { useUnits } from '../../profiles';
import { useDaySubtitle } from '../day/use-day-subtitle';
import { useShowWorkout } from '../day/use-show-workout';
import { logEntry } from '../entries/entry-commands';
import { useHistory } from '../entries/queries';
import { useLogEntry } from '../entries/use-log-entry';
import { formatTotals, formatWork } from '../format-exercise';
import { t } from '../strings';
import { EntryFields, useEntryForm } from './entry-fields';
import { repeatWork } from './entry-form';

interface NewEntryProps {
  profile: Profile;
  day: Day;
  def: ExerciseDef;
  durationSec: number | undefined;
}

export function NewEntry({ profile, day, def, durationSec }: NewEntryProps): ReactNode {
  const { id: profileId } = profile;
  const { clock, generateId } = useServices();
  const { open } = useNavigator();
  const today = useToday();
  const unit = useUnits(profile).mass;
  const subtitle = useDaySubtitle(profileId, day);
  const [last] = useHistory({ profileId, defId: def.id, to: day }, 1);
  const [initial] = useState(() => ({
    ...(durationSec ? { sets: [], durationSec } : repeatWork(last, generateId)),
    startedAt: createTimestampOnDay(day, clock.now()),
  }));
  const form = useEntryForm(initial, def.tracking);
  const { discardPrompt, closeScreen } = useDiscardGuard(form.formState.isDirty);
  const showWorkout = useShowWorkout();
  const log = useLogEntry(logEntry, ({ planned, startedAt }) => {
    closeScreen();
    if (!planned) return;
    const plannedDay = getDay(startedAt);
    // A workout beneath this screen shows `day`, and so not an entry whose date was changed.
    if (plannedDay === day) showWorkout({ profileId, day });
    else open('Workout', { profileId, day: plannedDay });
  });
  const submitForm = (status: { planned?: true }): void =>
    void form.handleSubmit((values) => log.run({ ...values, ...status, profileId, def }))();

  return (
    <Screen
      tone="exercise"
      header={<ScreenHeader dismiss="close" title={def.name} subtitle={subtitle} />}
      footer={
        <>
          <Button variant="tint" label={t('plan')} onPress={() => submitForm({ planned: true })} />
          <Button grow label={t('logDone')} onPress={() => submitForm({})} />
        </>
      }
    >
      {last && (
        <ListCard>
          <ListRow
            icon={ChartSpline}
            title={t('lastTime', { day: formatShortDay(last.day, today) })}
            caption={formatWork(last, unit) || formatTotals([last])}
            onPress={() => open('ExerciseProgress', { profileId, defId: def.id })}
          />
        </ListCard>
      )}
      <EntryFields
        isNew
        form={form}
        defId={def.id}
        tracking={def.tracking}
        unit={unit}
        initialStart={initial.startedAt}
      />
      {discardPrompt}
    </Screen>
  );
}
