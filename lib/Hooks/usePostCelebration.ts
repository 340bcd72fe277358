import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useAreTabsFocused} from './useAreTabsFocused';
import {useServices} from './useServices';

/** Celebrates what a background upload earned. It waits for the tabs, so that it never interrupts a form. */
export function usePostCelebration(): void {
  const {store} = useServices().uploadQueue;
  const navigation = useNavigation();
  const post = useStore(store, state => state.pendingCelebrations.at(0));
  const areTabsFocused = useAreTabsFocused();

  useEffect(() => {
    if (post && areTabsFocused) {
      navigation.navigate('Posted', post);
      store.dequeueCelebration();
    }
  }, [areTabsFocused, navigation, post, store]);
}
