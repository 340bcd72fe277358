import type {NetworkAdapter} from '../../types/Adapters';
import {deviceState} from './deviceState';

export const browserNetwork: NetworkAdapter = {
  subscribe(listener) {
    const reportState = () =>
      listener(navigator.onLine && !deviceState.isOffline.get());
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    const unsubscribe = deviceState.isOffline.subscribe(reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
      unsubscribe();
    };
  },
};
