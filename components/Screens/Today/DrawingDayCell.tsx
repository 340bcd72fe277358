import {useNavigation} from '@react-navigation/native';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {getDayOfMonth} from '../../../lib/Helpers/dateHelper';
import {describeDay} from '../../../lib/Helpers/todayTextHelper';
import {radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import type {CalendarDrawing} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Thumbnail from '../../Controls/Thumbnail';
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
  return (
    <Touchable
      aria-label={describeDay(date, 'posted')}
      accessibilityHint="Opens the drawing"
      onPress={() => navigation.navigate('Drawing', {drawingId: drawing.id})}
      style={style}>
      <Thumbnail drawing={drawing} style={styles.thumbnail}>
        <View style={styles.dayNumber}>
          <AppText variant="caption" color="onBanner">
            {getDayOfMonth(date)}
          </AppText>
        </View>
      </Thumbnail>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {flex: 1, alignItems: 'flex-start'},
  dayNumber: {
    paddingHorizontal: spacing.tight,
    paddingVertical: 1,
    borderBottomRightRadius: radius.toggle,
    backgroundColor: colors.banner,
  },
}));
