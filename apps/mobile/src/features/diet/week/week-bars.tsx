import { type Day, type DayRange, listDays } from '@bht/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, Row, Text, Touchable, useTheme } from '../../../ui';
import { formatKcal } from '../format-diet';
import type { DailyTotals } from '../meals/daily-totals';
import { t } from '../strings';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 4;

interface WeekBarsProps {
  range: DayRange;
  dailyTotals: DailyTotals[];
  targetKcal: number | undefined;
  onSelect: (day: Day) => void;
}

export function WeekBars({ range, dailyTotals, targetKcal, onSelect }: WeekBarsProps): ReactNode {
  const { colors } = useTheme();
  const maxKcal = Math.max(1, targetKcal ?? 0, ...dailyTotals.map(({ kcal }) => kcal));
  const toHeight = (kcal: number): number =>
    Math.max(MIN_BAR_HEIGHT, (kcal / maxKcal) * MAX_BAR_HEIGHT);

  return (
    <>
      <Row style={styles.bars}>
        {listDays(range).map((day) => {
          const kcal = dailyTotals.find((totals) => totals.day === day)?.kcal;
          const isLogged = kcal !== undefined;
          return (
            <Touchable
              key={day}
              aria-label={`${formatDay(day, 'EEEE d MMMM')}: ${isLogged ? formatKcal(kcal) : t('nothingYet')}`}
              style={styles.day}
              onPress={() => onSelect(day)}
            >
              <View style={styles.plot}>
                <View
                  style={[
                    styles.bar,
                    {
                      height: toHeight(kcal ?? 0),
                      backgroundColor: isLogged ? colors.glow : colors.sunk,
                    },
                  ]}
                />
                {targetKcal !== undefined && (
                  <View
                    style={[
                      styles.targetLine,
                      { bottom: toHeight(targetKcal), backgroundColor: colors.strong },
                    ]}
                  />
                )}
              </View>
              <Text variant="smallLabel" maxFontSizeMultiplier={1.2}>
                {isLogged ? Math.round(kcal) : t('unknownValue')}
              </Text>
              <Text variant="micro" color="muted" maxFontSizeMultiplier={1.2}>
                {formatDay(day, 'EEE')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {targetKcal !== undefined && (
        <Text variant="caption" color="muted" align="center">
          {t('targetLine', { target: formatKcal(targetKcal) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bars: { marginTop: 12, marginHorizontal: -8 },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  plot: {
    height: MAX_BAR_HEIGHT,
    marginBottom: 4,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bar: { width: '62%', maxWidth: 44, borderRadius: 8 },
  targetLine: { position: 'absolute', left: 0, right: 0, height: 1.5 },
});
