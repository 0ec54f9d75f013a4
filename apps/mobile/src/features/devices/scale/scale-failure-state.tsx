import type { ListedUser, ScaleUser } from '@bht/domain/devices';
import type { Profile } from '@bht/domain/profiles';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../../data';
import { Button, EmptyState } from '../../../ui';
import { DeviceFailureState } from '../device-failure-state';
import { pairDevice, saveScaleUser } from '../pairing/commands';
import type { FoundDevice } from '../pairing/identify-device';
import { ScaleUserSheet } from '../pairing/scale-user-sheet';
import type { DeviceFailure } from '../session/device-session';
import { t } from '../strings';
import type { Attempt } from '../use-attempt';

const USER_FAILURES: DeviceFailure[] = [
  'userNeeded',
  'codeNeeded',
  'wrongCode',
  'scaleFull',
  'userErased',
];

interface ScaleFailureStateProps {
  failure: DeviceFailure;
  listedUsers?: ListedUser[];
  device?: FoundDevice;
  profile: Profile;
  attempt: Attempt;
  offersPairing?: boolean;
}

function UserFailureState({
  failure,
  listedUsers = [],
  device,
  profile,
  attempt,
}: ScaleFailureStateProps & { device: FoundDevice }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const link = useCommand(
    async (services, user: ScaleUser | undefined) => {
      const deviceId = await pairDevice(services, device);
      await saveScaleUser(services, { deviceId, profileId: profile.id, user });
    },
    { onSuccess: attempt.retry },
  );
  const isAboutCode = failure === 'codeNeeded' || failure === 'wrongCode';
  const unlinkedUsers = listedUsers.filter(({ userId }) =>
    device.record.users.every((user) => user.userId !== userId),
  );
  return (
    <EmptyState
      icon={Users}
      title={t(`${failure}.title`, { name: profile.name })}
      message={t(`${failure}.message`, { name: profile.name })}
    >
      {isAboutCode ? (
        <Button label={t('enterCode')} onPress={() => setIsEditing(true)} />
      ) : (
        unlinkedUsers.map(({ userId, initials }) => (
          <Button
            key={userId}
            variant="tint"
            label={t('useScaleUser', { user: initials || userId })}
            onPress={() => link.run({ userId, isCreatedByApp: false })}
          />
        ))
      )}
      {failure !== 'scaleFull' && (
        <Button variant="outline" label={t('addAsNewUser')} onPress={attempt.retryAsNewUser} />
      )}
      {failure !== 'userNeeded' && (
        <Button variant="plain" label={t('tryAgain')} onPress={attempt.retry} />
      )}
      {isEditing && (
        <ScaleUserSheet
          profile={profile}
          user={device.record.users.find(({ id }) => id === profile.id)}
          hasConsentCode
          onSave={link.run}
          onClose={() => setIsEditing(false)}
        />
      )}
    </EmptyState>
  );
}

/** Adds the ways to link or create a user, when that is what the scale needs. */
export function ScaleFailureState({ device, ...props }: ScaleFailureStateProps): ReactNode {
  return device && USER_FAILURES.includes(props.failure) ? (
    <UserFailureState {...props} device={device} />
  ) : (
    <DeviceFailureState
      failure={props.failure}
      offersPairing={props.offersPairing}
      onRetry={props.attempt.retry}
    />
  );
}
