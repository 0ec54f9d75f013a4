import type { CsvKind } from '@bht/domain/transfer';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ruler from 'lucide-react-native/icons/ruler';
import Smile from 'lucide-react-native/icons/smile';
import Sprout from 'lucide-react-native/icons/sprout';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { KindTone } from '../../ui';
import { t } from './strings';

const KIND_STYLES = {
  bodyRecord: { icon: Weight, tone: 'body' },
  measureRecord: { icon: Ruler, tone: 'girth' },
  meal: { icon: Utensils, tone: 'diet' },
  exerciseEntry: { icon: Dumbbell, tone: 'exercise' },
  emotionEntry: { icon: Smile, tone: 'mood' },
  habitCheck: { icon: Sprout, tone: 'habit' },
} as const;

export function getKindDisplay(kind: CsvKind): { title: string; icon: LucideIcon; tone: KindTone } {
  return { title: t(`kind.${kind}`), ...KIND_STYLES[kind] };
}
