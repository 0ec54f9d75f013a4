import { METRICS } from '@bht/domain/body';
import { isInRange, WEIGHT_RANGE_KG } from '@bht/domain/validation';
import { round } from 'es-toolkit/math';
import type { Services, StoreReader } from '../../data';
import type { HealthPage, HealthSample, HealthValueKey } from '../../ports/health';
import { findLinkedProfileId, IMPORT_STATE } from './health-link';
import { addCompositionSamples, addWeightSamples } from './import-additions';
import { markSamplesDeleted } from './import-deletions';
import { applySampleEdits } from './import-edits';

const STORED_DECIMALS = 3;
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

/** Drops the samples that are out of range, and gives the rest the values that a reading stores. */
function normalizeSamples(
  samples: HealthSample[],
  key: HealthValueKey,
  nowMs: number,
): HealthSample[] {
  const range = key === 'weightKg' ? WEIGHT_RANGE_KG : METRICS[key].range;
  return samples
    .filter(
      ({ value, measuredAtMs }) =>
        isInRange(value, range) && measuredAtMs <= nowMs + MAX_CLOCK_SKEW_MS,
    )
    .map(({ id, value, measuredAtMs }) => ({
      id,
      value: round(value, STORED_DECIMALS),
      // The cursor passes each sample once, so one that is slightly in the future cannot wait.
      measuredAtMs: Math.min(measuredAtMs, nowMs),
    }));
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

    await markSamplesDeleted(writer, page.deletedIds);
    const samples = normalizeSamples(page.samples, key, clock.now());
    const newSamples = await applySampleEdits(writer, key, samples);
    let addedCount = 0;
    if (key === 'weightKg') addedCount = await addWeightSamples(writer, profileId, newSamples);
    else await addCompositionSamples(writer, profileId, key, newSamples);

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
