import { definePreference, type StoreWriter } from '../../data';

interface HealthLink {
  /** The one person whose readings may reach this phone's health platform. */
  profileId: string | null;
  healthWrite: boolean;
}

export const HEALTH_LINK = definePreference<HealthLink>('healthLink', {
  profileId: null,
  healthWrite: false,
});

export function linkHealthProfile(writer: StoreWriter, profileId: string): Promise<void> {
  return writer.setPreference(HEALTH_LINK, { profileId, healthWrite: true });
}
