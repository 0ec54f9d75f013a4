import { formatQuantity } from '@bht/domain/units';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Card, IconBadge, ListCard, ListRow } from '../../ui';
import type { HomeCardProps } from '../feature';
import { useUnits } from '../profiles';
import { GoalSheet } from './goal-sheet';
import { GoalSummary } from './goal-summary';
import { useGoalWeights } from './queries';
import { t } from './strings';

export function GoalCard({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const units = useUnits(profile);
  const weights = useGoalWeights(profile.id, day);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const goalKg = profile.goalWeightKg;

  return (
    <>
      {weights ? (
        <Card gap={4} onPress={() => open('Goal')}>
          <GoalSummary profile={profile} day={day} {...weights} />
        </Card>
      ) : (
        <ListCard>
          <ListRow
            leading={<IconBadge icon={Flag} shape="circle" />}
            title={
              goalKg ? t('goal', { weight: formatQuantity(goalKg, units.weight) }) : t('setGoal')
            }
            caption={t(goalKg ? 'goalNeedsWeight' : 'setGoalCaption')}
            onPress={openSheet}
          />
        </ListCard>
      )}
      {isSheetOpen && <GoalSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
