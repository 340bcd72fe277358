import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import AppText from './AppText';
import FontScaleLimit from './FontScaleLimit';

interface Props {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a tab's root screen. */
export default function TabHeader({title, leading, trailing}: Props) {
  return (
    <FontScaleLimit>
      <View style={styles.header}>
        {leading}
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.small,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  title: {flexGrow: 1},
});
