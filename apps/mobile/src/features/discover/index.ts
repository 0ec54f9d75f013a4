import Compass from 'lucide-react-native/icons/compass';
import { lazy } from 'react';
import type { Feature } from '../feature';
import { DiscoverScreen } from './discover-screen';
import { ShopItemScreen } from './shop-item-screen';
import { t } from './strings';

declare module '../../navigation' {
  interface Routes {
    Article: { contentId: string };
    ShopItem: { itemId: string };
  }
}

const ArticleScreen = lazy(async () => ({
  default: (await import('./article-screen')).ArticleScreen,
}));

const LatestArticlePane = lazy(async () => ({
  default: (await import('./article-screen')).LatestArticlePane,
}));

export const discoverFeature: Feature = {
  name: 'discover',
  screens: { Article: ArticleScreen, ShopItem: ShopItemScreen },
  tab: {
    name: 'Discover',
    label: t('title'),
    icon: Compass,
    Screen: DiscoverScreen,
    DefaultDetail: LatestArticlePane,
  },
};
