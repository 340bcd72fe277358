import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../lib/Hooks/useIsLargeText';
import {spacing} from '../../styles/layout';
import {getTitleVariant} from '../../styles/typography';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

interface Props {
  overline: string;
  title: string;
  message: string;
}

export default function PrizeDrawBanner({overline, title, message}: Props) {
  const isLargeText = useIsLargeText();
  return (
    <Card variant="banner" style={styles.banner}>
      <View style={styles.text}>
        <AppText variant="overline" color="onBannerSecondary">
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={getTitleVariant(title)}
          color="onBanner">
          {title}
        </AppText>
        <AppText variant="secondary" color="onBannerSecondary">
          {message}
        </AppText>
      </View>
      {!isLargeText && <Icon icon={faTicket} size={46} color="streak" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {flex: 1, gap: 2},
});
