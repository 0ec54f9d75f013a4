import { useNavigationState } from '@react-navigation/native';
import { useNavigator } from '../../../navigation';
import type { ProfileDay } from '../entries/queries';

/** For a screen that has planned sets and closed: opens the workout, unless it lies beneath. */
export function useShowWorkout(): (owner: ProfileDay) => void {
  const { open } = useNavigator();
  const isWorkoutOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Exercise' || name === 'Workout'),
  );
  return (owner) => {
    if (!isWorkoutOpen) open('Workout', owner);
  };
}
