import { DEFAULT_SETTINGS, SETTINGS_ID, type Settings } from '@bht/domain/profiles';
import type { StoreReader } from '../store/reader';
import type { StoreWriter } from '../store/writer';
import { useStoreQuery } from './use-store-query';

export async function loadSettings(store: StoreReader): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...(await store.find('settings', SETTINGS_ID)) };
}

export function saveSettings(writer: StoreWriter, patch: Partial<Settings>): Promise<void> {
  return writer.upsert('settings', [{ ...patch, id: SETTINGS_ID }]);
}

export function useSettings(): Settings {
  return useStoreQuery({ key: ['settings'], topics: ['settings'], load: loadSettings });
}
