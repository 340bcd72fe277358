import type {LinkingAdapter} from '../../types/Adapters';
import {recordSystemCall} from './deviceState';
import {createEmitter} from './emitter';

export const incomingLinks = createEmitter<string>();

export const browserLinking: LinkingAdapter = {
  async openUrl(url) {
    recordSystemCall('openUrl', url);
    window.open(url, '_blank', 'noopener');
  },
  openSettings: async () => recordSystemCall('openSettings'),
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
  subscribeToUrls: incomingLinks.subscribe,
};
