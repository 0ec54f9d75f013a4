import { addDays, getWeekRange, type Day } from '@bht/domain/time';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useStoreQuery } from '../../data';
import { useNavigator } from '../../navigation';
import { Button, formatRelativeDay, Notice, WeekStrip, type KindTone } from '../../ui';
import { useSelection, useUnits } from '../profiles';
import { useTimelineSources } from '../records';
import { t } from './strings';

// UTC offsets span 26 hours, so a record from another time zone can be dated two days ahead.
const MAX_DAYS_AHEAD = 2;

type DotsByDay = Partial<Record<Day, KindTone[]>>;

function useDotsByDay(): DotsByDay {
  const { profile, day } = useSelection();
  const units = useUnits(profile);
  const sources = useTimelineSources();
  const week = getWeekRange(day);
  const range = { ...week, to: addDays(week.to, MAX_DAYS_AHEAD) };
  return useStoreQuery({
    key: ['weekDots', profile.id, range],
    topics: sources.flatMap(({ topics }) => topics),
    load: async (store) => {
      const dots: DotsByDay = {};
      for (const source of sources) {
        const entries = await source.loadEntries(store, { profile, range, units });
        for (const entryDay of new Set(entries.map((entry) => entry.day)))
          (dots[entryDay] ??= []).push(source.tone);
      }
      return dots;
    },
  });
}

export function HomeWeekStrip(): ReactNode {
  const { openTab } = useNavigator();
  const { day, today, selectDay } = useSelection();
  const dotsByDay = useDotsByDay();
  const laterDay = (Object.keys(dotsByDay) as Day[]).find((recordedDay) => recordedDay > today);
  return (
    <>
      <WeekStrip value={day} today={today} dotsByDay={dotsByDay} onSelect={selectDay} />
      {laterDay && (
        <Notice
          icon={Plane}
          message={t('laterRecords', { day: formatRelativeDay(laterDay, today) })}
          action={
            <Button
              compact
              variant="plain"
              label={t('seeThem')}
              onPress={() => openTab('Records')}
            />
          }
        />
      )}
    </>
  );
}
