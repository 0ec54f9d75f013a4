import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { usePreference } from '../../../data';
import { Button, Notice } from '../../../ui';
import { formatTitlesByPerson } from '../format-habits';
import { t } from '../strings';
import { useReminderPlan } from './queries';
import { HAS_SCHEDULING_FAILED } from './schedule-reminders';
import { useNotificationPermission } from './use-notification-permission';

export function PermissionNotice(): ReactNode {
  const { permission, isBlocked, requestPermission } = useNotificationPermission();
  if (!isBlocked) return null;
  const isDenied = permission === 'denied';
  return (
    <Notice
      icon={BellOff}
      message={t(isDenied ? 'permissionDenied' : 'permissionNeeded')}
      action={
        <Button
          compact
          variant="plain"
          tone="neutral"
          label={t(isDenied ? 'openSettings' : 'allow')}
          onPress={requestPermission}
        />
      }
    />
  );
}

/** Each reason why a reminder that the user has set will not ring. */
export function ReminderNotices({
  alwaysChecksPermission = false,
}: {
  alwaysChecksPermission?: boolean;
}): ReactNode {
  const { reminders, overflowHabits } = useReminderPlan();
  const hasSchedulingFailed = usePreference(HAS_SCHEDULING_FAILED);
  return (
    <>
      {(alwaysChecksPermission || reminders.length > 0) && <PermissionNotice />}
      {hasSchedulingFailed && <Notice icon={BellOff} message={t('schedulingFailed')} />}
      {overflowHabits.length > 0 && (
        <Notice
          icon={BellOff}
          message={t('overflow', {
            count: overflowHabits.length,
            habits: formatTitlesByPerson(overflowHabits).join('; '),
          })}
        />
      )}
    </>
  );
}
