import type { Day } from '@bht/domain/time';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../display/text';
import { Card, Divider } from '../layout/card';
import { useWindowLayout } from '../layout/window-layout';
import { t } from '../strings';
import { WeekBars } from './week-bars';
import { WeekStepper } from './week-stepper';

interface WeekCardProps extends ComponentProps<typeof WeekBars> {
  today: Day;
  /** Shown below the bars. */
  caption?: string;
  /** Receives the last day of the adjacent week. */
  onChangeWeek: (day: Day) => void;
  /** The week's summary, shown above the bars. */
  children: ReactNode;
}

export function WeekCard({
  today,
  caption,
  onChangeWeek,
  children,
  ...bars
}: WeekCardProps): ReactNode {
  const { shouldStackCards } = useWindowLayout();
  return (
    <Card role="group" aria-label={t('week')} style={shouldStackCards && styles.fullBleedCard}>
      {children}
      <WeekBars {...bars} />
      {caption ? (
        <Text variant="caption" color="muted" align="center">
          {caption}
        </Text>
      ) : null}
      <Divider />
      <WeekStepper range={bars.range} today={today} onSelect={onChangeWeek} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets need 308 of a 320-point screen.
  fullBleedCard: { marginHorizontal: -10 },
});
