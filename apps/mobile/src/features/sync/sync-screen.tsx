import { createTimestamp } from '@bht/domain/time';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  ApiError,
  isApiError,
  listPendingChanges,
  PENDING_TOPICS,
  requeueRefusedChanges,
  SYNC_STATE,
  TransportError,
  useCommand,
  usePreference,
  useServices,
  useStoreQuery,
  useToday,
  type Services,
} from '../../data';
import { Button, EmptyState, formatTimestamp, Notice, Screen, ScreenHeader } from '../../ui';
import { RefusedList, WaitingList } from './pending-change-lists';
import { usePendingCount, useSyncError } from './queries';
import { SessionExpiredNotice } from './session-expired-notice';
import { t } from './strings';

async function retrySync({ store, recordSync }: Services): Promise<void> {
  await store.write(requeueRefusedChanges);
  recordSync.trigger();
}

function FailureNotice({ error }: { error: unknown }): ReactNode {
  if (!error || isApiError(error, 401)) return null;
  if (error instanceof TransportError) return <Notice icon={CloudOff} message={t('offline')} />;
  return (
    <Notice icon={CloudOff} message={t(error instanceof ApiError ? 'serverError' : 'phoneError')} />
  );
}

export function SyncScreen(): ReactNode {
  const today = useToday();
  const { isRunning } = useStore(useServices().recordSync.status);
  const { completedAtMs } = usePreference(SYNC_STATE);
  const error = useSyncError();
  const hasPending = usePendingCount() > 0;
  const isUpToDate = !hasPending && !error;
  const changes = useStoreQuery({
    key: ['pendingChanges'],
    topics: PENDING_TOPICS,
    load: listPendingChanges,
  });
  const retry = useCommand(retrySync);
  const lastSynced = completedAtMs
    ? t('lastSynced', { time: formatTimestamp(createTimestamp(completedAtMs), today) })
    : t('neverSynced');

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={isUpToDate ? undefined : lastSynced} />}
      footer={
        <Button
          grow
          label={t(hasPending ? 'retry' : 'syncNow')}
          busy={isRunning}
          onPress={retry.run}
        />
      }
    >
      <SessionExpiredNotice />
      <FailureNotice error={error} />
      <WaitingList {...changes} />
      <RefusedList {...changes} />
      {isUpToDate && <EmptyState icon={CloudCheck} title={t('upToDate')} message={lastSynced} />}
    </Screen>
  );
}
