import type { ReactNode } from 'react';
import type { Routes } from '../../navigation';
import { DeletedScreen } from '../../ui';
import { useOwnedRecord, useProfile } from '../profiles';
import { GirthsEditor } from './girths-editor';
import { t } from './strings';

export function TapeMeasureScreen({ profileId, day }: Routes['TapeMeasure']): ReactNode {
  const profile = useProfile(profileId);
  return profile ? (
    <GirthsEditor profile={profile} initialDay={day} />
  ) : (
    <DeletedScreen title={t('tapeMeasure')} />
  );
}

export function EditGirthsScreen({ recordId, part }: Routes['EditGirths']): ReactNode {
  const owned = useOwnedRecord('measureRecord', recordId);
  return owned ? (
    <GirthsEditor {...owned} initialDay={owned.record.day} initialPart={part} />
  ) : (
    <DeletedScreen title={t('title')} />
  );
}
