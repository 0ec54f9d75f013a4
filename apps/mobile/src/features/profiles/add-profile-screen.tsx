import type { ReactNode } from 'react';
import { useCommand } from '../../data';
import { Button, Screen, ScreenHeader, useDiscardGuard } from '../../ui';
import { addProfile } from './commands';
import { ProfileFields, useProfileForm } from './profile-form';
import { useSelection } from './selection';
import { t } from './strings';

export function AddProfileScreen(): ReactNode {
  const { selectProfile } = useSelection();
  const { control, handleSubmit, formState } = useProfileForm({});
  const { discardPrompt, closeScreen } = useDiscardGuard(formState.isDirty);
  const add = useCommand(addProfile, {
    onSuccess(profileId) {
      selectProfile(profileId);
      closeScreen();
    },
  });
  const submitForm = handleSubmit((values) => add.run(values));
  return (
    <Screen
      header={<ScreenHeader dismiss="close" title={t('addProfile')} />}
      footer={<Button grow label={t('save')} onPress={() => void submitForm()} />}
    >
      <ProfileFields control={control} />
      {discardPrompt}
    </Screen>
  );
}
