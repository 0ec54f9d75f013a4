import type { EmotionEntry } from '@bht/domain/mood';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Card, Column, Row, Text } from '../../../ui';
import { formatEmojis, formatTags } from '../format-mood';
import { t } from '../strings';

export function EntryCard({
  entry,
  timeText,
}: {
  entry: EmotionEntry;
  timeText: string;
}): ReactNode {
  const { open } = useNavigator();
  return (
    <Card onPress={() => open('EditMood', { entryId: entry.id })}>
      <Row gap={8}>
        <Column grow>
          <Text variant="row">{formatTags(entry.tags)}</Text>
          <Text variant="caption" color="muted">
            {t('entryCaption', { time: timeText, level: entry.intensity })}
          </Text>
        </Column>
        <Text aria-hidden variant="heading" align="right" style={{ maxWidth: '40%' }}>
          {formatEmojis(entry.tags)}
        </Text>
      </Row>
      {entry.memo ? <Text>{entry.memo}</Text> : null}
    </Card>
  );
}
