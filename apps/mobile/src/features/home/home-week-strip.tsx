import { getWeekRange, type Day } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { useStoreQuery } from '../../data';
import { WeekStrip, type KindTone } from '../../ui';
import { useFeatures } from '../feature';
import { useSelection, useUnits } from '../profiles';

export function HomeWeekStrip(): ReactNode {
  const { profile, day, today, selectDay } = useSelection();
  const units = useUnits(profile);
  const sources = useFeatures().flatMap(({ timelineSources = [] }) => timelineSources);
  const range = getWeekRange(day);
  const dotsByDay = useStoreQuery({
    key: ['weekDots', profile.id, range],
    topics: sources.flatMap(({ topics }) => topics),
    load: async (store) => {
      const dots: Partial<Record<Day, KindTone[]>> = {};
      for (const source of sources) {
        const entries = await source.loadEntries(store, { profile, range, units });
        for (const entryDay of new Set(entries.map((entry) => entry.day)))
          (dots[entryDay] ??= []).push(source.tone);
      }
      return dots;
    },
  });
  return <WeekStrip value={day} today={today} dotsByDay={dotsByDay} onSelect={selectDay} />;
}
