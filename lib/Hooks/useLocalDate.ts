import {useSyncExternalStore} from 'react';
import {getLocalDate, type ZoneSettings} from '../Helpers/localTimeHelper';
import {createZoneSettings} from '../Helpers/timeZoneHelper';
import {useServices} from './useServices';
import {useViewer} from './useViewer';

/** Returns a member's stored time zone, or the device's for a visitor. */
export function useViewerZone(): ZoneSettings {
  const {clock} = useServices().adapters;
  return (
    useViewer() ??
    createZoneSettings(clock.getDeviceTimeZone(), clock.getCurrentTime())
  );
}

/** Returns the viewer's current date, and re-renders when it changes at midnight. */
export function useLocalDate(): string {
  const {clock} = useServices().adapters;
  const zone = useViewerZone();
  return useSyncExternalStore(clock.subscribe, () =>
    getLocalDate(clock.getCurrentTime(), zone),
  );
}
