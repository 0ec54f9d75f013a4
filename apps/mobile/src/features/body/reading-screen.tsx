import type { BodyRecord } from '@bht/domain/body';
import type { Profile } from '@bht/domain/profiles';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStoreQuery, useToday } from '../../data';
import { useNavigator, type Routes } from '../../navigation';
import { Button, DeletedScreen, formatTimestamp, Screen, ScreenHeader } from '../../ui';
import { useOwnedRecord } from '../profiles';
import { RecordMenuButton, useRecordActions } from '../records';
import { ShareIconButton } from '../transfer';
import { ReadingDetails } from './reading-details';
import { UNASSIGNED_READINGS } from './scale-readings';
import { t } from './strings';
import { useOpenTrend } from './use-open-trend';
import { WhoseReadingScreen } from './whose-reading-screen';

function SavedReadingScreen({
  record,
  profile,
  isNew,
}: {
  record: BodyRecord;
  profile: Profile;
  isNew?: boolean;
}): ReactNode {
  const { open, goBack } = useNavigator();
  const today = useToday();
  const openTrend = useOpenTrend(profile.id);
  const openEditor = (): void => open('EditReading', { recordId: record.id });
  const target = {
    kind: 'bodyRecord' as const,
    recordIds: [record.id],
    profileId: profile.id,
    title: t('reading'),
    onDone: goBack,
  };
  const { deleteWithUndo } = useRecordActions(target);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isNew ? 'yourReading' : 'reading')}
          subtitle={formatTimestamp(record.measuredAt, today)}
          dismiss={isNew ? 'close' : 'back'}
          actions={
            <>
              <ShareIconButton profile={profile} day={record.day} />
              <RecordMenuButton {...target} onEdit={isNew ? openEditor : undefined} />
            </>
          }
        />
      }
      footer={
        isNew ? (
          <>
            <Button
              variant="tint"
              tone="neutral"
              icon={Undo}
              label={t('undo')}
              onPress={deleteWithUndo}
            />
            <Button grow label={t('done')} onPress={goBack} />
          </>
        ) : (
          <>
            <Button
              variant="tint"
              tone="neutral"
              icon={Pencil}
              label={t('edit')}
              onPress={openEditor}
            />
            <Button
              grow
              icon={ChartSpline}
              label={t('seeTrend')}
              onPress={() => openTrend('weight')}
            />
          </>
        )
      }
    >
      <ReadingDetails record={record} profile={profile} />
    </Screen>
  );
}

export function ReadingScreen({ recordId, isNew }: Routes['Reading']): ReactNode {
  const owned = useOwnedRecord('bodyRecord', recordId);
  // Keyed by id, because the list that Home has cached may not hold a new reading yet.
  const unassigned = useStoreQuery({
    key: ['unassignedReading', recordId],
    topics: [UNASSIGNED_READINGS.key],
    load: async (store) =>
      (await store.getPreference(UNASSIGNED_READINGS)).find(({ id }) => id === recordId) ?? null,
  });
  if (owned) return <SavedReadingScreen {...owned} isNew={isNew} />;
  return unassigned ? (
    <WhoseReadingScreen reading={unassigned} />
  ) : (
    <DeletedScreen title={t('reading')} />
  );
}
