import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {ActivityIndicator, View} from 'react-native';
import {
  formatClockTime,
  formatTimeZoneCity,
} from '../../lib/Helpers/timeZoneHelper';
import {describeTimeZone} from '../../lib/Helpers/timeZoneSearchHelper';
import {createThemedStyles, useColors} from '../../styles/theme';
import type {TimeZoneResponse} from '../../types/ApiSchema';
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
        value={formatClockTime(currentTime, zone.utcOffsetMinutes)}
        trailing={
          <View aria-hidden style={styles.status}>
            {isPending ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              isSelected && <Icon icon={faCheck} color="accent" />
            )}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {borderBottomWidth: 1, borderBottomColor: colors.border},
  status: {width: 20},
}));
