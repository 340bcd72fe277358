import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';

interface Props {
  children: [ReactElement, ReactElement];
}

/** Two buttons of equal width, which stack when their labels need more room. */
export default function ButtonRow({children}: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{children[0]}</View>
      <View style={styles.cell}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  cell: {flexGrow: 1, flexShrink: 1, minWidth: '48%'},
});
