import { HABIT_FORMED_COUNT } from '@bht/domain/habits';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, ProgressRing, Text, useHasLargeText, useTheme } from '../../../ui';
import type { Checklist } from '../checks/checklist';
import { t } from '../strings';

function getHeadline(doneCount: number, dueCount: number): string {
  if (dueCount === 0) return t('noneDueToday');
  if (doneCount === dueCount) return t('allDoneToday');
  return doneCount === 0 ? t('noneDoneToday') : t('doneTodayCount', { count: doneCount });
}

export function TodaySummary({ dueCount, doneCount }: Checklist): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  return (
    <Card gap={16} style={[styles.card, { backgroundColor: colors.tint }]}>
      <ProgressRing
        fraction={doneCount / Math.max(dueCount, 1)}
        label={t('doneFraction', { doneCount, dueCount })}
        size={64}
        strokeWidth={7}
        trackColor={colors.card}
      >
        <Text variant="row" maxFontSizeMultiplier={1.1}>{`${doneCount}/${dueCount}`}</Text>
      </ProgressRing>
      <Column gap={2} style={hasLargeText ? { width: '100%' } : { flex: 1 }}>
        <Text variant="heading">{getHeadline(doneCount, dueCount)}</Text>
        <Text variant="caption" color="muted">
          {t('encouragement', { target: HABIT_FORMED_COUNT })}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
