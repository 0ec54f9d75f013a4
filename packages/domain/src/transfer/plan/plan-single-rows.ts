import { relabelSkeletalMuscle } from '../../body';
import { createHabitCheck, DEFAULT_HABIT_ICON, HABIT_TITLE_LENGTH } from '../../habits';
import { MEMO_LENGTH } from '../../mood';
import { isSameName } from '../../profiles';
import type { RowOf } from '../import/import-row';
import { findMoodLevel, toEmotion } from './mood-meanings';
import type { PlanBuilder } from './plan-builder';

export function planWeighIn(builder: PlanBuilder, row: RowOf<'body'>): void {
  builder.addRecord([row], {
    kind: 'bodyRecord',
    entity: {
      id: builder.deriveDatedId(row.day, row.type, row.time, row.weightKg),
      measuredAt: builder.limitToNow(row.timestamp),
      source: 'fileImport',
      weightKg: row.weightKg,
      impedanceOhm: row.impedanceOhm,
      metrics: relabelSkeletalMuscle(row),
      syncedToHealth: false,
    },
  });
}

export function planGirths(builder: PlanBuilder, row: RowOf<'girths'>): void {
  builder.addRecord([row], {
    kind: 'measureRecord',
    entity: {
      id: builder.deriveDatedId(row.day, row.type, row.time),
      measuredAt: builder.limitToNow(row.timestamp),
      parts: row.parts,
    },
  });
}

export function planMood(builder: PlanBuilder, row: RowOf<'mood'>): void {
  const level = findMoodLevel(row.mood);
  const meaning = level ?? builder.context.moodMeanings.get(row.mood);
  if (!meaning) throw new Error(`moodMeanings has no entry for the mood of row ${row.rowNumber}`);
  // A self-named mood heads the memo, so that the user's own word is kept.
  const memo = level ? row.memo : `${row.mood}\n${row.memo}`.trim();
  builder.addRecord([row], {
    kind: 'emotionEntry',
    entity: {
      id: builder.deriveDatedId(
        row.day,
        builder.deriveItemId(row.type, row.day, row.time, row.mood),
      ),
      at: builder.limitToNow(row.timestamp),
      ...toEmotion(meaning),
      memo: builder.shortenText(row, memo, MEMO_LENGTH) || undefined,
    },
  });
}

export function planHabitCheck(builder: PlanBuilder, row: RowOf<'habit'>): void {
  const { profileId, habits } = builder.context;
  const title = builder.shortenText(row, row.habit, HABIT_TITLE_LENGTH);
  const habit = habits.find((existing) => isSameName(existing.title, title)) ?? {
    id: builder.deriveId(row.type, title),
    profileId,
    title,
    icon: DEFAULT_HABIT_ICON,
    reminderDays: [],
    paused: row.isArchived,
  };
  builder.addRecord([row], {
    kind: 'habitCheck',
    entity: createHabitCheck(habit, row.day),
    definition: { kind: 'habit', entity: habit },
  });
}
