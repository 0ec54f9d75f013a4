import { CONTENT_CATALOG, CONTENT_TOPICS, type Content } from '@bht/domain/catalog';
import { orderBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator } from '../../navigation';
import { Card, Column, Text, ToneContext } from '../../ui';
import { CatalogImage } from './catalog-image';
import { CatalogList } from './catalog-list';
import { formatArticleCaption, TOPIC_STYLES } from './topics';

function ArticleCard({
  article,
  isFeatured,
}: {
  article: Content;
  isFeatured: boolean;
}): ReactNode {
  const { open } = useNavigator();
  const { tone, icon } = TOPIC_STYLES[article.topic];
  return (
    <ToneContext value={tone}>
      <Card
        gap={12}
        onPress={() => open('Article', { contentId: article.id })}
        style={[styles.card, !isFeatured && styles.compactCard]}
      >
        <CatalogImage
          imageUrl={article.imageUrl}
          fallbackIcon={icon}
          style={isFeatured ? styles.cover : styles.thumbnail}
        />
        <Column gap={2} grow={!isFeatured} style={isFeatured && styles.featuredText}>
          <Text variant="smallLabel" color="strong">
            {formatArticleCaption(article)}
          </Text>
          <Text variant={isFeatured ? 'heading' : 'row'}>{article.title}</Text>
          <Text variant={isFeatured ? 'text' : 'caption'} color="muted" numberOfLines={2}>
            {article.summary}
          </Text>
        </Column>
      </Card>
    </ToneContext>
  );
}

export function sortArticles(articles: readonly Content[]): Content[] {
  return orderBy(articles, ['publishedAt'], ['desc']);
}

export function ArticleFeed(): ReactNode {
  return (
    <CatalogList
      definition={CONTENT_CATALOG}
      filters={CONTENT_TOPICS}
      selectItems={(articles, topic) =>
        sortArticles(articles).filter((article) => !topic || article.topic === topic)
      }
      renderItem={(article, index) => <ArticleCard article={article} isFeatured={index === 0} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  compactCard: { flexDirection: 'row', alignItems: 'center' },
  cover: { aspectRatio: 2 },
  thumbnail: { width: 88, height: 88 },
  featuredText: { paddingHorizontal: 6, paddingBottom: 6 },
});
