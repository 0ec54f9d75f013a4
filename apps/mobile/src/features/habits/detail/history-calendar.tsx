import { isCheckableDay } from '@bht/domain/habits';
import { getMonthIndex, getMonthRange, type Day } from '@bht/domain/time';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, HEIGHT, MonthCalendar, Text, Touchable } from '../../../ui';
import { CheckMark, getDayState } from '../checks/check-mark';
import { useCheckActions } from '../checks/use-check-actions';
import { useHabitProgress } from '../queries';
import { t } from '../strings';

interface HistoryDayProps {
  day: Day;
  today: Day;
  doneDays: Day[];
  onCheck: () => void;
}

function HistoryDay({ day, today, doneDays, onCheck }: HistoryDayProps): ReactNode {
  const state = getDayState(day, today, doneDays);
  const isCheckable = state !== 'done' && isCheckableDay(day, today);
  const dayText = formatDay(day, 'd MMMM');
  const mark = (
    <CheckMark state={isCheckable ? 'open' : state} size={36}>
      <Text
        variant="smallLabel"
        color={isCheckable ? 'strong' : 'muted'}
        maxFontSizeMultiplier={1.5}
      >
        {formatDay(day, 'd')}
      </Text>
    </CheckMark>
  );
  return isCheckable ? (
    <Touchable aria-label={t('checkDay', { day: dayText })} onPress={onCheck} style={styles.day}>
      {mark}
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={state === 'done' ? t('dayDone', { day: dayText }) : dayText}
      style={styles.day}
    >
      {mark}
    </View>
  );
}

export function HistoryCalendar({ habitId, today }: { habitId: string; today: Day }): ReactNode {
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(today));
  const [progress] = useHabitProgress({ ids: [habitId] }, getMonthRange(monthIndex));
  const { checkHabits } = useCheckActions();
  return (
    <>
      <MonthCalendar
        monthIndex={monthIndex}
        today={today}
        onChangeMonth={setMonthIndex}
        renderDay={(day) => (
          <HistoryDay
            day={day}
            today={today}
            doneDays={progress?.doneDays ?? []}
            onCheck={() => checkHabits({ habitIds: [habitId], day })}
          />
        )}
      />
      <Text variant="caption" color="muted" align="center">
        {t('lateCheckHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: HEIGHT.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
