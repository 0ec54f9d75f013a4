import type { DeviceKind, Driver } from '@bht/domain/devices';
import { upperFirst } from 'es-toolkit/string';
import type { LucideIcon } from 'lucide-react-native';
import Cable from 'lucide-react-native/icons/cable';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import type { KindTone } from '../../../ui';
import { t } from '../strings';

export const DEVICE_BADGES: Record<DeviceKind, { icon: LucideIcon; tone: KindTone }> = {
  scale: { icon: Weight, tone: 'body' },
  tape: { icon: Ruler, tone: 'girth' },
  rope: { icon: Cable, tone: 'exercise' },
};

/** What the device gives, in its owner's words: "Weight, body composition, stored readings". */
export function describeDriver({ capabilities, isExperimental }: Driver): string {
  const terms = new Set(capabilities.map((capability) => t(`capability.${capability}`)));
  const description = upperFirst([...terms].join(', '));
  return isExperimental ? t('experimental', { description }) : description;
}
