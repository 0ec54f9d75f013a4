import { EMOTION_TAGS, EMOTIONS, MAX_TAG_COUNT, type EmotionTag } from '@bht/domain/mood';
import { xor } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  ErrorText,
  IconBadge,
  RADIUS,
  Row,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
  useWindowLayout,
} from '../../../ui';
import { getEmotionLabel } from '../format-mood';
import { t } from '../strings';

interface TagTileProps {
  tag: EmotionTag;
  isSelected: boolean;
  onPress: () => void;
}

function TagTile({ tag, isSelected, onPress }: TagTileProps): ReactNode {
  const { colors } = useTheme();
  const { shouldStackCards } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role="checkbox"
      aria-label={getEmotionLabel(tag)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        { width: shouldStackCards ? '25%' : '20%' },
        hasLargeText && styles.wideTile,
      ]}
    >
      {isSelected && (
        <View
          style={[styles.selection, { borderColor: colors.strong, backgroundColor: colors.tint }]}
        />
      )}
      <Text variant="title">{EMOTIONS[tag].emoji}</Text>
      <Text variant="micro" color={isSelected ? 'strong' : 'muted'}>
        {getEmotionLabel(tag)}
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <IconBadge icon={Check} size={18} fill="strong" shape="circle" />
        </View>
      )}
    </Touchable>
  );
}

interface TagGridProps {
  value: EmotionTag[];
  error: string | undefined;
  onChange: (tags: EmotionTag[]) => void;
}

export function TagGrid({ value, error, onChange }: TagGridProps): ReactNode {
  const [isLastTagRefused, setIsLastTagRefused] = useState(false);
  const limitError = t('tooManyTagsError', { max: MAX_TAG_COUNT });

  function toggleTag(tag: EmotionTag): void {
    const tags = xor(value, [tag]);
    const isOverLimit = tags.length > MAX_TAG_COUNT;
    setIsLastTagRefused(isOverLimit);
    if (isOverLimit) AccessibilityInfo.announceForAccessibility(limitError);
    else onChange(tags);
  }

  return (
    <Column gap={8}>
      <Row wrap align="baseline" justify="space-between" style={styles.heading}>
        <Text role="heading" variant="title">
          {t('question')}
        </Text>
        <Text variant="smallLabel" color="strong">
          {t('pickedCount', { count: value.length, max: MAX_TAG_COUNT })}
        </Text>
      </Row>
      <Card role="group" aria-label={t('question')} gap={0} style={styles.grid}>
        {EMOTION_TAGS.map((tag) => (
          <TagTile
            key={tag}
            tag={tag}
            isSelected={value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </Card>
      <ErrorText
        message={isLastTagRefused && value.length === MAX_TAG_COUNT ? limitError : error}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, columnGap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  tile: { alignItems: 'center', paddingVertical: 7 },
  wideTile: { width: '50%' },
  selection: { position: 'absolute', inset: 1, borderWidth: 2, borderRadius: RADIUS.tile },
  checkMark: { position: 'absolute', top: 4, right: 4 },
});
