import { useNavigator, type RouteTarget } from '@bht/mobile/src/navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Lets browser tests and benchmarks open any route, by dispatching `open-route` on the window. */
export function RouteLinks(): null {
  const { open } = useNavigator();
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const handleEvent = (event: Event): void => open(...(event as CustomEvent<RouteTarget>).detail);
    window.addEventListener('open-route', handleEvent);
    return () => window.removeEventListener('open-route', handleEvent);
  }, [open]);
  return null;
}
