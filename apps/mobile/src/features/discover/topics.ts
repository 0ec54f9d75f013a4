import { estimateReadingMinutes, type Content } from '@bht/domain/catalog';
import Apple from 'lucide-react-native/icons/apple';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import Wind from 'lucide-react-native/icons/wind';
import { t } from './strings';

export const TOPIC_STYLES = {
  yoga: { tone: 'body', icon: Flower },
  meditation: { tone: 'mood', icon: Wind },
  nutrition: { tone: 'diet', icon: Apple },
  exercise: { tone: 'exercise', icon: Dumbbell },
} as const;

export function formatArticleCaption(article: Content): string {
  return t('articleCaption', { topic: t(article.topic), minutes: estimateReadingMinutes(article) });
}
