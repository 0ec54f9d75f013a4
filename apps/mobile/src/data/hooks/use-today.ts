import { getLocalDay, type Day } from '@bht/domain/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../ports/system';
import { useServices } from './use-services';

const POLL_INTERVAL_MS = 10_000;

// Polling also catches a time-zone or clock change, which a timer set for midnight would miss.
function subscribeToClock(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Follows the clock while the app is open. */
export function useToday(): Day {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getLocalDay(clock.now()));
}
