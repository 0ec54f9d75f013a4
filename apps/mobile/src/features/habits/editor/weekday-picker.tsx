import { ISO_WEEKDAYS } from '@bht/domain/habits';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Field,
  HEIGHT,
  RADIUS,
  Row,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
  useWindowLayout,
} from '../../../ui';
import { formatWeekday } from '../format-habits';
import { t } from '../strings';

interface WeekdayPickerProps {
  value: number[];
  error: string | undefined;
  onChange: (isoWeekdays: number[]) => void;
}

export function WeekdayPicker({ value, error, onChange }: WeekdayPickerProps): ReactNode {
  const { colors } = useTheme();
  const { shouldStackCards } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  return (
    <Field label={t('days')} error={error}>
      <Row
        wrap={hasLargeText}
        role="group"
        aria-label={t('days')}
        style={shouldStackCards && styles.fullBleedRow}
      >
        {ISO_WEEKDAYS.map((isoWeekday) => {
          const isSelected = value.includes(isoWeekday);
          return (
            <Touchable
              key={isoWeekday}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onChange(xor(value, [isoWeekday]).sort((left, right) => left - right))}
              style={hasLargeText ? styles.wideTarget : styles.target}
            >
              <View
                style={[styles.tile, { backgroundColor: isSelected ? colors.strong : colors.card }]}
              >
                <Text variant="smallLabel" color={isSelected ? 'on' : 'ink'}>
                  {formatWeekday(isoWeekday)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets need 308 of a 320-point screen.
  fullBleedRow: { marginHorizontal: -10 },
  target: { flex: 1, paddingHorizontal: 2 },
  wideTarget: { width: '25%', padding: 2 },
  tile: {
    minHeight: HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.icon,
  },
});
