import type {SharingAdapter} from '../../types/Adapters';
import {recordSystemCall} from './deviceState';
import {createElement} from './systemDialog';

export const browserSharing: SharingAdapter = {
  copyText(text) {
    recordSystemCall('copyText', text);
    // A browser refuses clipboard access to an unfocused or headless page.
    navigator.clipboard.writeText(text).catch(() => {});
  },
  shareUrl: async url => recordSystemCall('shareUrl', url),
  async shareFile(uri, fileName) {
    recordSystemCall('shareFile', fileName);
    createElement('a', {href: uri, download: fileName}).click();
  },
};
