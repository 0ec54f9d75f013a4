import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useCommand, usePreference, useServices } from '../../data';
import { useNavigator } from '../../navigation';
import { IconButton, ListCard, ListRow } from '../../ui';
import { chooseHealthProfile, HEALTH_LINK } from './health-link';
import { t } from './strings';

export function HealthSettingsRow(): ReactNode {
  const { open } = useNavigator();
  const { health } = useServices();
  return (
    <ListRow
      icon={HeartPulse}
      title={health.name}
      caption={t('rowCaption')}
      onPress={() => open('Health')}
    />
  );
}

/** A phone that joins an existing account cannot know whose it is, so it asks once. */
export function LinkPromptCard(): ReactNode {
  const { open } = useNavigator();
  const { name: platform } = useServices().health;
  const { profileId } = usePreference(HEALTH_LINK);
  const choose = useCommand(chooseHealthProfile);
  if (profileId !== undefined) return null;
  return (
    <ListCard>
      <ListRow
        icon={HeartPulse}
        title={t('promptTitle')}
        caption={t('promptCaption', { platform })}
        onPress={() => open('Health')}
        action={<IconButton icon={X} label={t('dismissPrompt')} onPress={() => choose.run(null)} />}
      />
    </ListCard>
  );
}
