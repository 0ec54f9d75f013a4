import House from 'lucide-react-native/icons/house';
import { LatestReadingPane } from '../body';
import type { Feature } from '../feature';
import { HomeScreen } from './home-screen';
import { t } from './strings';

export const homeFeature: Feature = {
  name: 'home',
  tab: {
    name: 'Home',
    label: t('home'),
    icon: House,
    Screen: HomeScreen,
    DefaultDetail: LatestReadingPane,
  },
};
