import {faPlugCircleXmark} from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import {View} from 'react-native';
import {useIsOffline} from '../../lib/Hooks/useIsOffline';
import {spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import FontScaleLimit from './FontScaleLimit';
import Icon from './Icon';

export default function OfflineBanner() {
  const styles = useStyles();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <FontScaleLimit>
      <View accessible role="status" style={styles.banner}>
        <Icon icon={faPlugCircleXmark} size={14} color="warningText" />
        <AppText variant="secondaryStrong" color="warningText">
          Offline
        </AppText>
        <AppText variant="secondary" color="warningText">
          Showing what was saved
        </AppText>
      </View>
    </FontScaleLimit>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.small,
    padding: 6,
    backgroundColor: colors.warningFill,
  },
}));
