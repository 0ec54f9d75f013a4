import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { Store, Topic } from '../data';
import { showFailureToast } from '../ui';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default `networkMode` pauses local queries while the phone is offline.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(_error, _input, _result, mutation) {
        if (!mutation.meta?.showsErrorInline) showFailureToast();
      },
    }),
  });
}

/** Reloads each query whose `meta.topics` a commit changes. */
export function reloadQueriesOnChange(client: QueryClient, store: Store): void {
  const cache = client.getQueryCache();
  store.subscribe((hasChanged) => {
    for (const query of cache.getAll()) {
      if (!(query.meta?.topics as Topic[] | undefined)?.some(hasChanged)) continue;
      // An unobserved result is dropped, so that no form can open on a stale value.
      if (query.getObserversCount() === 0) cache.remove(query);
      else void client.invalidateQueries({ predicate: (candidate) => candidate === query });
    }
  });
}
