import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { EmptyState, formatTimestamp, Screen, TabHeader } from '../../ui';
import { useSelection } from '../profiles';
import { useLatestReading } from './queries';
import { ReadingDetails } from './reading-details';
import { t } from './strings';

export function LatestReadingPane(): ReactNode {
  const { profile, day, today } = useSelection();
  const record = useLatestReading(profile.id, day);
  if (!record)
    return <EmptyState icon={Weight} title={t('noReadingTitle')} message={t('noReadingMessage')} />;
  return (
    <Screen header={<TabHeader title={formatTimestamp(record.measuredAt, today)} />}>
      <ReadingDetails record={record} profile={profile} />
    </Screen>
  );
}
