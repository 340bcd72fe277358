import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {formatDate, getMonth} from '../../../lib/Helpers/dateHelper';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {useMediaUrl} from '../../../lib/Hooks/useMediaUrl';
import {spacing} from '../../../styles/layout';
import type {ThemeResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Card from '../../Controls/Card';
import Icon from '../../Controls/Icon';
import IconCircle from '../../Controls/IconCircle';
import Print from '../../Controls/Print';
import Touchable from '../../Controls/Touchable';

const COVER_WIDTH = 78;

interface Props {
  theme: ThemeResponse;
}

/** A theme in the list of past themes, which opens its drawings. */
export default function ThemeCard({theme}: Props) {
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const isCurrent = theme.month === getMonth(useLocalDate());
  return (
    <Touchable
      onPress={() => navigation.navigate('ThemeDrawings', {month: theme.month})}
      style={styles.target}>
      <Card style={styles.card}>
        {theme.coverUrl ? (
          <Print
            source={{uri: getMediaUrl(theme.coverUrl)}}
            width={COVER_WIDTH}
            rotationDegrees={-4}
          />
        ) : (
          <IconCircle icon={faPenNib} size={COVER_WIDTH} />
        )}
        <View style={styles.text}>
          <AppText
            variant="overline"
            color={isCurrent ? 'accent' : 'textSecondary'}>
            {isCurrent ? 'This month' : formatDate(theme.month, 'monthYear')}
          </AppText>
          <AppText variant="heading">{theme.title}</AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {theme.prompt}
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
    padding: spacing.gutter,
  },
  text: {flex: 1, gap: 2},
});
