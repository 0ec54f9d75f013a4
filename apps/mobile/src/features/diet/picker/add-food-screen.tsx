import { getCurrentSlot, suggestMealTime, type MealSlot, type MealTime } from '@bht/domain/diet';
import type { Timestamp } from '@bht/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { startTransition, useState, type ReactNode } from 'react';
import { useDraft, useServices, useToday } from '../../../data';
import { defineDraft } from '../../../data/store/drafts';
import type { Routes } from '../../../navigation';
import { formatTimestamp, IconButton, joinCaption, Screen, ScreenHeader } from '../../../ui';
import { useOtherPeople } from '../../diary';
import { useDraftGuard } from '../../forms';
import { useProfile } from '../../profiles';
import type { Portion } from '../meals/log-commands';
import { MealTimeSheet } from '../meals/meal-time-sheet';
import { useRecentMeals } from '../meals/queries';
import { ShareSheet } from '../meals/share-sheet';
import { useLogItems } from '../meals/use-log-items';
import { t } from '../strings';
import { FoodPicker } from './food-picker';
import { PickerFooter } from './picker-footer';
import { useFoodSelection, type FoodPicks } from './use-food-selection';

interface PickerDraft {
  time: MealTime;
  picks: FoodPicks;
}

export function AddFoodScreen({
  profileId,
  day,
  startsWithScanner,
  ...initial
}: Routes['AddFood']): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const profile = useProfile(profileId);
  const otherPeople = useOtherPeople(profileId);
  const recentMeals = useRecentMeals(profileId, day);
  const suggestTime = (slot: MealSlot): Timestamp =>
    suggestMealTime(recentMeals, { day, slot, nowMs: clock.now() }).eatenAt;
  const [pristineTime] = useState((): MealTime => {
    const slot = initial.slot ?? getCurrentSlot(clock.now());
    return { slot, eatenAt: initial.eatenAt ?? suggestTime(slot) };
  });
  const draft = useDraft(defineDraft<PickerDraft>(profileId, 'meal'));
  const [time, setTime] = useState(draft.restored?.time ?? pristineTime);
  // A transition keeps the lists on screen while those of the new slot load.
  const changeTime = (value: MealTime): void => startTransition(() => setTime(value));
  const [sheet, setSheet] = useState<'time' | 'share'>();
  const closeSheet = (): void => setSheet(undefined);

  const selection = useFoodSelection(draft.restored?.picks);
  const { draftNotice, discardPrompt, closeScreen } = useDraftGuard(draft, {
    unsavedInput: selection.items.length > 0 ? { time, picks: selection.picks } : null,
    resetInput() {
      selection.clearPicks();
      changeTime(pristineTime);
    },
  });
  const log = useLogItems(closeScreen);
  const logSelection = (otherPortions: Portion[] = []): void =>
    log.run({
      time,
      items: selection.items,
      portions: [{ profileId, factor: 1 }, ...otherPortions],
    });

  const title = t(`addTo.${time.slot}`);
  return (
    <Screen
      tone="diet"
      header={
        <ScreenHeader
          dismiss="close"
          title={title}
          subtitle={joinCaption(profile?.name, formatTimestamp(time.eatenAt, today))}
          actions={
            <IconButton
              icon={Clock}
              label={t('changeMealAndTime')}
              onPress={() => setSheet('time')}
            />
          }
        />
      }
      footer={
        <PickerFooter selection={selection} submitLabel={title} onSubmit={logSelection}>
          {otherPeople.length > 0 && (
            <IconButton
              icon={Users}
              fill="tint"
              label={t('alsoFor')}
              disabled={!selection.canSubmit}
              onPress={() => setSheet('share')}
            />
          )}
        </PickerFooter>
      }
    >
      {draftNotice}
      <FoodPicker
        profileId={profileId}
        slot={time.slot}
        selection={selection}
        startsWithScanner={startsWithScanner}
      />
      {sheet === 'time' && (
        <MealTimeSheet
          value={time}
          suggestTime={suggestTime}
          onChange={(patch) => changeTime({ ...time, ...patch })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'share' && (
        <ShareSheet
          people={otherPeople}
          items={selection.items}
          onShare={logSelection}
          onClose={closeSheet}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
