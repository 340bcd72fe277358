import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {NotificationPermission} from '../../types/Adapters';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useServices} from './useServices';

interface PermissionState {
  /** Undefined while it loads. */
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<NotificationPermission>;
}

/** Follows the permission, which the member can change in the phone's settings. */
export function useNotificationPermission(): PermissionState {
  const {clock, notifications} = useServices().adapters;
  const {data, refetch} = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });
  useEffect(() => clock.subscribe(() => refetch()), [clock, refetch]);

  return {
    permission: data,
    async requestPermission() {
      const permission = await notifications.requestPermission();
      await refetch();
      return permission;
    },
  };
}
