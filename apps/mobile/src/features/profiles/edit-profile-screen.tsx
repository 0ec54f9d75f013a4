import type { Profile } from '@bht/domain/profiles';
import { pickBy } from 'es-toolkit/object';
import type { ReactNode } from 'react';
import { useCommand } from '../../data';
import type { Routes } from '../../navigation';
import { Button, DeletedScreen, Screen, ScreenHeader, useDiscardGuard } from '../../ui';
import { updateProfile } from './commands';
import { HeightsLink } from './heights-screen';
import { ProfileFields, useProfileForm } from './profile-form';
import { ProfileRemovalRows } from './profile-removal';
import { useProfile } from './queries';
import { t } from './strings';

function ProfileEditor({ profile }: { profile: Profile }): ReactNode {
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useProfileForm(profile);
  const { discardPrompt, closeScreen } = useDiscardGuard(isDirty);
  const update = useCommand(updateProfile, { onSuccess: closeScreen });
  // Only edited fields are written, so that a change synced while the form was open survives.
  const submitForm = handleSubmit((values) =>
    update.run({ ...pickBy(values, (_value, name) => name in dirtyFields), profileId: profile.id }),
  );
  return (
    <Screen
      header={<ScreenHeader title={t('editProfile')} subtitle={profile.name} />}
      footer={<Button grow label={t('save')} onPress={() => void submitForm()} />}
    >
      <ProfileFields control={control} heightControl={<HeightsLink profile={profile} />} />
      <ProfileRemovalRows profile={profile} onRemoved={closeScreen} />
      {discardPrompt}
    </Screen>
  );
}

export function EditProfileScreen({ profileId }: Routes['EditProfile']): ReactNode {
  const profile = useProfile(profileId);
  return profile ? <ProfileEditor profile={profile} /> : <DeletedScreen title={t('editProfile')} />;
}
