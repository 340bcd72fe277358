import type {Adapters} from '../../types/Adapters';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {createBrowserClock} from './clock';
import {createBrowserFiles} from './files';
import {browserImages} from './images';
import {browserLinking} from './linking';
import {browserNetwork} from './network';
import {createBrowserNotifications} from './notifications';
import {createPreviewControls} from './previewControls';
import {browserSharing} from './sharing';
import {createBrowserStorage} from './storage';

/** Builds the browser stand-ins and exposes their controls as `window.preview`. */
export async function createBrowserAdapters(apiUrl: string): Promise<Adapters> {
  const [clock, files] = await Promise.all([
    createBrowserClock(apiUrl),
    createBrowserFiles(),
  ]);
  const notifications = createBrowserNotifications(clock);
  window.preview = createPreviewControls(clock, notifications);
  return {
    clock,
    storage: createBrowserStorage('storage'),
    cacheStorage: createBrowserStorage('cache'),
    secureStorage: createBrowserStorage('secure'),
    network: browserNetwork,
    images: browserImages,
    files,
    notifications,
    sharing: browserSharing,
    linking: browserLinking,
    DateTimePicker: BrowserDateTimePicker,
  };
}
