import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {ActivityIndicator} from 'react-native';
import {
  formatClockTime,
  formatTimeZoneCity,
} from '../../lib/Helpers/timeZoneHelper';
import {describeTimeZone} from '../../lib/Helpers/timeZoneSearchHelper';
import {createThemedStyles, useColors} from '../../styles/theme';
import type {TimeZoneResponse} from '../../types/ApiSchema';
import AppText from './AppText';
import Icon from './Icon';
import ListRow from './ListRow';
import Touchable from './Touchable';

interface Props {
  zone: TimeZoneResponse;
  currentTime: Date;
  isDeviceZone: boolean;
  isSelected: boolean;
  isPending: boolean;
  onPress(): void;
}

export default function TimeZoneRow({
  zone,
  currentTime,
  isDeviceZone,
  isSelected,
  isPending,
  onPress,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-busy={isPending}
      onPress={onPress}
      style={styles.row}>
      <ListRow
        label={formatTimeZoneCity(zone.name)}
        description={describeTimeZone(zone, isDeviceZone)}
        trailing={
          <>
            {isPending ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              isSelected && <Icon icon={faCheck} color="accent" />
            )}
            <AppText color="textSecondary" style={styles.time}>
              {formatClockTime(currentTime, zone.utcOffsetMinutes)}
            </AppText>
          </>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {borderBottomWidth: 1, borderBottomColor: colors.border},
  time: {fontVariant: ['tabular-nums']},
}));
