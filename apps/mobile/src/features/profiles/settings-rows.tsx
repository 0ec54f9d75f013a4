import { MAX_ACTIVE_PROFILES } from '@bht/domain/profiles';
import Ruler from 'lucide-react-native/icons/ruler';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useCommand, useSettings } from '../../data';
import { useNavigator } from '../../navigation';
import { joinCaption, ListRow, Sheet } from '../../ui';
import { useActiveProfiles } from './queries';
import { t } from './strings';
import { UnitPicker } from './unit-picker';
import { changeSettings } from './use-setting';

export function ProfilesRow(): ReactNode {
  const { open } = useNavigator();
  const count = useActiveProfiles().length;
  return (
    <ListRow
      icon={Users}
      title={t('profiles')}
      caption={t('profileCount', { count, max: MAX_ACTIVE_PROFILES })}
      onPress={() => open('Profiles')}
    />
  );
}

export function UnitsRow(): ReactNode {
  const settings = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const change = useCommand(changeSettings, { allowsConcurrentRuns: true });
  const caption = joinCaption(
    t(`unit.${settings.weightUnit}`),
    t(`unit.${settings.lengthUnit}`),
    t(`unit.${settings.foodUnit}`),
  );
  return (
    <>
      <ListRow icon={Ruler} title={t('units')} caption={caption} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('chooseUnits')} subtitle={t('unitsNote')} onClose={() => setIsOpen(false)}>
          <UnitPicker value={settings} onChange={change.run} />
        </Sheet>
      )}
    </>
  );
}
