import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {formatDate} from '../../../../lib/Helpers/dateHelper';
import {formatQuantity} from '../../../../lib/Helpers/textHelper';
import {useMediaUrl} from '../../../../lib/Hooks/useMediaUrl';
import {radius, spacing} from '../../../../styles/layout';
import {createThemedStyles} from '../../../../styles/theme';
import type {ThemeResponse} from '../../../../types/ApiSchema';
import AppText from '../../../Controls/AppText';
import Artwork from '../../../Controls/Artwork';
import Card from '../../../Controls/Card';
import Icon from '../../../Controls/Icon';
import Pill from '../../../Controls/Pill';
import Touchable from '../../../Controls/Touchable';

interface Props {
  theme: ThemeResponse;
  currentMonth: string;
}

export default function AdminThemeCard({theme, currentMonth}: Props) {
  const {coverUrl, dailyIdeas, month, prizeDescription, title} = theme;
  const styles = useStyles();
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const ideaSummary =
    dailyIdeas.length > 0
      ? formatQuantity(dailyIdeas.length, 'idea')
      : 'No ideas';
  return (
    <Touchable
      accessibilityHint="Edits the theme"
      onPress={() => navigation.navigate('ThemeForm', {month})}
      style={styles.item}>
      <Card style={styles.card}>
        {coverUrl ? (
          <Artwork uri={getMediaUrl(coverUrl)} style={styles.cover} />
        ) : (
          <View style={styles.cover}>
            <Icon icon={faPenNib} size={24} color="controlBorder" />
          </View>
        )}
        <View style={styles.text}>
          <View style={styles.monthRow}>
            <AppText variant="overline" color="textSecondary">
              {formatDate(month, 'monthYear')}
            </AppText>
            {month === currentMonth && <Pill label="Live" tone="success" />}
            {month > currentMonth && <Pill label="Scheduled" />}
          </View>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {ideaSummary} · {prizeDescription ? 'Prize set' : 'No prize'}
          </AppText>
        </View>
        <Icon icon={faChevronRight} size={12} color="controlBorder" />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {marginBottom: spacing.gap},
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  cover: {
    width: 60,
    height: 75,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.toggle,
    backgroundColor: colors.surfaceMuted,
  },
  text: {flex: 1, gap: 2},
  monthRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: 2,
  },
}));
