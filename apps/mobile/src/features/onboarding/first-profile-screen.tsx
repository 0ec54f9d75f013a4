import type { UnitSettings } from '@bht/domain/profiles';
import { Suspense, useState, type ReactNode } from 'react';
import { useCommand, useEntities, useSettings } from '../../data';
import { Button, Column, ListCard, Screen, Text } from '../../ui';
import { DeleteEmptyAccountRow, SignOutRow } from '../account';
import { ArchivedProfiles, ProfileFields, UnitPicker, useProfileForm } from '../profiles';
import { RestoreButton } from '../transfer';
import { createFirstProfile } from './create-first-profile';
import { t } from './strings';

export function FirstProfileScreen(): ReactNode {
  const hasArchivedProfiles = useEntities('profile').length > 0;
  const settings = useSettings();
  const [unitSettings, setUnitSettings] = useState<Partial<UnitSettings>>({});
  const { control, handleSubmit } = useProfileForm({ type: 'self' });
  const create = useCommand(createFirstProfile);
  const submitForm = handleSubmit((values) => create.run({ values, unitSettings }));
  return (
    <Screen
      narrow
      header={
        <Column gap={2} style={{ paddingHorizontal: 4 }}>
          <Text role="heading" variant="title">
            {t('title')}
          </Text>
          <Text color="muted">{t('introduction')}</Text>
        </Column>
      }
      footer={<Button grow label={t('create')} onPress={() => void submitForm()} />}
    >
      <ArchivedProfiles />
      <ProfileFields
        control={control}
        unitOverrides={unitSettings}
        unitPicker={
          <UnitPicker
            value={{ ...settings, ...unitSettings }}
            onChange={(patch) => setUnitSettings({ ...unitSettings, ...patch })}
          />
        }
      />
      <Suspense>
        <RestoreButton />
      </Suspense>
      <ListCard>
        <SignOutRow />
        {!hasArchivedProfiles && <DeleteEmptyAccountRow />}
      </ListCard>
    </Screen>
  );
}
