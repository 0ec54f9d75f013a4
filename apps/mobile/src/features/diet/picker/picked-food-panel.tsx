import { listServings } from '@bht/domain/diet';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand } from '../../../data';
import { Chip, Column, Icon, RADIUS, useTheme } from '../../../ui';
import { setFavorite } from '../foods/commands';
import { AmountEditor } from '../items/amount-editor';
import { t } from '../strings';
import { usePicker } from './picker-context';
import type { PickedFood } from './use-food-selection';

/** The amount and the actions of the expanded row. */
export function PickedFoodPanel({
  picked,
  isFavorite,
}: {
  picked: PickedFood;
  isFavorite: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const { selection, openFoodForm } = usePicker();
  const saveFavorite = useCommand(setFavorite);
  const { food } = picked;
  return (
    <Column style={[styles.panel, { backgroundColor: colors.page }]}>
      <AmountEditor
        amount={picked.amount}
        servings={listServings(food)}
        onChange={(amount) => selection.pickFood({ ...picked, amount })}
      >
        <Chip
          role="checkbox"
          label={t('favorite')}
          selected={isFavorite}
          leading={<Icon icon={Star} size={16} color={isFavorite ? 'on' : 'strong'} />}
          onPress={() => saveFavorite.run({ food, favorite: !isFavorite })}
        />
        {food.source !== 'database' && (
          <Chip
            role="button"
            label={t('editFood')}
            leading={<Icon icon={Pencil} size={16} color="strong" />}
            onPress={() => openFoodForm(food)}
          />
        )}
      </AmountEditor>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: 12, padding: 8, paddingBottom: 4, borderRadius: RADIUS.tile },
});
