import { getLocalDay, type Day } from '@bht/domain/time';
import { createContext, startTransition, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from './use-services';

// Polling also catches a time-zone or clock change, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 1000;

const TodayContext = createContext<Day | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getLocalDay(clock.now()));

  useEffect(() => {
    function refreshToday(): void {
      const currentDay = getLocalDay(clock.now());
      // A transition keeps an open form on screen while the new day's queries load.
      if (currentDay !== today) startTransition(() => setToday(currentDay));
    }
    const timer = setInterval(refreshToday, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Follows the clock while the app is open. */
export function useToday(): Day {
  const today = use(TodayContext);
  if (!today) throw new Error('useToday requires a TodayProvider ancestor');
  return today;
}
