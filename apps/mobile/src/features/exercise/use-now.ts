import { useEffect, useState } from 'react';
import { useServices } from '../../data';

const TICK_INTERVAL_MS = 250;

/** Epoch milliseconds, for a running timer. Reading the clock keeps it right after a suspension. */
export function useNowMs(): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return nowMs;
}
