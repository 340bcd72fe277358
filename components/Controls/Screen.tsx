import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import OfflineBanner from './OfflineBanner';

interface Props {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, the offline banner and keyboard avoidance. */
export default function Screen({header, footer, children}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <OfflineBanner />
      {header}
      <View style={styles.body}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View
        style={[{height: bottomInset}, Boolean(footer) && styles.footerInset]}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerInset: {backgroundColor: colors.surface},
}));
