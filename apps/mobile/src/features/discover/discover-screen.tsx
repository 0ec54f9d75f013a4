import type { ReactNode } from 'react';
import { useTabState } from '../../navigation';
import { Column, Screen, Segmented, TabHeader } from '../../ui';
import { ArticleFeed } from './article-feed';
import { ShopGrid } from './shop-grid';
import { t } from './strings';

const SECTIONS = [
  { value: 'articles', label: t('articles') },
  { value: 'shop', label: t('shop') },
];

export function DiscoverScreen(): ReactNode {
  const [section, setSection] = useTabState('discover.section', 'articles');
  return (
    <Screen
      scroll={false}
      header={
        <Column gap={4}>
          <TabHeader title={t('title')} />
          <Segmented label={t('title')} options={SECTIONS} value={section} onChange={setSection} />
        </Column>
      }
    >
      {section === 'articles' ? <ArticleFeed /> : <ShopGrid />}
    </Screen>
  );
}
