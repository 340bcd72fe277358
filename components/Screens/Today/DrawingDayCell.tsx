import {useNavigation} from '@react-navigation/native';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {getDayOfMonth} from '../../../lib/Helpers/dateHelper';
import {describeDay} from '../../../lib/Helpers/todayTextHelper';
import {useMediaUrl} from '../../../lib/Hooks/useMediaUrl';
import {radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import type {CalendarDrawing} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Artwork from '../../Controls/Artwork';
import Touchable from '../../Controls/Touchable';

interface Props {
  date: string;
  drawing: CalendarDrawing;
  style: StyleProp<ViewStyle>;
}

/** A posted day, which shows its drawing and opens it. */
export default function DrawingDayCell({date, drawing, style}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  return (
    <Touchable
      aria-label={describeDay(date, 'posted')}
      accessibilityHint="Opens the drawing"
      onPress={() => navigation.navigate('Drawing', {drawingId: drawing.id})}
      style={style}>
      <Artwork
        uri={getMediaUrl(drawing.thumbnailKey)}
        averageColor={drawing.averageColor}
        style={styles.artwork}>
        <View style={styles.dayNumber}>
          <AppText
            variant="caption"
            color="onBanner"
            maxFontSizeMultiplier={1.4}>
            {getDayOfMonth(date)}
          </AppText>
        </View>
      </Artwork>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  artwork: {flex: 1, alignItems: 'flex-start'},
  dayNumber: {
    paddingHorizontal: spacing.tight,
    paddingVertical: 1,
    borderBottomRightRadius: radius.toggle,
    backgroundColor: colors.banner,
  },
}));
