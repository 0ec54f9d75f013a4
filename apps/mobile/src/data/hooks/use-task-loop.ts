import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Topic } from '../store/writer';
import type { TaskLoop } from '../sync/task-loop';
import { useServices } from './use-services';

/**
 * Runs `loop` while the component is mounted, and triggers it on foreground, on reconnect and
 * when one of `topics` changes. `topics` must be a stable reference.
 */
export function useTaskLoop(loop: TaskLoop, topics: readonly Topic[]): void {
  const { store, network, monitoring } = useServices();
  useEffect(() => {
    const unsubscribeStore = store.subscribe((hasChanged) => {
      if (topics.some(hasChanged)) loop.trigger();
    });
    const unsubscribeNetwork = network.subscribe((isOnline) => {
      if (isOnline) loop.trigger();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') loop.trigger();
    });
    loop.start(monitoring.reportError);
    return () => {
      loop.stop();
      unsubscribeStore();
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
  }, [loop, topics, store, network, monitoring]);
}
