import Undo from 'lucide-react-native/icons/undo-2';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useCommand, useEntities, useEntity, usePreference, useToday } from '../../data';
import { type Routes, useNavigator } from '../../navigation';
import { Button, EmptyState, formatTimestamp, Screen, ScreenHeader, showToast } from '../../ui';
import { deleteReading } from './commands';
import { ReadingDetails } from './reading-details';
import { UNASSIGNED_READINGS } from './scale-readings';
import { t } from './strings';
import { WhoseReadingScreen } from './whose-reading-screen';

function NewReadingActions({ recordId }: { recordId: string }): ReactNode {
  const { goBack } = useNavigator();
  const undo = useCommand(deleteReading, {
    onSuccess() {
      showToast(t('readingRemoved'));
      goBack();
    },
  });
  return (
    <>
      <Button
        variant="tint"
        tone="neutral"
        icon={Undo}
        label={t('undo')}
        onPress={() => undo.run(recordId)}
      />
      <Button grow label={t('done')} onPress={goBack} />
    </>
  );
}

export function ReadingScreen({ recordId, isNew }: Routes['Reading']): ReactNode {
  const today = useToday();
  const record = useEntity('bodyRecord', recordId);
  const profile = useEntities('profile').find(({ id }) => id === record?.profileId);
  const unassigned = usePreference(UNASSIGNED_READINGS).find(({ id }) => id === recordId);
  if (unassigned) return <WhoseReadingScreen reading={unassigned} />;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('yourReading')}
          subtitle={record ? formatTimestamp(record.measuredAt, today) : undefined}
          dismiss={isNew ? 'close' : 'back'}
        />
      }
      footer={isNew && <NewReadingActions recordId={recordId} />}
    >
      {record && profile ? (
        <ReadingDetails record={record} profile={profile} />
      ) : (
        <EmptyState icon={Weight} title={t('missingTitle')} message={t('missingMessage')} />
      )}
    </Screen>
  );
}
