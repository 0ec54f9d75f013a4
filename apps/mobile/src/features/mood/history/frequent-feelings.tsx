import { countTags, EMOTIONS, type EmotionEntry } from '@bht/domain/mood';
import type { ReactNode } from 'react';
import { Card, Column, ProgressBar, Row, Text } from '../../../ui';
import { getEmotionLabel } from '../format-mood';
import { t } from '../strings';

const LISTED_TAG_COUNT = 5;

/** Each bar is the share of `entries` that carry the tag. */
export function FrequentFeelings({ entries }: { entries: EmotionEntry[] }): ReactNode {
  const tagCounts = countTags(entries).slice(0, LISTED_TAG_COUNT);
  return (
    <Card role="group" aria-label={t('frequentFeelings')} gap={12}>
      <Text role="heading" variant="row">
        {t('frequentFeelings')}
      </Text>
      {tagCounts.length === 0 && <Text color="muted">{t('noFeelingsInMonth')}</Text>}
      {tagCounts.map(({ tag, count }) => (
        <Row key={tag} gap={12}>
          <Text aria-hidden variant="title">
            {EMOTIONS[tag].emoji}
          </Text>
          <Column grow gap={4}>
            <Row justify="space-between">
              <Text variant="label">{getEmotionLabel(tag)}</Text>
              <Text variant="caption" color="muted">
                {t('timeCount', { count })}
              </Text>
            </Row>
            <ProgressBar label={getEmotionLabel(tag)} fraction={count / entries.length} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
