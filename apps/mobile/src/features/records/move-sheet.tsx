import type { ReactNode } from 'react';
import { ListCard, Notice, Sheet } from '../../ui';
import { ProfileRow, useActiveProfiles } from '../profiles';
import { t } from './strings';
import { useTimelineSource } from './timeline-sources';
import { useRecordActions, type RecordActionTarget } from './use-record-actions';

export function DestinationList(target: RecordActionTarget): ReactNode {
  const { moveWithUndo } = useRecordActions(target);
  const appliesToPets = useTimelineSource(target.kind)?.appliesToPets ?? false;
  const destinations = useActiveProfiles().filter(
    ({ id, type }) => id !== target.profileId && (appliesToPets || type !== 'pet'),
  );
  if (destinations.length === 0) return <Notice message={t('noDestination')} />;
  return (
    <ListCard>
      {destinations.map((profile) => (
        <ProfileRow key={profile.id} profile={profile} onPress={() => moveWithUndo(profile)} />
      ))}
    </ListCard>
  );
}

export function MoveSheet({
  onClose,
  ...target
}: Omit<RecordActionTarget, 'onDone'> & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={t('move')} subtitle={target.title} onClose={onClose}>
      <DestinationList {...target} onDone={onClose} />
    </Sheet>
  );
}
