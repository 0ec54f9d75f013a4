import { computeDailyMoods, EMOTIONS, findDominantTag, type EmotionEntry } from '@bht/domain/mood';
import { getMonthIndex, getMonthRange, type Day } from '@bht/domain/time';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEntities } from '../../../data';
import { formatDay, MonthCalendar, RADIUS, Text, Touchable, useTheme } from '../../../ui';
import { useSelection } from '../../profiles';
import { formatScore } from '../format-mood';
import { t } from '../strings';
import { DayEntries } from './day-entries';
import { FrequentFeelings } from './frequent-feelings';

function MoodDay({ day, entries }: { day: Day; entries: EmotionEntry[] }): ReactNode {
  const { day: selectedDay, today, selectDay } = useSelection();
  const { colors } = useTheme();
  const [mood] = computeDailyMoods(entries);
  const tag = findDominantTag(entries);
  const dayText = formatDay(day, 'd MMMM');
  const isSelected = day === selectedDay;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={mood ? t('dayScore', { day: dayText, score: formatScore(mood.score) }) : dayText}
      disabled={day > today}
      onPress={() => selectDay(day)}
      style={[
        styles.day,
        isSelected && { borderColor: colors.strong, backgroundColor: colors.tint },
      ]}
    >
      <Text variant="smallLabel" color={isSelected ? 'strong' : 'muted'}>
        {formatDay(day, 'd')}
      </Text>
      <Text variant="heading" color="muted" maxFontSizeMultiplier={1.4}>
        {tag ? EMOTIONS[tag].emoji : '·'}
      </Text>
    </Touchable>
  );
}

export function CalendarView(): ReactNode {
  const { profile, day: selectedDay, today } = useSelection();
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(selectedDay));
  const entries = useEntities('emotionEntry', {
    profileId: profile.id,
    ...getMonthRange(monthIndex),
  });
  return (
    <>
      <MonthCalendar
        monthIndex={monthIndex}
        today={today}
        onChangeMonth={setMonthIndex}
        renderDay={(day) => (
          <MoodDay day={day} entries={entries.filter((entry) => entry.day === day)} />
        )}
      />
      <DayEntries />
      <FrequentFeelings entries={entries} />
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.icon,
  },
});
