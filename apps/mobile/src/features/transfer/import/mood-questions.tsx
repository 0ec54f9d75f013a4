import { EMOTION_TAGS, EMOTIONS } from '@bht/domain/mood';
import { MOOD_LEVELS, type MoodMeaning } from '@bht/domain/transfer';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { ChoiceRow, ListSection } from '../../../ui';
import { getEmotionLabel } from '../../mood';
import { t } from '../strings';

interface MoodQuestionsProps {
  moods: string[];
  meanings?: ReadonlyMap<string, MoodMeaning>;
  onChange: (meanings: ReadonlyMap<string, MoodMeaning>) => void;
}

export function MoodQuestions({ moods, meanings, onChange }: MoodQuestionsProps): ReactNode {
  const options = [
    ...MOOD_LEVELS.map((level) => ({ value: level, label: t(`level.${level}`) })),
    ...EMOTION_TAGS.map((tag) => ({
      value: tag,
      label: `${EMOTIONS[tag].emoji} ${getEmotionLabel(tag)}`,
    })),
  ];
  return (
    <ListSection title={t('moodMeanings')}>
      {moods.map((mood) => (
        <ChoiceRow<MoodMeaning>
          key={mood}
          icon={Smile}
          title={mood}
          options={options}
          value={meanings?.get(mood)}
          onChange={(meaning) => onChange(new Map(meanings).set(mood, meaning))}
        />
      ))}
    </ListSection>
  );
}
