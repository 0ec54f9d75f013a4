import type { ReactNode } from 'react';
import { ChipGroup, Column, Text } from '../../../ui';
import { t } from '../strings';
import type { FilePerson } from './file-people';

export function PersonQuestion({
  person: { name, rowCount: count, candidates, profileId },
  isOnlyPerson,
  onAnswer,
}: {
  person: FilePerson;
  isOnlyPerson: boolean;
  onAnswer: (profileId: string | null) => void;
}): ReactNode {
  const label = isOnlyPerson
    ? t('whoseRecords')
    : t('whoIs', { name: name || t('unnamed'), count });
  const options = candidates.map((profile) => ({ value: profile.id, label: profile.name }));
  return (
    <Column gap={2}>
      <Text variant="label" color="muted" style={{ paddingHorizontal: 4 }}>
        {label}
      </Text>
      <ChipGroup<string | null>
        label={label}
        options={isOnlyPerson ? options : [...options, { value: null, label: t('leaveOut') }]}
        value={profileId}
        onChange={onAnswer}
      />
    </Column>
  );
}
