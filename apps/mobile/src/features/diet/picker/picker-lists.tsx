import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, use, type ReactNode } from 'react';
import { Button, EmptyState, Notice } from '../../../ui';
import type { FoodMatches } from '../lookup/local-food-lookup';
import { t } from '../strings';
import { BrowseTabs } from './browse-tabs';
import { FoodList } from './food-list';
import { usePicker } from './picker-context';

interface FoodSearch {
  text: string;
  results: Promise<FoodMatches>;
}

function SearchResults({ text, results }: FoodSearch): ReactNode {
  const { openFoodForm } = usePicker();
  const { foods, isCorrected } = use(results);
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
      {isCorrected && <Notice message={t('similarSpelling', { text })} />}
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
