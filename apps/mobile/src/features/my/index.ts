import UserRound from 'lucide-react-native/icons/user-round';
import type { Feature } from '../feature';
import { MyDefaultDetail, MyScreen } from './my-screen';
import { t } from './strings';

export const myFeature: Feature = {
  name: 'my',
  tab: {
    name: 'My',
    label: t('my'),
    icon: UserRound,
    Screen: MyScreen,
    DefaultDetail: MyDefaultDetail,
  },
};
