import { useQuery } from '@tanstack/react-query';
import { useCommand, useServices } from '../../../data';
import type { NotificationPermission } from '../../../ports/reminders';

interface PermissionState {
  /** Undefined while it loads. */
  permission: NotificationPermission | undefined;
  /** True once it is known that notifications cannot be shown. */
  isBlocked: boolean;
  /** Shows the system prompt, or opens Settings if the prompt can no longer be shown. */
  requestPermission: () => void;
}

/** Reloads on foreground, which covers a change made in Settings. */
export function useNotificationPermission(): PermissionState {
  const { reminders, linking } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminders.getPermission(),
    staleTime: 0,
  });
  const request = useCommand(async () => {
    await (permission === 'denied' ? linking.openSettings() : reminders.requestPermission());
    await refetch();
  });
  return {
    permission,
    isBlocked: permission !== undefined && permission !== 'granted',
    requestPermission: request.run,
  };
}
