import type { Food } from '@bht/domain/diet';
import type { ReactNode } from 'react';
import { PagedListCard } from '../../../ui';
import { FoodRow } from './food-row';

// What fits on a phone's screen.
const FIRST_PAGE_SIZE = 8;

interface FoodListProps {
  /** The accessible name. */
  label: string;
  foods: Food[];
  /** A food picked here is pinned above the tabs, so that it stays in view once the list is gone. */
  pinsPicks?: boolean;
}

export function FoodList({ label, foods, pinsPicks = false }: FoodListProps): ReactNode {
  if (foods.length === 0) return null;
  return (
    <PagedListCard
      label={label}
      items={foods}
      firstPageSize={FIRST_PAGE_SIZE}
      // Rows hold no state. Index keys let each keystroke update them instead of remounting them.
      renderItem={(food, index) => <FoodRow key={index} food={food} isPinned={pinsPicks} />}
    />
  );
}
