import { differenceBy } from 'es-toolkit/array';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { EmptyState, Segmented } from '../../../ui';
import { t } from '../strings';
import { FoodList } from './food-list';
import { MyMealList } from './my-meal-list';
import { usePicker } from './picker-context';
import { QuickEntryRow } from './quick-entry-row';

const TABS = ['recent', 'favorites', 'myMeals'] as const;
const TAB_OPTIONS = TABS.map((value) => ({ value, label: t(value) }));

/** What the picker shows while nothing is typed in the search box. */
export function BrowseTabs(): ReactNode {
  const { foods, selection } = usePicker();
  const [tab, setTab] = useState<(typeof TABS)[number]>('recent');
  // A picked food can also leave the lists, when the slot changes or it stops being a favourite.
  const pinnedFoods = selection.pickedFoods
    .filter(({ food, isPinned }) => isPinned || !foods.recent.some(({ id }) => id === food.id))
    .map(({ food }) => food)
    .reverse();
  return (
    <>
      <QuickEntryRow />
      <FoodList foods={pinnedFoods} label={t('picked')} pinsPicks />
      <Segmented label={t('foodLists')} options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'recent' && (
        <FoodList
          label={t('recent')}
          foods={differenceBy(foods.recent, pinnedFoods, ({ id }) => id)}
        />
      )}
      {tab === 'favorites' && <FoodList label={t('favorites')} foods={foods.favorites} />}
      {tab === 'favorites' && foods.favorites.length === 0 && (
        <EmptyState icon={Star} title={t('noFavoritesTitle')} message={t('noFavoritesMessage')} />
      )}
      {tab === 'myMeals' && <MyMealList />}
    </>
  );
}
