import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryClient,
  type Query,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isRequestError, PendingChangesError, type Store, type Topic } from '../data';
import type { Ports } from '../ports';
import { showFailureToast } from '../ui';

function isExpectedError(error: Error): boolean {
  return isRequestError(error) || error instanceof PendingChangesError;
}

export function createQueryClient({ monitoring, network }: Ports): QueryClient {
  // A query with a finite `staleTime`, such as a permission, reloads when the app returns to the foreground.
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  network.subscribe((isOnline) => onlineManager.setOnline(isOnline));

  return new QueryClient({
    // The default `networkMode` pauses local queries while the phone is offline.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _input, _result, mutation) {
        if (!isExpectedError(error)) monitoring.reportError(error);
        if (!mutation.meta?.showsErrorInline) showFailureToast();
      },
    }),
  });
}

/** Reloads each query whose `meta.topics` a commit changes. */
export function reloadQueriesOnChange(client: QueryClient, store: Store): void {
  store.subscribe((hasChanged) => {
    const isAffected = ({ meta }: Query): boolean =>
      (meta?.topics as Topic[] | undefined)?.some(hasChanged) ?? false;
    // An unobserved result is dropped, so that no form can open on a stale value.
    client.removeQueries({
      predicate: (query) => isAffected(query) && query.getObserversCount() === 0,
    });
    void client.invalidateQueries({ predicate: isAffected });
  });
}
