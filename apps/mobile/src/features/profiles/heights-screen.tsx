import { getHeightCm, type Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useCommand, useToday } from '../../data';
import { useNavigator, type Routes } from '../../navigation';
import {
  Button,
  DeletedScreen,
  EmptyState,
  formatRelativeDay,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  showToast,
} from '../../ui';
import { saveHeight } from './commands';
import { HeightSheet } from './height-sheet';
import { useProfile, useUnits } from './queries';
import { t } from './strings';

function HeightRow({
  profile,
  day,
  heightCm,
}: {
  profile: Profile;
  day: Day;
  heightCm: number;
}): ReactNode {
  const dayText = formatRelativeDay(day, useToday());
  const units = useUnits(profile);
  const [isEditing, setIsEditing] = useState(false);
  const height = { profileId: profile.id, day, heightCm };
  const undo = useCommand(saveHeight);
  const remove = useCommand(saveHeight, {
    onSuccess: () => showToast(t('heightDeleted'), { onUndo: () => undo.run(height) }),
  });
  return (
    <>
      <ListRow
        title={formatQuantity(heightCm, units.height)}
        caption={dayText}
        onPress={() => setIsEditing(true)}
        action={
          <IconButton
            icon={Trash}
            label={t('deleteHeight', { day: dayText })}
            onPress={() => remove.run({ ...height, heightCm: null })}
          />
        }
      />
      {isEditing && (
        <HeightSheet profile={profile} editedDay={day} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

export function HeightsScreen({ profileId }: Routes['Heights']): ReactNode {
  const profile = useProfile(profileId);
  const [isAdding, setIsAdding] = useState(false);
  if (!profile) return <DeletedScreen title={t('heights')} />;

  const heights = (Object.entries(profile.heightsCm) as [Day, number][]).sort(([left], [right]) =>
    right.localeCompare(left),
  );
  return (
    <Screen
      header={<ScreenHeader title={t('heights')} subtitle={profile.name} />}
      footer={<Button grow icon={Plus} label={t('addHeight')} onPress={() => setIsAdding(true)} />}
    >
      {heights.length === 0 ? (
        <EmptyState icon={Ruler} title={t('noHeight')} message={t('heightsNote')} />
      ) : (
        <>
          <Notice message={t('heightsNote')} />
          <ListCard>
            {heights.map(([day, heightCm]) => (
              <HeightRow key={day} profile={profile} day={day} heightCm={heightCm} />
            ))}
          </ListCard>
        </>
      )}
      {isAdding && <HeightSheet profile={profile} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

export function HeightsLink({ profile }: { profile: Profile }): ReactNode {
  const { open } = useNavigator();
  const units = useUnits(profile);
  const heightCm = getHeightCm(profile, useToday());
  return (
    <ListCard>
      <ListRow
        icon={Ruler}
        title={t('heights')}
        caption={heightCm ? formatQuantity(heightCm, units.height) : t('noHeight')}
        onPress={() => open('Heights', { profileId: profile.id })}
      />
    </ListCard>
  );
}
