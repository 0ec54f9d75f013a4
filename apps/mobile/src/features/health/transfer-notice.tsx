import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices, type TaskLoop } from '../../data';
import { Button, Notice } from '../../ui';
import { t } from './strings';

/** Says why an export or import is not progressing, if it is not. */
export function TransferNotice({
  loop,
  isDenied,
}: {
  loop: TaskLoop;
  isDenied: boolean;
}): ReactNode {
  const { name: platform } = useServices().health;
  const { error, isRunning } = useStore(loop.status);
  if (isDenied) return <Notice message={t('denied', { platform })} />;
  if (!error) return null;
  return (
    <Notice
      message={t('failed', { platform })}
      action={
        <Button
          compact
          variant="plain"
          label={t('tryNow')}
          busy={isRunning}
          onPress={loop.trigger}
        />
      }
    />
  );
}
