import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useViewer} from '../../lib/Hooks/useViewer';
import {spacing} from '../../styles/layout';
import InlineError from './InlineError';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';
import SuspensionNotice from './SuspensionNotice';

interface Props extends Pick<
  ComponentProps<typeof ScreenScrollView>,
  'children' | 'onContentSizeChange' | 'scrollRef'
> {
  title: string;
  /** Shown above `submitButton`, where scrolling cannot hide it. */
  errorMessage: string | null | undefined;
  submitButton: ReactNode;
  /** Without it, a suspended member gets an explanation and no `submitButton`. */
  allowsSuspendedMember?: boolean;
}

/** The frame of a form: a modal header, scrolling fields and a fixed button. */
export default function FormScreen({
  title,
  errorMessage,
  submitButton,
  allowsSuspendedMember,
  children,
  ...scrollProps
}: Props) {
  const canSubmit = !useViewer()?.isSuspended || allowsSuspendedMember;
  return (
    <Screen
      header={<ScreenHeader title={title} isModal />}
      footer={
        canSubmit && (
          <>
            <InlineError message={errorMessage} />
            {submitButton}
          </>
        )
      }>
      <ScreenScrollView {...scrollProps} contentContainerStyle={styles.content}>
        {!canSubmit && <SuspensionNotice />}
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.gutter},
});
