import {type ReactNode, useEffect} from 'react';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {useHardwareBack} from '../../lib/Hooks/useHardwareBack';
import {useServices} from '../../lib/Hooks/useServices';
import {createThemedStyles} from '../../styles/theme';
import ActionMenu from './ActionMenu';
import ConfirmationDialog from './ConfirmationDialog';

interface Props {
  children: ReactNode;
}

/** Draws the open dialog over `children`, and hides them from screen readers. */
export default function DialogHost({children}: Props) {
  const styles = useStyles();
  const dialog = useStore(useServices().dialogs.store, state => state.dialog);

  useHardwareBack(dialog ? () => dialog.close(false) : undefined);

  useEffect(() => {
    if (dialog) {
      Keyboard.dismiss();
    }
  }, [dialog]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={dialog !== null}
        collapsable={false}
        style={styles.fill}>
        {children}
      </View>
      {dialog && (
        <Animated.View
          entering={FadeIn.duration(140)}
          accessibilityViewIsModal
          onAccessibilityEscape={() => dialog.close(false)}
          style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => dialog.close(false)}
            style={StyleSheet.absoluteFill}
          />
          {dialog.type === 'menu' ? (
            <ActionMenu
              title={dialog.title}
              actions={dialog.actions}
              onClose={() => dialog.close(false)}
            />
          ) : (
            <ConfirmationDialog
              confirmation={dialog.confirmation}
              onClose={dialog.close}
            />
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  backdrop: {justifyContent: 'center', backgroundColor: colors.backdrop},
}));
