import Pencil from 'lucide-react-native/icons/pencil';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { EmptyState, formatTimestamp, IconButton, Row, Screen, Text } from '../../ui';
import { useSelection } from '../profiles';
import { RecordMenuButton } from '../records';
import { ShareIconButton } from '../transfer';
import { useLatestReading } from './queries';
import { ReadingDetails } from './reading-details';
import { t } from './strings';

export function LatestReadingPane(): ReactNode {
  const { open } = useNavigator();
  const { profile, day, today } = useSelection();
  const record = useLatestReading(profile.id, day);
  if (!record)
    return <EmptyState icon={Weight} title={t('noReadingTitle')} message={t('noReadingMessage')} />;

  const header = (
    <Row gap={8}>
      <Text grow role="heading" variant="heading" style={{ paddingLeft: 4 }}>
        {formatTimestamp(record.measuredAt, today)}
      </Text>
      <IconButton
        icon={Pencil}
        label={t('editReading')}
        onPress={() => open('EditReading', { recordId: record.id })}
      />
      <ShareIconButton profile={profile} day={record.day} />
      <RecordMenuButton
        kind="bodyRecord"
        recordIds={[record.id]}
        profileId={profile.id}
        title={t('reading')}
      />
    </Row>
  );
  return (
    <Screen key={record.id} header={header}>
      <ReadingDetails record={record} profile={profile} />
    </Screen>
  );
}
