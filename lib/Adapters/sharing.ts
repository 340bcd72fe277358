import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type {SharingAdapter} from '../../types/Adapters';

export const nativeSharing: SharingAdapter = {
  copyText: text => Clipboard.setString(text),
  async shareUrl(url, title) {
    await Share.open({url, title, subject: title, failOnCancel: false});
  },
  async shareFile(uri, fileName, mimeType) {
    await Share.open({
      url: uri,
      filename: fileName,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
