import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {getDayOfMonth} from '../../../lib/Helpers/dateHelper';
import {
  describeDay,
  type CalendarDayState,
} from '../../../lib/Helpers/todayTextHelper';
import {useQueuedThemeDates} from '../../../lib/Hooks/useQueuedUploads';
import type {ColorName} from '../../../styles/colors';
import {createThemedStyles} from '../../../styles/theme';
import type {TextVariant} from '../../../styles/typography';
import type {CalendarDay} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import DrawingDayCell from './DrawingDayCell';

const APPEARANCES: Record<
  CalendarDayState,
  {color: ColorName; variant: TextVariant; icon?: IconDefinition}
> = {
  posted: {color: 'successText', variant: 'secondaryStrong', icon: faCheck},
  queued: {
    color: 'selectedText',
    variant: 'secondaryStrong',
    icon: faCloudArrowUp,
  },
  missed: {color: 'dangerText', variant: 'secondaryStrong', icon: faXmark},
  today: {color: 'selectedText', variant: 'label'},
  future: {color: 'textSecondary', variant: 'secondaryStrong'},
  weekend: {color: 'textSecondary', variant: 'secondary'},
  before_joining: {color: 'textSecondary', variant: 'secondary'},
};

interface Props {
  day: CalendarDay;
  style: StyleProp<ViewStyle>;
}

export default function DayCell({day, style}: Props) {
  const styles = useStyles();
  const isQueued = useQueuedThemeDates().includes(day.date);

  if (day.drawing) {
    return (
      <DrawingDayCell date={day.date} drawing={day.drawing} style={style} />
    );
  }
  const state = isQueued && day.state !== 'posted' ? 'queued' : day.state;
  const {color, variant, icon} = APPEARANCES[state];
  return (
    <View
      accessible
      role="img"
      aria-label={describeDay(day.date, state)}
      style={[style, styles.cell, styles[state]]}>
      <AppText variant={variant} color={color}>
        {getDayOfMonth(day.date)}
      </AppText>
      {icon && (
        <Icon icon={icon} size={state === 'queued' ? 15 : 11} color={color} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => {
  const highlighted = {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.selectedFill,
  };
  return {
    cell: {alignItems: 'center', justifyContent: 'center'},
    posted: {backgroundColor: colors.successFill},
    queued: highlighted,
    missed: {backgroundColor: colors.dangerFill},
    today: highlighted,
    future: {borderWidth: 1, borderColor: colors.border},
    weekend: {backgroundColor: colors.surfaceMuted},
    before_joining: {},
  };
});
