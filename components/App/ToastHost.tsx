import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import {useServices} from '../../lib/Hooks/useServices';
import {BOX_SHADOW, radius, spacing} from '../../styles/layout';
import Callout from '../Controls/Callout';

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;

export default function ToastHost() {
  const {dialogs} = useServices();
  const insets = useSafeAreaInsets();
  const toast = useStore(dialogs.store, state => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      dialogs.hideToast,
      toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dialogs, toast]);

  if (!toast) {
    return null;
  }
  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(180)}
      style={[styles.toast, {top: insets.top + spacing.small}]}>
      <Callout
        icon={toast.isError ? faCircleExclamation : faCircleCheck}
        tone={toast.isError ? 'danger' : 'success'}
        title={toast.message}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    borderRadius: radius.card,
    boxShadow: BOX_SHADOW,
    pointerEvents: 'none',
  },
});
