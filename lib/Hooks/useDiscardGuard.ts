import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useServices} from './useServices';

/**
 * Asks before a screen with unsaved input closes, whatever closes it. Returns
 * a function that disables the guard, to call before leaving after a save.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  title = 'Discard your changes?',
): () => void {
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const canLeave =
      isDisabled.current ||
      (await dialogs.requestConfirmation({
        title,
        message: "What you added here won't be saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabled.current = true;
  };
}
