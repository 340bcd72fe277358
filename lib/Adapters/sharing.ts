import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type {SharingAdapter} from '../../types/Adapters';
import {prepareShareableFile} from './files';

export const nativeSharing: SharingAdapter = {
  copyText: text => Clipboard.setString(text),
  async shareUrl(url, title) {
    await Share.open({url, title, subject: title, failOnCancel: false});
  },
  async shareFile(uri, fileName, mimeType) {
    const url = await prepareShareableFile(uri, fileName);
    await Share.open({url, type: mimeType, failOnCancel: false});
  },
};
