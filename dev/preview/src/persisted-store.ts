import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

/** State that survives a page reload, as a phone's settings survive an app restart. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(persist(() => initialState, { name: `preview:${name}` }));
}
