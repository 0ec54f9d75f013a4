import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../data';
import { Button, ListRow, Notice, Sheet, Text } from '../../ui';
import { useUnclearReadingCount } from '../devices';
import { usePendingCount } from '../sync';
import { t } from './strings';

export function SignOutRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const pendingCount = usePendingCount();
  const unclearCount = useUnclearReadingCount();
  const count = pendingCount + unclearCount;
  const signOut = useCommand(({ session }) => session.signOut());
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet title={t('signOutTitle')} onClose={closeSheet}>
          {count > 0 ? (
            <>
              {pendingCount > 0 && (
                <Notice
                  tone="danger"
                  icon={TriangleAlert}
                  message={t('pendingWarning', { count: pendingCount })}
                />
              )}
              {unclearCount > 0 && (
                <Notice
                  tone="danger"
                  icon={TriangleAlert}
                  message={t('unclearWarning', { count: unclearCount })}
                />
              )}
              <Button label={t('staySignedIn')} onPress={closeSheet} />
              <Button
                variant="tint"
                tone="danger"
                label={t('signOutAndDiscard', { count })}
                onPress={signOut.run}
              />
            </>
          ) : (
            <>
              <Text color="muted">{t('signOutMessage')}</Text>
              <Button label={t('signOutHere')} onPress={signOut.run} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
