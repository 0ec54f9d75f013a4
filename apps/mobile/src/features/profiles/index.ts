import type { Feature } from '../feature';

export { createProfile } from './commands';
export { type ProfileFormResult, ProfileFormScreen } from './profile-form-screen';
export { ProfileAvatar } from './profile-avatar';
export { ProfileHeaderButton, ProfilePill } from './profile-buttons';
export { useActiveProfiles, useUnits } from './queries';
export { SelectionProvider, useSelection } from './selection';

export const profilesFeature: Feature = { name: 'profiles' };
