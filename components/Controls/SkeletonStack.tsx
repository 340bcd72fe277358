import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import Skeleton from './Skeleton';

interface Props {
  /** The height of each full-width block. */
  heights?: number[];
  /** Custom skeletons, drawn above the blocks. */
  children?: ReactNode;
}

export default function SkeletonStack({heights = [], children}: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.stack}>
      {children}
      {heights.map((height, index) => (
        <Skeleton key={index} style={{height}} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.gap},
});
