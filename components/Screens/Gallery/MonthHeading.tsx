import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../../lib/Helpers/dateHelper';
import {spacing} from '../../../styles/layout';
import AppText from '../../Controls/AppText';

interface Props {
  month: string;
  themeTitle: string | null;
}

export default function MonthHeading({month, themeTitle}: Props) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" style={styles.month}>
        {formatDate(month, 'monthYear')}
      </AppText>
      <AppText
        variant="secondary"
        color="textSecondary"
        align="right"
        numberOfLines={1}
        style={styles.themeTitle}>
        {themeTitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingTop: 10,
    paddingBottom: spacing.small,
  },
  month: {flexShrink: 1},
  themeTitle: {flex: 1},
});
