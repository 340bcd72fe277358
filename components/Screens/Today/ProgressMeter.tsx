import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../../lib/Hooks/useIsLargeText';
import type {ColorName} from '../../../styles/colors';
import {spacing} from '../../../styles/layout';
import AppText from '../../Controls/AppText';
import ProgressBar from '../../Controls/ProgressBar';

interface Props {
  label: string;
  value: number;
  total: number;
  color: ColorName;
}

export default function ProgressMeter({label, value, total, color}: Props) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.meter, isLargeText && styles.fullWidth]}>
      <AppText variant="secondary" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="heading" style={styles.count}>
        {value}
        {value > total ? (
          <AppText
            variant="secondary"
            color="textSecondary">{` · goal ${total}`}</AppText>
        ) : (
          ` of ${total}`
        )}
      </AppText>
      <ProgressBar label={label} value={value} total={total} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {flexBasis: '100%'},
  // The negative margin keeps the longer label on one line at 320 points.
  label: {flexGrow: 1, marginRight: -spacing.small},
  count: {marginBottom: 6},
});
