import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useHardwareBack} from '../../../lib/Hooks/useHardwareBack';
import {spacing} from '../../../styles/layout';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import ScreenScrollView from '../../Controls/ScreenScrollView';

interface Props {
  /** Returns to the previous step. Without it, the header closes the modal. */
  onBack?(): void;
  children: ReactNode;
}

export default function SignInLayout({onBack, children}: Props) {
  useHardwareBack(useIsFocused() ? onBack : undefined);
  return (
    <Screen header={<ScreenHeader isModal={!onBack} onBack={onBack} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.section,
    paddingTop: spacing.small,
    paddingBottom: spacing.small,
  },
});
