import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const MAX_LARGE_TITLE_LENGTH = 24;

interface Props {
  overline: string;
  title: string;
  message: string;
}

export default function PrizeDrawBanner({overline, title, message}: Props) {
  return (
    <Card variant="banner" style={styles.banner}>
      <View style={styles.text}>
        <AppText variant="overline" color="onBannerSecondary">
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          color="onBanner">
          {title}
        </AppText>
        <AppText variant="secondary" color="onBannerSecondary">
          {message}
        </AppText>
      </View>
      <Icon icon={faTicket} size={46} color="streak" />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {flex: 1, gap: 2},
});
