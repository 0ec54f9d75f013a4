import { profileSchema } from './profile';
import { settingsSchema } from './settings';

export const PROFILE_ENTITIES = {
  profile: { path: 'profiles', owner: 'account', schema: profileSchema, mediaField: 'avatarId' },
  settings: { path: 'settings', owner: 'account', schema: settingsSchema },
} as const;
