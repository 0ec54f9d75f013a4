import type { Feature } from '../feature';

export { createProfile } from './commands';
export { type ProfileFormResult, ProfileFormScreen } from './profile-form-screen';
export { ProfileAvatar } from './profile-avatar';
export { ProfileAvatarButton, ProfileHeaderButton, ProfilePill } from './profile-buttons';
export { ProfileRow } from './profile-row';
export { useActiveProfiles, useUnits } from './queries';
export { SelectionProvider, useSelection } from './selection';
export { useSetting } from './use-setting';

export const profilesFeature: Feature = { name: 'profiles' };
