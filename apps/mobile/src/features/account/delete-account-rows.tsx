import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { ListRow } from '../../ui';
import { DeletionSheet } from './deletion-sheet';
import { t } from './strings';

const ROW = { icon: Trash, tone: 'danger', title: t('deleteAccount') } as const;

export function DeleteAccountRow(): ReactNode {
  const { open } = useNavigator();
  return <ListRow {...ROW} onPress={() => open('DeleteAccount')} />;
}

/** For an account without profiles, which has no navigator and nothing to back up. */
export function DeleteEmptyAccountRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow {...ROW} onPress={() => setIsConfirming(true)} />
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
