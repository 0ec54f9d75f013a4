import type { Catalog, CatalogItem, Content, ShopItem } from '@bht/domain/catalog';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useTabState } from '../../navigation';
import { CARD_GAP, Chip, GUTTER, Notice } from '../../ui';
import { useCatalog } from '../catalog';
import { CatalogPlaceholder } from './catalog-placeholder';
import { t } from './strings';

type Filter = Content['topic'] | NonNullable<ShopItem['category']>;

interface CatalogListProps<Item extends CatalogItem> {
  definition: Catalog<Item>;
  filters: readonly Filter[];
  /** Returns the items to show, in order. `filter` is undefined for "All". */
  selectItems: (items: readonly Item[], filter: Filter | undefined) => Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  columnCount?: number;
}

export function CatalogList<Item extends CatalogItem>({
  definition,
  filters,
  selectItems,
  renderItem,
  columnCount = 1,
}: CatalogListProps<Item>): ReactNode {
  const catalog = useCatalog(definition);
  const [filter, setFilter] = useTabState<Filter | undefined>(
    `${definition.path}.filter`,
    undefined,
  );
  const items = selectItems(catalog.items, filter);
  const showsCachedCopy = catalog.status === 'unreachable' && items.length > 0;
  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('filter')}
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        {[undefined, ...filters].map((option) => (
          <Chip
            key={option ?? 'all'}
            tone="neutral"
            label={t(option ?? 'all')}
            selected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ScrollView>
      <FlatList
        // A mounted FlatList cannot change `numColumns`.
        key={columnCount}
        data={items}
        numColumns={columnCount}
        renderItem={({ item, index }) => renderItem(item, index)}
        refreshing={false}
        onRefresh={catalog.refresh}
        ListHeaderComponent={
          showsCachedCopy ? <Notice icon={CloudOff} message={t('cachedNotice')} /> : null
        }
        ListEmptyComponent={<CatalogPlaceholder catalog={catalog} absence="empty" />}
        columnWrapperStyle={columnCount > 1 && styles.columns}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filterBar: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: 6, paddingHorizontal: GUTTER },
  list: { flexGrow: 1, gap: CARD_GAP, padding: GUTTER, paddingTop: 8 },
  columns: { justifyContent: 'space-between' },
});
