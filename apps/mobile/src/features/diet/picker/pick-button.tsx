import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui';
import { t } from '../strings';

interface PickButtonProps {
  name: string;
  isPicked: boolean;
  onPress: () => void;
}

export function PickButton({ name, isPicked, onPress }: PickButtonProps): ReactNode {
  return (
    <IconButton
      size={32}
      icon={isPicked ? Check : Plus}
      fill={isPicked ? 'strong' : 'tint'}
      label={t(isPicked ? 'removeNamed' : 'addNamed', { name })}
      onPress={onPress}
    />
  );
}
