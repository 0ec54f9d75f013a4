import { HABIT_FORMED_COUNT } from '@bht/domain/habits';
import type { ReactNode } from 'react';
import { ProgressBar, Stat } from '../../ui';
import type { HabitProgress } from './load-habits';
import { t } from './strings';

/** The text after a count: "of 66", or "· formed" from 66 on. */
export function formatCountSuffix(count: number): string {
  return count < HABIT_FORMED_COUNT ? t('ofTarget', { target: HABIT_FORMED_COUNT }) : t('formed');
}

interface CountProgressProps {
  progress: HabitProgress;
  variant: 'title' | 'display';
}

export function CountProgress({
  progress: { habit, count },
  variant,
}: CountProgressProps): ReactNode {
  return (
    <>
      <Stat variant={variant} parts={[{ text: String(count), symbol: formatCountSuffix(count) }]} />
      <ProgressBar
        fraction={count / HABIT_FORMED_COUNT}
        label={t('progressLabel', { title: habit.title, count, target: HABIT_FORMED_COUNT })}
      />
    </>
  );
}
