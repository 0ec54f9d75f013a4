import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useCommand, useEntities, usePreference, useServices } from '../../data';
import { ChoiceRow, EmptyState, ListCard, Screen, ScreenHeader, Text } from '../../ui';
import { ExportSection } from './export-section';
import { chooseHealthProfile, HEALTH_LINK } from './health-link';
import { ImportSection } from './import-section';
import { t } from './strings';
import { useHealthAccess } from './use-health-access';

function HealthSettings({ platform }: { platform: string }): ReactNode {
  const { isAvailable } = useHealthAccess();
  const { profileId } = usePreference(HEALTH_LINK);
  const people = useEntities('profile').filter(
    ({ id, type, archived }) => type !== 'pet' && (!archived || id === profileId),
  );
  const choose = useCommand(chooseHealthProfile);
  if (!isAvailable) {
    return (
      <EmptyState
        icon={HeartPulse}
        title={t('unavailableTitle', { platform })}
        message={t('unavailableMessage')}
      />
    );
  }
  return (
    <>
      <Text color="muted" style={{ paddingHorizontal: 4 }}>
        {t('introduction', { platform })}
      </Text>
      <ListCard>
        <ChoiceRow
          icon={UserRound}
          title={t('linkedPerson')}
          options={[
            ...people.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('nobody') },
          ]}
          value={profileId}
          onChange={choose.run}
        />
      </ListCard>
      {people.some(({ id }) => id === profileId) && (
        <>
          <ExportSection />
          <ImportSection />
        </>
      )}
    </>
  );
}

export function HealthScreen(): ReactNode {
  const { name } = useServices().health;
  return (
    <Screen header={<ScreenHeader title={name} />}>
      <HealthSettings platform={name} />
    </Screen>
  );
}
