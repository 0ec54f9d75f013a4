import { SHOP_CATALOG, SHOP_CATEGORIES } from '@bht/domain/catalog';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Card, Column, Text, useWindowLayout } from '../../ui';
import { CatalogImage } from './catalog-image';
import { CatalogList } from './catalog-list';
import { formatPrice } from './format-price';

export function ShopGrid(): ReactNode {
  const { open } = useNavigator();
  const { shouldStackCards } = useWindowLayout();
  return (
    <CatalogList
      definition={SHOP_CATALOG}
      filters={SHOP_CATEGORIES}
      columnCount={shouldStackCards ? 1 : 2}
      selectItems={(items, category) =>
        items.filter((item) => !category || item.category === category)
      }
      renderItem={(item) => (
        <Card
          onPress={() => open('ShopItem', { itemId: item.id })}
          style={{ width: shouldStackCards ? '100%' : '48.4%', padding: 10 }}
        >
          <CatalogImage
            imageUrl={item.imageUrl}
            fallbackIcon={ShoppingBag}
            style={{ aspectRatio: shouldStackCards ? 2 : 1 }}
          />
          <Column gap={2} style={{ paddingHorizontal: 4, paddingBottom: 4 }}>
            <Text variant="label">{item.name}</Text>
            <Text variant="row" color="strong">
              {formatPrice(item)}
            </Text>
          </Column>
        </Card>
      )}
    />
  );
}
