import { getReminderDay } from '@bht/domain/habits';
import { useEffect, useEffectEvent } from 'react';
import { useCommand, useServices } from '../../../data';
import { useNavigator } from '../../../navigation';
import type { ReminderResponse } from '../../../ports/reminders';
import { useSelection } from '../../profiles';
import { useCheckActions } from '../checks/use-check-actions';

/** Shows the habits of the person that a notification was for, and checks them if Done was pressed. */
export function ReminderResponseListener(): null {
  const { reminders } = useServices();
  const { openTab } = useNavigator();
  const { selectProfile } = useSelection();
  const { checkHabits } = useCheckActions();
  const showHabits = useCommand(({ store }, ids: string[]) => store.list('habit', { ids }), {
    onSuccess([habit]) {
      if (habit) selectProfile(habit.profileId);
      openTab('Habits');
    },
  });

  const handleResponse = useEffectEvent(
    ({ action, habitIds, schedule, deliveredAtMs }: ReminderResponse) => {
      if (action === 'done')
        checkHabits({ habitIds, day: getReminderDay(schedule, deliveredAtMs) });
      showHabits.run(habitIds);
    },
  );
  useEffect(() => reminders.subscribe((response) => handleResponse(response)), [reminders]);
  return null;
}
