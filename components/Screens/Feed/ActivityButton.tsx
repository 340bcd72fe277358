import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useNoticeSummary} from '../../../lib/Hooks/useNotices';
import {radius} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import IconButton from '../../Controls/IconButton';

/** The bell that opens Activity, with a mark while a notice is unread. */
export default function ActivityButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasUnreadNotices = Boolean(useNoticeSummary()?.unreadCount);
  return (
    <View>
      <IconButton
        icon={faBell}
        label={hasUnreadNotices ? 'Activity, unread' : 'Activity'}
        onPress={() => navigation.navigate('Activity')}
      />
      {hasUnreadNotices && <View style={styles.unreadMark} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  unreadMark: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    borderRadius: radius.pill,
    backgroundColor: colors.like,
    pointerEvents: 'none',
  },
}));
