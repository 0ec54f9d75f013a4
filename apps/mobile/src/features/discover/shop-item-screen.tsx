import { SHOP_CATALOG } from '@bht/domain/catalog';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useCommand } from '../../data';
import type { Routes } from '../../navigation';
import { Button, Card, RADIUS, Screen, ScreenHeader, Text } from '../../ui';
import { useCatalog } from '../catalog';
import { CatalogImage } from './catalog-image';
import { CatalogPlaceholder } from './catalog-placeholder';
import { formatPrice } from './format-price';
import { t } from './strings';

export function ShopItemScreen({ itemId }: Routes['ShopItem']): ReactNode {
  const catalog = useCatalog(SHOP_CATALOG);
  const item = catalog.items.find(({ id }) => id === itemId);
  const openUrl = useCommand(({ linking }, url: string) => linking.openURL(url));
  const header = <ScreenHeader title={t('shop')} />;
  if (!item)
    return (
      <Screen header={header}>
        <CatalogPlaceholder catalog={catalog} absence="missing" />
      </Screen>
    );

  return (
    <Screen
      header={header}
      footer={
        <Button
          grow
          icon={ExternalLink}
          label={t('buy')}
          onPress={() => openUrl.run(item.webUrl)}
        />
      }
    >
      <CatalogImage
        imageUrl={item.imageUrl}
        fallbackIcon={ShoppingBag}
        style={{ aspectRatio: 1.5, borderRadius: RADIUS.card }}
      />
      <Card>
        <Text role="heading" variant="heading">
          {item.name}
        </Text>
        <Text variant="title" color="strong">
          {formatPrice(item)}
        </Text>
        {item.description ? <Text color="muted">{item.description}</Text> : null}
      </Card>
      <Text variant="caption" color="muted" align="center">
        {t('buyNote', { host: new URL(item.webUrl).host })}
      </Text>
    </Screen>
  );
}
