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
      <AppText role="heading" variant="heading" style={styles.text}>
        {formatDate(month, 'monthYear')}
      </AppText>
      <AppText
        variant="secondary"
        color="textSecondary"
        numberOfLines={1}
        style={styles.text}>
        {themeTitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingTop: 10,
    paddingBottom: spacing.small,
  },
  text: {flexShrink: 1},
});
