import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {StyleSheet, View} from 'react-native';
import {formatDate, getMonth} from '../../lib/Helpers/dateHelper';
import {useIsLargeText} from '../../lib/Hooks/useIsLargeText';
import {useLocalDate} from '../../lib/Hooks/useLocalDate';
import {useMediaUrl} from '../../lib/Hooks/useMediaUrl';
import {spacing} from '../../styles/layout';
import type {ThemeResponse} from '../../types/ApiSchema';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Pill from './Pill';
import Print from './Print';
import Touchable from './Touchable';

const COVER_WIDTH = 68;

interface Props {
  theme: ThemeResponse;
  description: string;
  accessibilityHint: string;
  onPress(): void;
}

export default function ThemeCard({
  theme,
  description,
  accessibilityHint,
  onPress,
}: Props) {
  const getMediaUrl = useMediaUrl();
  const currentMonth = getMonth(useLocalDate());
  const isLargeText = useIsLargeText();
  const cover = theme.coverUrl ? (
    <Print
      source={{uri: getMediaUrl(theme.coverUrl)}}
      width={COVER_WIDTH}
      rotationDegrees={-4}
    />
  ) : (
    <IconCircle icon={faPenNib} size={COVER_WIDTH} />
  );

  return (
    <Touchable
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={styles.target}>
      <Card style={styles.card}>
        {!isLargeText && cover}
        <View style={styles.text}>
          <View style={styles.monthRow}>
            <AppText variant="overline" color="textSecondary">
              {formatDate(theme.month, 'monthYear')}
            </AppText>
            {theme.month === currentMonth && (
              <Pill label="Live" tone="success" />
            )}
            {theme.month > currentMonth && <Pill label="Scheduled" />}
          </View>
          <AppText variant="heading">{theme.title}</AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {description}
          </AppText>
        </View>
        <Icon icon={faChevronRight} size={12} color="controlBorder" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {marginBottom: spacing.gap},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  text: {flex: 1, gap: 2},
  monthRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
});
