import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';
import {spacing} from '../../styles/layout';
import PullToRefresh from './PullToRefresh';

interface Props extends ScrollViewProps {
  onRefresh?(): Promise<unknown>;
}

/** A screen's scrolling body, with the gutter and the gap between its children. */
export default function ScreenScrollView({
  onRefresh,
  contentContainerStyle,
  ...scrollProps
}: Props) {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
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
