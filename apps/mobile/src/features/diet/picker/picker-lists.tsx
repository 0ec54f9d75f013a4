import type { Food } from '@bht/domain/diet';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode, use } from 'react';
import { Button, EmptyState } from '../../../ui';
import { t } from '../strings';
import { BrowseTabs } from './browse-tabs';
import { FoodList } from './food-list';
import { usePicker } from './picker-context';

interface FoodSearch {
  text: string;
  results: Promise<Food[]>;
}

function SearchResults({ text, results }: FoodSearch): ReactNode {
  const { openFoodForm } = usePicker();
  const foods = use(results);
  const manualEntryButton = (
    <Button
      variant={foods.length > 0 ? 'plain' : 'tint'}
      icon={Pencil}
      label={t('enterByHand')}
      onPress={() => openFoodForm({ name: text })}
    />
  );
  return foods.length > 0 ? (
    <>
      <FoodList label={t('results')} foods={foods} pinsPicks />
      {manualEntryButton}
    </>
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('noResultsTitle')}
      message={t('noResultsMessage', { text })}
    >
      {manualEntryButton}
    </EmptyState>
  );
}

/** Memoized, so that a keystroke renders the rows once, when its results have loaded. */
export const PickerLists = memo(function PickerLists({
  search,
}: {
  search: FoodSearch | undefined;
}) {
  return search ? <SearchResults {...search} /> : <BrowseTabs />;
});
