import NetInfo from '@react-native-community/netinfo';
import type {NetworkAdapter} from '../../types/Adapters';
import {subscribeToForeground} from './foreground';

export function createNativeNetwork(): NetworkAdapter {
  // The default reachability check polls a Google host on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS does not report changes that happen in the background.
  subscribeToForeground(() => NetInfo.refresh());
  return {
    // An unknown state (`null`) counts as connected, so requests are attempted.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
