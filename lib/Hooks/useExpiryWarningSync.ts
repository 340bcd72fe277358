import {useEffect, useState} from 'react';
import {createExpiryWarningService} from '../Services/expiryWarningService';
import {useNotificationPermission} from './useNotificationPermission';
import {useQueuedThemeDates} from './useQueuedUploads';
import {useServices} from './useServices';

/** Keeps an expiry warning scheduled for each queued theme post. */
export function useExpiryWarningSync(): void {
  const {adapters, dialogs} = useServices();
  const [{updateWarnings}] = useState(() =>
    createExpiryWarningService(adapters),
  );
  const {permission} = useNotificationPermission();
  const queuedDates = useQueuedThemeDates();

  useEffect(() => {
    if (permission) {
      updateWarnings(permission === 'granted' ? queuedDates : []).catch(
        dialogs.showError,
      );
    }
  }, [dialogs, permission, queuedDates, updateWarnings]);
}
