import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Undefined until `load` first resolves, and while it rejects. */
export function usePolledValue<Value>(load: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();
  const refreshValue = useEffectEvent(() => {
    load().then(setValue, () => setValue(undefined));
  });
  useEffect(() => {
    refreshValue();
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return value;
}
