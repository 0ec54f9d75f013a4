import Compass from 'lucide-react-native/icons/compass';
import type { Feature } from '../feature';
import { DiscoverEmptyState, DiscoverScreen } from './discover-screen';
import { t } from './strings';

export const discoverFeature: Feature = {
  name: 'discover',
  tab: {
    name: 'Discover',
    label: t('title'),
    icon: Compass,
    Screen: DiscoverScreen,
    DefaultDetail: DiscoverEmptyState,
  },
};
