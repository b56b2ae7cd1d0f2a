import type { NotificationPermission } from '@/domain/services/Reminders';
import { usePorts } from '../di/AppPorts';
import { useWatchable } from '../hooks/useWatchable';

interface PermissionModel {
  permission: NotificationPermission;
  inAppOnly: boolean;
  ask: () => void;
  /** For when a reminder is switched on, which is when the question makes sense. */
  askOnce: () => void;
}

export function useNotificationPermission(): PermissionModel {
  const { deviceReminders } = usePorts();
  const permission = useWatchable(deviceReminders.permission);
  const ask = (): void => void deviceReminders.askPermission();
  return {
    permission,
    inAppOnly: permission === 'denied' || permission === 'unavailable',
    ask,
    askOnce: () => permission === 'unasked' && ask(),
  };
}
