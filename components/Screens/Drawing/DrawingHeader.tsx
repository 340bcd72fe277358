import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../../lib/Helpers/dateHelper';
import {MIN_TOUCH_SIZE, spacing} from '../../../styles/layout';
import type {DrawingResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Avatar from '../../Controls/Avatar';
import ScreenHeader from '../../Controls/ScreenHeader';
import Touchable from '../../Controls/Touchable';
import DrawingMenuButton from './DrawingMenuButton';

interface Props {
  drawing: DrawingResponse;
}

export default function DrawingHeader({drawing}: Props) {
  const navigation = useNavigation();
  const {handle} = drawing.artist;
  const date = formatDate(drawing.localDate, 'dayMonthYear');
  return (
    <ScreenHeader trailing={<DrawingMenuButton drawing={drawing} />}>
      <Touchable
        aria-label={`By ${handle}, ${date}`}
        accessibilityHint="Opens their gallery"
        onPress={() => navigation.navigate('MemberGallery', {handle})}
        style={styles.artist}>
        <Avatar member={drawing.artist} size={40} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {handle}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {date}
          </AppText>
        </View>
      </Touchable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  artist: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: {flex: 1},
});
