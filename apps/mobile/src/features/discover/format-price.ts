import type { ShopItem } from '@bht/domain/catalog';

export function formatPrice({ price, currency }: ShopItem): string {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).format(price);
}
