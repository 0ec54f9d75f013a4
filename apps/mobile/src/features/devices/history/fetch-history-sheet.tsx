import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../../data';
import { Button, Column, EmptyState, Sheet } from '../../../ui';
import { useSelection } from '../../profiles';
import { ScaleFailureState } from '../scale/scale-failure-state';
import { t } from '../strings';
import { useAttempt, type Attempt } from '../use-attempt';
import { fetchHistory, INITIAL_HISTORY_PROGRESS } from './fetch-history';
import { useReadingInbox } from './use-reading-inbox';

function HistoryStatus({ deviceId, attempt }: { deviceId: string; attempt: Attempt }): ReactNode {
  const services = useServices();
  const inbox = useReadingInbox();
  const { profile } = useSelection();
  const { shouldCreateUser } = attempt;
  const [progress, setProgress] = useState(INITIAL_HISTORY_PROGRESS);
  useEffect(
    () =>
      fetchHistory(
        services,
        inbox,
        { deviceId, profileId: profile.id, shouldCreateUser },
        setProgress,
      ),
    [services, inbox, deviceId, profile.id, shouldCreateUser],
  );

  const { phase, newCount, failure } = progress;
  if (failure)
    return (
      <ScaleFailureState
        {...progress}
        failure={failure}
        offersPairing={false}
        profile={profile}
        attempt={attempt}
      />
    );
  return (
    <Column aria-live="polite">
      <EmptyState
        icon={Download}
        title={t(`history.${phase}`)}
        message={phase === 'searching' ? t('wakeScale') : t('newReadings', { count: newCount })}
      />
    </Column>
  );
}

export function FetchHistorySheet({
  deviceId,
  onClose,
}: {
  deviceId: string;
  onClose: () => void;
}): ReactNode {
  const attempt = useAttempt();
  return (
    <Sheet
      title={t('storedReadings')}
      onClose={onClose}
      footer={<Button grow variant="tint" label={t('done')} onPress={onClose} />}
    >
      <HistoryStatus key={attempt.index} deviceId={deviceId} attempt={attempt} />
    </Sheet>
  );
}
