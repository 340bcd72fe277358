import {useScrollToTop} from '@react-navigation/native';
import {type RefObject, useRef} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';
import {spacing} from '../../styles/layout';
import PullToRefresh from './PullToRefresh';

interface Props extends ScrollViewProps {
  onRefresh?(): Promise<unknown>;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A screen's scrolling body, with the gutter and the gap between its children. */
export default function ScreenScrollView({
  onRefresh,
  scrollRef,
  contentContainerStyle,
  ...scrollProps
}: Props) {
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? defaultRef;
  useScrollToTop(ref);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: 2,
    paddingBottom: spacing.section,
  },
});
