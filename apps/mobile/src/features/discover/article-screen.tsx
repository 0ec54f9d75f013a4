import { CONTENT_CATALOG } from '@bht/domain/catalog';
import type { ReactNode } from 'react';
import type { Routes } from '../../navigation';
import { Column, Notice, RADIUS, Screen, ScreenHeader, Text } from '../../ui';
import { useCatalog } from '../catalog';
import { ArticleBody } from './article-body';
import { CatalogImage } from './catalog-image';
import { CatalogPlaceholder } from './catalog-placeholder';
import { t } from './strings';
import { formatArticleCaption, TOPIC_STYLES } from './topics';

export function ArticleScreen({ contentId }: Routes['Article']): ReactNode {
  const catalog = useCatalog(CONTENT_CATALOG);
  const article = catalog.items.find(({ id }) => id === contentId);
  const header = <ScreenHeader title={t('title')} />;
  if (!article)
    return (
      <Screen header={header}>
        <CatalogPlaceholder catalog={catalog} absence="missing" />
      </Screen>
    );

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
