import type { Services, StoreReader, StoreWriter } from '../../data';
import { definePreference } from '../../data/store/preferences';
import type { HealthValueKey } from '../../ports/health';

interface HealthLink {
  /** The one person linked to this phone's health platform. Null is nobody; absent is not asked yet. */
  profileId?: string | null;
  healthWrite: boolean;
  healthImport: boolean;
  hasRequestedWrite?: boolean;
}

interface ImportState {
  cursors: Partial<Record<HealthValueKey, string>>;
  /** Totals since the cursors were last reset. */
  sampleCount: number;
  importedCount: number;
  isComplete: boolean;
}

export const HEALTH_LINK = definePreference<HealthLink>('healthLink', {
  healthWrite: false,
  healthImport: false,
});

export const IMPORT_STATE = definePreference<ImportState>('healthImportState', {
  cursors: {},
  sampleCount: 0,
  importedCount: 0,
  isComplete: false,
});

export async function updateHealthLink(
  writer: StoreWriter,
  patch: Partial<HealthLink>,
): Promise<void> {
  await writer.setPreference(HEALTH_LINK, {
    ...(await writer.getPreference(HEALTH_LINK)),
    ...patch,
  });
}

/** The linked profile's id, if `setting` is on and the profile has not been changed to a pet. */
export async function findLinkedProfileId(
  store: StoreReader,
  setting: 'healthWrite' | 'healthImport',
): Promise<string | undefined> {
  const link = await store.getPreference(HEALTH_LINK);
  if (!link[setting] || !link.profileId) return undefined;
  return (await store.find('profile', link.profileId))?.type === 'pet' ? undefined : link.profileId;
}

/** What was sent for the previous person stays on the platform, and is no longer mirrored. */
export async function linkHealthProfile(
  writer: StoreWriter,
  profileId: string | null,
): Promise<void> {
  await writer.db.deleteFrom('health_exports').execute();
  await writer.db.deleteFrom('health_imports').execute();
  await updateHealthLink(writer, {
    profileId,
    healthWrite: profileId !== null,
    healthImport: false,
  });
}

export function chooseHealthProfile({ store }: Services, profileId: string | null): Promise<void> {
  return store.write((writer) => linkHealthProfile(writer, profileId));
}

export async function setHealthWrite({ store, health }: Services, isOn: boolean): Promise<void> {
  if (isOn) await health.requestAccess('write');
  await store.write(async (writer) => {
    // Readings taken while writing was off are sent only by an export of earlier readings.
    await writer.db.deleteFrom('health_exports').where('fingerprint', 'is', null).execute();
    await updateHealthLink(
      writer,
      isOn ? { healthWrite: true, hasRequestedWrite: true } : { healthWrite: false },
    );
  });
}

/** Turning it on reads the whole history again, because more of it may be allowed than before. */
export async function setHealthImport({ store, health }: Services, isOn: boolean): Promise<void> {
  if (isOn) await health.requestAccess('read');
  await store.write(async (writer) => {
    await writer.setPreference(IMPORT_STATE, IMPORT_STATE.defaultValue);
    await updateHealthLink(writer, { healthImport: isOn });
  });
}
