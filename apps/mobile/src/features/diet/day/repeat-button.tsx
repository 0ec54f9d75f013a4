import { sumItems, type MealItem } from '@bht/domain/diet';
import Repeat from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, RADIUS, Text, Touchable, useHasLargeText, useTheme } from '../../../ui';
import { formatItemNames, formatKcal } from '../format-diet';

interface RepeatButtonProps {
  label: string;
  items: MealItem[];
  onPress: () => void;
}

export function RepeatButton({ label, items, onPress }: RepeatButtonProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const kcal = (
    <Text variant="label" color="strong">
      {formatKcal(sumItems(items).kcal)}
    </Text>
  );
  return (
    <Touchable style={[styles.button, { backgroundColor: colors.tint }]} onPress={onPress}>
      {!hasLargeText && <Icon icon={Repeat} color="strong" />}
      <Column grow>
        <Text variant="label" color="strong">
          {label}
        </Text>
        <Text variant="caption" color="strong" numberOfLines={2}>
          {formatItemNames(items)}
        </Text>
        {hasLargeText && kcal}
      </Column>
      {!hasLargeText && kcal}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: 4,
    padding: 12,
    borderRadius: RADIUS.tile,
  },
});
