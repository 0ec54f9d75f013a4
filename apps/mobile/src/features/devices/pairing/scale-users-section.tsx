import type { Device } from '@bht/domain/devices';
import type { Profile } from '@bht/domain/profiles';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../../data';
import { ListSection } from '../../../ui';
import { ProfileRow, useActiveProfiles } from '../../profiles';
import { t } from '../strings';
import { saveScaleUser } from './commands';
import { ScaleUserSheet } from './scale-user-sheet';

export function ScaleUsersSection({
  device,
  hasConsentCodes,
}: {
  device: Device;
  hasConsentCodes: boolean;
}): ReactNode {
  const people = useActiveProfiles().filter(({ type }) => type !== 'pet');
  const [selected, setSelected] = useState<Profile>();
  const save = useCommand(saveScaleUser, { onSuccess: () => setSelected(undefined) });
  const usersByProfileId = new Map(device.users.map((user) => [user.id, user]));
  return (
    <>
      <ListSection title={t('peopleOnScale')}>
        {people.map((profile) => {
          const userId = usersByProfileId.get(profile.id)?.userId;
          const caption = userId ? t('linkedUser', { userId }) : t('notLinked');
          return (
            <ProfileRow
              key={profile.id}
              profile={profile}
              caption={caption}
              onPress={() => setSelected(profile)}
            />
          );
        })}
      </ListSection>
      {selected && (
        <ScaleUserSheet
          profile={selected}
          user={usersByProfileId.get(selected.id)}
          hasConsentCode={hasConsentCodes}
          onSave={(user) => save.run({ deviceId: device.id, profileId: selected.id, user })}
          onClose={() => setSelected(undefined)}
        />
      )}
    </>
  );
}
