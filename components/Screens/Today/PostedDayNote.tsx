import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {getNextDayMessage} from '../../../lib/Helpers/todayTextHelper';
import {spacing} from '../../../styles/layout';
import AppText from '../../Controls/AppText';
import IconCircle from '../../Controls/IconCircle';

interface Props {
  localDate: string;
  style: StyleProp<ViewStyle>;
}

export default function PostedDayNote({localDate, style}: Props) {
  return (
    <View style={[styles.note, style]}>
      <IconCircle icon={faCheck} size={42} tone="success" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onBanner">
          Today's drawing is in
        </AppText>
        <AppText variant="secondary" color="onBannerSecondary">
          {getNextDayMessage(localDate)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {flex: 1},
});
