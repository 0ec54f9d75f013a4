import { CONTENT_CATALOG, type Content } from '@bht/domain/catalog';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import type { Routes } from '../../navigation';
import {
  Column,
  EmptyState,
  Notice,
  RADIUS,
  Screen,
  ScreenHeader,
  TabHeader,
  Text,
} from '../../ui';
import { useCatalog } from '../catalog';
import { ArticleBody } from './article-body';
import { sortArticles } from './article-feed';
import { CatalogImage } from './catalog-image';
import { CatalogPlaceholder } from './catalog-placeholder';
import { t } from './strings';
import { formatArticleCaption, TOPIC_STYLES } from './topics';

function ArticlePage({ article, header }: { article: Content; header: ReactNode }): ReactNode {
  const { tone, icon } = TOPIC_STYLES[article.topic];
  return (
    <Screen tone={tone} header={header}>
      <CatalogImage
        imageUrl={article.imageUrl}
        fallbackIcon={icon}
        style={{ aspectRatio: 2, borderRadius: RADIUS.card }}
      />
      <Column role="article" gap={4} style={{ paddingHorizontal: 4 }}>
        <Text variant="smallLabel" color="strong">
          {formatArticleCaption(article)}
        </Text>
        <Text role="heading" variant="title">
          {article.title}
        </Text>
        <ArticleBody markdown={article.body} />
      </Column>
      <Notice message={t('disclaimer')} />
    </Screen>
  );
}

export function ArticleScreen({ contentId }: Routes['Article']): ReactNode {
  const catalog = useCatalog(CONTENT_CATALOG);
  const article = catalog.items.find(({ id }) => id === contentId);
  const header = <ScreenHeader title={t('title')} />;
  if (article) return <ArticlePage article={article} header={header} />;
  return (
    <Screen header={header}>
      <CatalogPlaceholder catalog={catalog} absence="missing" />
    </Screen>
  );
}

/** For a tablet's detail pane, until an article or a product is chosen. */
export function LatestArticlePane(): ReactNode {
  const [article] = sortArticles(useCatalog(CONTENT_CATALOG).items);
  if (article) return <ArticlePage article={article} header={<TabHeader title={t('latest')} />} />;
  return <EmptyState icon={BookOpen} title={t('detailTitle')} message={t('detailMessage')} />;
}
