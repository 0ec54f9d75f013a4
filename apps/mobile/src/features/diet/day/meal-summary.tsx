import { sumMeals, type Meal, type MealSlot, type Nutrients } from '@bht/domain/diet';
import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Column, formatTime, HEIGHT, IconBadge, Row, Text, Touchable } from '../../../ui';
import { Photo } from '../../photos';
import { formatCarbs, formatItemNames } from '../format-diet';
import { KcalStat } from '../kcal-stat';
import { SatietyDots } from '../meals/satiety';
import { t } from '../strings';

const SLOT_ICONS = { breakfast: Sunrise, lunch: Sun, snack: Apple, dinner: Moon };

interface SlotHeadingProps {
  slot: MealSlot;
  caption: string;
  meal?: Meal;
}

/** Leaves room on its right for the slot's add button. */
export function SlotHeading({ slot, caption, meal }: SlotHeadingProps): ReactNode {
  return (
    <Row gap={12} style={{ minHeight: HEIGHT.touchTarget, paddingRight: 40 }}>
      {meal?.photoPath ? (
        <Photo mediaId={meal.photoPath} label={t('photo')} height={40} />
      ) : (
        <IconBadge icon={SLOT_ICONS[slot]} />
      )}
      <Column grow>
        <Row wrap gap={6} align="baseline">
          <Text variant="row">{t(`slot.${slot}`)}</Text>
          {meal && (
            <Text variant="caption" color="muted">
              {formatTime(meal.eatenAt)}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

/** "375 kcal · 45 g carbs". */
export function TotalsText({ totals }: { totals: Nutrients | undefined }): ReactNode {
  const carbs = totals && formatCarbs(totals);
  return (
    <Row align="baseline">
      <KcalStat kcal={totals?.kcal} />
      {carbs !== undefined && <Text variant="caption" color="muted">{` · ${carbs}`}</Text>}
    </Row>
  );
}

export function MealSummary({ meal }: { meal: Meal }): ReactNode {
  const { open } = useNavigator();
  return (
    <Touchable style={{ gap: 8 }} onPress={() => open('Meal', { mealId: meal.id })}>
      <SlotHeading
        slot={meal.slot}
        meal={meal}
        caption={formatItemNames(meal.items) || t('photoOnly')}
      />
      <Row wrap justify="space-between" style={{ columnGap: 8 }}>
        <SatietyDots value={meal.satiety} />
        <TotalsText totals={sumMeals([meal])} />
      </Row>
    </Touchable>
  );
}
