import type { Food } from '@bht/domain/diet';
import { type ReactNode, useState } from 'react';
import { Button, ListCard } from '../../../ui';
import { t } from '../strings';
import { FoodRow } from './food-row';

// What fits on a phone's screen.
const FIRST_PAGE_SIZE = 8;
const NEXT_PAGE_SIZE = 25;

interface FoodListProps {
  /** The accessible name. */
  label: string;
  foods: Food[];
  /** A food picked here is pinned above the tabs, so that it stays in view once the list is gone. */
  pinsPicks?: boolean;
}

export function FoodList({ label, foods, pinsPicks = false }: FoodListProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (foods.length === 0) return null;
  return (
    <ListCard role="group" aria-label={label}>
      {/* Rows hold no state. Index keys let each keystroke update them instead of remounting them. */}
      {foods.slice(0, visibleCount).map((food, index) => (
        <FoodRow key={index} food={food} isPinned={pinsPicks} />
      ))}
      {foods.length > visibleCount && (
        <Button
          variant="plain"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + NEXT_PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
