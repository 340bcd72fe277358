import {useScrollToTop} from '@react-navigation/native';
import {type RefObject, useRef} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet, View} from 'react-native';
import {
  InputFocusContext,
  useScrollToInput,
} from '../../lib/Hooks/useScrollToInput';
import {spacing} from '../../styles/layout';
import PullToRefresh from './PullToRefresh';

interface Props extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  onRefresh?(): Promise<unknown>;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A screen's scrolling body, with the gutter and the gap between its children. */
export default function ScreenScrollView({
  onRefresh,
  scrollRef,
  contentContainerStyle,
  children,
  ...scrollProps
}: Props) {
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? defaultRef;
  const {scrollViewProps, contentProps, handleInputFocus} =
    useScrollToInput(ref);
  useScrollToTop(ref);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.container}
      {...scrollViewProps}
      {...scrollProps}>
      <View {...contentProps} style={[styles.content, contentContainerStyle]}>
        <InputFocusContext value={handleInputFocus}>
          {children}
        </InputFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: 2,
    paddingBottom: spacing.section,
  },
});
