import type { Preference } from '../store/preferences';
import { useStoreQuery } from './use-store-query';

export function usePreference<Value>(preference: Preference<Value>): Value {
  return useStoreQuery({
    key: [preference.key],
    topics: [preference.key],
    load: (store) => store.getPreference(preference),
  });
}
