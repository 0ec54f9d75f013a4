import type { Services, StoreReader } from '../../data';
import type { HealthPage, HealthSample, HealthValueKey } from '../../ports/health';
import { findLinkedProfileId, IMPORT_STATE } from './health-link';
import { saveCompositionSamples, saveWeightSamples } from './imported-readings';

// Covers a scale whose clock runs fast, or missed a daylight-saving change.
const MAX_CLOCK_SKEW_MS = 2 * 3_600_000;

interface ImportPosition {
  profileId: string;
  key: HealthValueKey;
  cursor: string | undefined;
}

async function findPosition(
  store: StoreReader,
  key: HealthValueKey,
): Promise<ImportPosition | undefined> {
  const profileId = await findLinkedProfileId(store, 'healthImport');
  if (!profileId || !(await store.find('profile', profileId))) return undefined;
  return { profileId, key, cursor: (await store.getPreference(IMPORT_STATE)).cursors[key] };
}

/** The cursor passes each sample once, so one that is slightly in the future is dated `nowMs`. */
function clampSampleTimes(samples: HealthSample[], nowMs: number): HealthSample[] {
  return samples
    .filter(({ measuredAtMs }) => measuredAtMs <= nowMs + MAX_CLOCK_SKEW_MS)
    .map((sample) => ({ ...sample, measuredAtMs: Math.min(sample.measuredAtMs, nowMs) }));
}

/** Saves the page and its cursor together, so that an interrupted import resumes. */
function savePage(
  { store, clock }: Services,
  { profileId, key, cursor }: ImportPosition,
  page: HealthPage,
): Promise<void> {
  return store.write(async (writer) => {
    // The user may have signed out, linked someone else or restarted the import during the read.
    const current = await findPosition(writer, key);
    if (current?.profileId !== profileId || current.cursor !== cursor) return;

    const samples = clampSampleTimes(page.samples, clock.now());
    let addedCount = 0;
    if (key === 'weightKg') addedCount = await saveWeightSamples(writer, profileId, samples);
    else await saveCompositionSamples(writer, profileId, key, samples);

    const state = await writer.getPreference(IMPORT_STATE);
    await writer.setPreference(IMPORT_STATE, {
      ...state,
      cursors: { ...state.cursors, [key]: page.cursor },
      sampleCount: state.sampleCount + samples.length,
      importedCount: state.importedCount + addedCount,
    });
  });
}

async function importValues(services: Services, key: HealthValueKey): Promise<void> {
  let position = await findPosition(services.store, key);
  while (position) {
    const page = await services.health.readPage(key, position.cursor);
    // A composition value needs its weight, which may have been written since weights were read.
    if (key !== 'weightKg' && page.samples.length > 0) await importValues(services, 'weightKg');
    await savePage(services, position, page);
    position = page.hasMore ? await findPosition(services.store, key) : undefined;
  }
}

/** Imports what other apps have written since the last run, which at first is the whole history. */
export async function importFromHealth(services: Services): Promise<void> {
  const { store, health } = services;
  if (!(await findPosition(store, 'weightKg'))) return;
  const keys = await health.listAllowedKeys('read');
  if (keys.includes('weightKg')) {
    for (const key of keys) await importValues(services, key);
  }
  await store.write(async (writer) => {
    const state = await writer.getPreference(IMPORT_STATE);
    if (await findPosition(writer, 'weightKg'))
      await writer.setPreference(IMPORT_STATE, { ...state, isComplete: true });
  });
}
