import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {Adapters} from '../../types/Adapters';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {nativeClock} from './clock';
import {nativeFiles} from './files';
import {cropImage} from './imageCropper';
import {pickImage} from './imagePicker';
import {IosDateTimePicker} from './IosDateTimePicker';
import {nativeLinking} from './linking';
import {createNativeNetwork} from './network';
import {createNativeNotifications} from './notifications';
import {createNativeSecureStorage} from './secureStorage';
import {nativeSharing} from './sharing';

export function createNativeAdapters(): Adapters {
  const deviceStorage = createAsyncStorage('device');
  return {
    clock: nativeClock,
    storage: createAsyncStorage('data'),
    cacheStorage: createAsyncStorage('cache'),
    secureStorage: createNativeSecureStorage(deviceStorage),
    network: createNativeNetwork(),
    images: {pickImage, cropImage},
    files: nativeFiles,
    notifications: createNativeNotifications(deviceStorage),
    sharing: nativeSharing,
    linking: nativeLinking,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
