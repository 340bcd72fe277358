import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {updateExpiryWarnings} from '../Services/expiryWarningService';
import {useChallenges} from './useChallenges';
import {useNotificationPermission} from './useNotificationPermission';
import {useQueuedThemeDates} from './useQueuedUploads';
import {useServices} from './useServices';
import {useToday} from './useToday';

/** Keeps the form's choices cached for posting offline, and the expiry warnings current. */
export function useUploadQueueSync(): void {
  useToday();
  useChallenges();

  const {notifications} = useServices().adapters;
  const {permission} = useNotificationPermission();
  const queuedDates = useQueuedThemeDates();
  const {mutate} = useMutation({
    // Mutations of one scope run in sequence.
    scope: {id: 'expiryWarnings'},
    mutationFn: (localDates: string[]) =>
      updateExpiryWarnings(notifications, localDates),
  });
  useEffect(() => {
    if (permission) {
      mutate(permission === 'granted' ? queuedDates : []);
    }
  }, [mutate, permission, queuedDates]);
}
