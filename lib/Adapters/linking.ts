import {Linking} from 'react-native';
import type {LinkingAdapter} from '../../types/Adapters';

export const nativeLinking: LinkingAdapter = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
