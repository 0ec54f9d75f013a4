import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useCommand, usePreference, useServices } from '../../data';
import { ListCard, ListRow, SwitchRow } from '../../ui';
import { HEALTH_LINK, IMPORT_STATE, setHealthImport } from './health-link';
import { getHealthLoops } from './health-runner';
import { t } from './strings';
import { TransferNotice } from './transfer-notice';
import { useHealthAccess } from './use-health-access';

function useProgressText(): string {
  const { name: platform } = useServices().health;
  const { isComplete, sampleCount, importedCount: count } = usePreference(IMPORT_STATE);
  if (!isComplete) return t('importProgress', { sampleCount, count });
  return sampleCount === 0 ? t('importEmpty', { platform }) : t('importDone', { count });
}

export function ImportSection(): ReactNode {
  const { importLoop } = getHealthLoops(useServices());
  const { healthImport } = usePreference(HEALTH_LINK);
  const { canRead } = useHealthAccess();
  const progressText = useProgressText();
  const setImport = useCommand(setHealthImport);
  return (
    <>
      <ListCard>
        <SwitchRow
          icon={Download}
          title={t('import')}
          caption={healthImport ? progressText : t('importCaption')}
          value={healthImport}
          onChange={setImport.run}
        />
        {healthImport && (
          <ListRow
            icon={RefreshCw}
            title={t('importAgain')}
            caption={t('importAgainCaption')}
            onPress={() => setImport.run(true)}
          />
        )}
      </ListCard>
      {healthImport && <TransferNotice loop={importLoop} isDenied={!canRead} />}
    </>
  );
}
