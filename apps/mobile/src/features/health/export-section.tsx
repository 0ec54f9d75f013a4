import History from 'lucide-react-native/icons/calendar-clock';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useCommand, usePreference, useServices, useStoreQuery } from '../../data';
import { ListCard, ListRow, SwitchRow } from '../../ui';
import { listPendingExports } from './export-ledger';
import { queueEarlierReadings } from './health-export';
import { HEALTH_LINK, setHealthWrite } from './health-link';
import { EXPORT_TOPICS, getHealthLoops } from './health-runner';
import { t } from './strings';
import { TransferNotice } from './transfer-notice';
import { useHealthAccess } from './use-health-access';

export function ExportSection(): ReactNode {
  const { exportLoop } = getHealthLoops(useServices());
  const { healthWrite, hasRequestedWrite = false } = usePreference(HEALTH_LINK);
  const { canWrite } = useHealthAccess();
  const pendingCount = useStoreQuery({
    key: ['pendingHealthExportCount'],
    topics: EXPORT_TOPICS,
    load: async (store) => (await listPendingExports(store)).length,
  });
  const [hasQueued, setHasQueued] = useState(false);
  const setWrite = useCommand(setHealthWrite);
  const queue = useCommand(queueEarlierReadings, { onSuccess: () => setHasQueued(true) });
  const idleCaption = t(hasQueued ? 'exportDone' : 'exportEarlierCaption');

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={Upload}
          title={t('write')}
          caption={t('writeCaption')}
          value={healthWrite}
          onChange={setWrite.run}
        />
        {healthWrite && (
          <ListRow
            icon={History}
            title={t('exportEarlier')}
            caption={pendingCount > 0 ? t('exportPending', { count: pendingCount }) : idleCaption}
            onPress={queue.run}
          />
        )}
      </ListCard>
      {healthWrite && (
        <TransferNotice loop={exportLoop} isDenied={hasRequestedWrite && !canWrite} />
      )}
    </>
  );
}
