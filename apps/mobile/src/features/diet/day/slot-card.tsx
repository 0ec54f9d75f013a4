import {
  getUsualWallTime,
  suggestMealTime,
  sumMeals,
  type Meal,
  type MealItem,
  type MealSlot,
} from '@bht/domain/diet';
import type { Day } from '@bht/domain/time';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, useToday } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Card, Divider, formatWallTime, IconButton, Row, Text, Touchable } from '../../../ui';
import { useLogItems } from '../meals/use-log-items';
import { t } from '../strings';
import { MealSummary, SlotHeading, TotalsText } from './meal-summary';
import { RepeatButton } from './repeat-button';

interface SlotCardProps {
  profileId: string;
  day: Day;
  slot: MealSlot;
  /** The slot's meals on `day`. */
  meals: Meal[];
  recentMeals: Meal[];
  previousDayItems: MealItem[];
}

function EmptySlot({
  profileId,
  day,
  slot,
  recentMeals,
  previousDayItems,
  onAdd,
}: SlotCardProps & { onAdd: () => void }): ReactNode {
  const { clock } = useServices();
  const isToday = useToday() === day;
  const log = useLogItems();
  const usualTime = getUsualWallTime(recentMeals, slot);

  function repeatPreviousDay(): void {
    const time = suggestMealTime(recentMeals, { day, slot, nowMs: clock.now() });
    log.run({ time, items: previousDayItems, portions: [{ profileId, factor: 1 }] });
  }

  return (
    <>
      <Touchable onPress={onAdd}>
        <SlotHeading
          slot={slot}
          caption={
            usualTime ? t('usuallyAround', { time: formatWallTime(usualTime) }) : t('nothingYet')
          }
        />
      </Touchable>
      {previousDayItems.length > 0 && (
        <RepeatButton
          label={t(isToday ? 'sameAsYesterday' : 'sameAsDayBefore')}
          items={previousDayItems}
          onPress={repeatPreviousDay}
        />
      )}
    </>
  );
}

export function SlotCard(props: SlotCardProps): ReactNode {
  const { profileId, day, slot, meals } = props;
  const { open } = useNavigator();
  const openPicker = (): void => open('AddFood', { profileId, day, slot });
  return (
    <Card role="group" aria-label={t(`slot.${slot}`)} style={styles.card}>
      {meals.length === 0 && <EmptySlot {...props} onAdd={openPicker} />}
      {meals.map((meal) => (
        <Fragment key={meal.id}>
          <MealSummary meal={meal} />
          {meals.length > 1 && <Divider />}
        </Fragment>
      ))}
      {meals.length > 1 && (
        <Row justify="space-between">
          <Text variant="label">{t('slotTotal')}</Text>
          <TotalsText totals={sumMeals(meals)} />
        </Row>
      )}
      <View style={styles.addButton}>
        <IconButton
          icon={Plus}
          fill="tint"
          size={32}
          label={t(`addTo.${slot}`)}
          onPress={openPicker}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  addButton: { position: 'absolute', top: 12, right: 10 },
});
