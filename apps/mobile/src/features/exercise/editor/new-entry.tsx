import type { ExerciseDef } from '@bht/domain/exercise';
import type { Profile } from '@bht/domain/profiles';
import { createTimestampOnDay, getDay, type Day } from '@bht/domain/time';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { type ReactNode } from 'react';
import { useCommand, useServices, useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Button, formatShortDay, ListCard, ListRow, Screen, ScreenHeader } from '../../../ui';
import { useDaySubtitle } from '../../diary';
import { useDraftForm, useSaveWithUndo } from '../../forms';
import { useUnits } from '../../profiles';
import { useShowWorkout } from '../day/use-show-workout';
import { logEntry } from '../entries/entry-commands';
import { useHistory } from '../entries/queries';
import { formatTotals, formatWork } from '../format-exercise';
import { t } from '../strings';
import { EntryFields } from './entry-fields';
import { createEntryFormSchema, repeatWork, toFormValues } from './entry-form';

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

  const [last] = useHistory({ profileId, defId: def.id, to: day }, 1);
  const { form, original, initialValues, draftNotice, discardPrompt, closeScreen } = useDraftForm({
    ownerId: profileId,
    name: `exercise/${def.id}`,
    getOriginal: () => ({
      ...(durationSec ? { sets: [], durationSec } : repeatWork(last, generateId)),
      startedAt: createTimestampOnDay(day, clock.now()),
    }),
    toFormValues: (work) => toFormValues(work, def.tracking, generateId),
    schema: createEntryFormSchema(def.tracking),
  });
  const subtitle = useDaySubtitle(profileId, getDay(original.startedAt));
  const showWorkout = useShowWorkout();
  const log = useSaveWithUndo(logEntry, {
    message: t('savedNamed', { name: def.name }),
    onSaved: closeScreen,
  });
  const plan = useCommand(logEntry, {
    onSuccess(_change, { startedAt }) {
      closeScreen();
      const plannedDay = getDay(startedAt);
      // A workout beneath this screen shows `day`, and so not an entry whose date was changed.
      if (plannedDay === day) showWorkout({ profileId, day });
      else open('Workout', { profileId, day: plannedDay });
    },
  });
  const submitAsDone = form.handleSubmit((values) => log.run({ ...values, profileId, def }));
  const submitAsPlanned = form.handleSubmit((values) =>
    plan.run({ ...values, profileId, def, planned: true }),
  );

  return (
    <Screen
      tone="exercise"
      header={<ScreenHeader dismiss="close" title={def.name} subtitle={subtitle} />}
      footer={
        <>
          <Button variant="tint" label={t('plan')} onPress={() => void submitAsPlanned()} />
          <Button grow label={t('logDone')} onPress={() => void submitAsDone()} />
        </>
      }
    >
      {draftNotice}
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
        initialValues={initialValues}
      />
      {discardPrompt}
    </Screen>
  );
}
