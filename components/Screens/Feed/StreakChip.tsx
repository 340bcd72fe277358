import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useToday} from '../../../lib/Hooks/useToday';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import Touchable from '../../Controls/Touchable';

/** The member's current streak, which opens Today. */
export default function StreakChip() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {data: today} = useToday();
  if (!today) {
    return null;
  }
  return (
    <Touchable
      aria-label={`${today.currentStreak} day streak`}
      onPress={() => navigation.navigate('Tabs', {screen: 'Today'})}
      style={styles.target}>
      <View style={styles.chip}>
        <Icon icon={faFire} size={15} color="warningText" />
        <AppText variant="label" color="warningText">
          {today.currentStreak}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {justifyContent: 'center', minHeight: MIN_TOUCH_SIZE},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: 10,
    paddingVertical: spacing.small,
    borderRadius: radius.pill,
    backgroundColor: colors.warningFill,
  },
}));
