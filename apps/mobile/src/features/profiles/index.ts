import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { AddProfileScreen } from './add-profile-screen';
import { EditProfileScreen } from './edit-profile-screen';
import { HeightsScreen } from './heights-screen';
import { ArchivedAtLimitNotices } from './profile-limit';
import { ProfilesScreen } from './profiles-screen';
import { ProfilesRow, UnitsRow } from './settings-rows';

export { ArchivedProfiles } from './archived-profiles';
export { createProfile, updateProfile } from './commands';
export { ProfileAvatar } from './profile-avatar';
export { ProfileAvatarButton, ProfileHeaderButton, ProfilePill } from './profile-buttons';
export { ProfileFields, useProfileForm } from './profile-form';
export type { ProfileFormValues } from './profile-form-schema';
export { ProfileRow } from './profile-row';
export { useActiveProfiles, useOwnedRecord, useProfile, useUnits } from './queries';
export { SelectionProvider, useSelection } from './selection';
export { SelectionHeader } from './selection-header';
export { UnitPicker } from './unit-picker';
export { useSetting } from './use-setting';

declare module '../../navigation' {
  interface Routes {
    Profiles: NoParams;
    AddProfile: NoParams;
    EditProfile: { profileId: string };
    Heights: { profileId: string };
  }
}

export const profilesFeature: Feature = {
  name: 'profiles',
  screens: {
    Profiles: ProfilesScreen,
    AddProfile: AddProfileScreen,
    EditProfile: EditProfileScreen,
    Heights: HeightsScreen,
  },
  homeCards: [
    {
      id: 'archivedAtLimit',
      section: 'top',
      appliesToPets: true,
      Component: ArchivedAtLimitNotices,
    },
  ],
  settingsRows: [
    { id: 'profiles', section: 'family', Component: ProfilesRow },
    { id: 'units', section: 'preferences', Component: UnitsRow },
  ],
};
