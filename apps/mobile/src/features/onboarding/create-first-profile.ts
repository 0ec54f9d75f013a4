import type { UnitSettings } from '@bht/domain/profiles';
import { saveSettings, type Services } from '../../data';
import { linkHealthProfile } from '../health';
import { createProfile, type ProfileFormValues } from '../profiles';

export function createFirstProfile(
  { store, clock }: Services,
  { values, unitSettings }: { values: ProfileFormValues; unitSettings: Partial<UnitSettings> },
): Promise<void> {
  return store.write(async (writer) => {
    const profileId = await createProfile(writer, values, clock.now());
    await saveSettings(writer, unitSettings);
    if (values.type !== 'pet') await linkHealthProfile(writer, profileId);
  });
}
