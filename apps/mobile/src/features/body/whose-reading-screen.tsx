import { matchStoredReading } from '@bht/domain/body';
import { getDisplayUnits } from '@bht/domain/profiles';
import { getDay } from '@bht/domain/time';
import { splitQuantity } from '@bht/domain/units';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useCommand, useSettings, useStoreQuery, useToday } from '../../data';
import { useNavigator } from '../../navigation';
import {
  Button,
  formatTimestamp,
  HeroCard,
  ListCard,
  Screen,
  ScreenHeader,
  showToast,
  Stat,
  Text,
} from '../../ui';
import { ProfileRow, useActiveProfiles } from '../profiles';
import { loadOwnerCandidates } from './owner-candidates';
import {
  assignReading,
  discardReading,
  restoreDiscardedReading,
  type UnassignedReading,
} from './scale-readings';
import { t } from './strings';

function OwnerList({ reading }: { reading: UnassignedReading }): ReactNode {
  const { replace } = useNavigator();
  const { fittingIds } = useStoreQuery({
    key: ['ownerMatch', reading],
    topics: ['bodyRecord', 'profile'],
    load: async (store) =>
      matchStoredReading(reading, await loadOwnerCandidates(store, getDay(reading.measuredAt))),
  });
  const [fitting, others] = partition(useActiveProfiles(), ({ id }) => fittingIds.includes(id));
  const assign = useCommand(assignReading, {
    onSuccess: (recordId) => replace('Reading', { recordId, isNew: true }),
  });
  return (
    <ListCard>
      {[...fitting, ...others].map((profile) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          caption={fitting.includes(profile) ? t('fitsRecentWeights') : undefined}
          onPress={() => assign.run({ reading, profileId: profile.id })}
        />
      ))}
    </ListCard>
  );
}

export function WhoseReadingScreen({ reading }: { reading: UnassignedReading }): ReactNode {
  const { goBack } = useNavigator();
  const today = useToday();
  const units = getDisplayUnits(useSettings());
  const restore = useCommand(restoreDiscardedReading);
  const discard = useCommand(discardReading, {
    onSuccess() {
      showToast(t('readingRemoved'), { onUndo: () => restore.run(reading) });
      goBack();
    },
  });
  return (
    <Screen
      header={
        <ScreenHeader
          dismiss="close"
          title={t('whoseReading')}
          subtitle={formatTimestamp(reading.measuredAt, today)}
        />
      }
      footer={
        <Button
          grow
          variant="tint"
          tone="neutral"
          label={t('discardReading')}
          onPress={() => discard.run(reading)}
        />
      }
    >
      <HeroCard gap={4} style={{ alignItems: 'center' }}>
        <Stat variant="display" parts={splitQuantity(reading.weightKg, units.weight)} />
        <Text color="muted" align="center">
          {t('whoseReadingHint')}
        </Text>
      </HeroCard>
      <OwnerList reading={reading} />
    </Screen>
  );
}
