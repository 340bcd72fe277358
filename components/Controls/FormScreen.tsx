import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../styles/layout';
import InlineError from './InlineError';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';

interface Props extends Pick<
  ComponentProps<typeof ScreenScrollView>,
  'children' | 'onContentSizeChange' | 'scrollRef'
> {
  title: string;
  /** Shown above `submitButton`, where scrolling cannot hide it. */
  errorMessage: string | null | undefined;
  submitButton: ReactNode;
}

/** The frame of a form: a modal header, scrolling fields and a fixed button. */
export default function FormScreen({
  title,
  errorMessage,
  submitButton,
  ...scrollProps
}: Props) {
  return (
    <Screen
      header={<ScreenHeader title={title} isModal />}
      footer={
        <>
          <InlineError message={errorMessage} />
          {submitButton}
        </>
      }>
      <ScreenScrollView
        {...scrollProps}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.gutter},
});
