import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../lib/Helpers/dateHelper';
import {useMediaUrl} from '../../lib/Hooks/useMediaUrl';
import {spacing} from '../../styles/layout';
import type {ThemeResponse} from '../../types/ApiSchema';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Pill from './Pill';
import Print from './Print';
import Touchable from './Touchable';

export const THEME_BANNER_MIN_HEIGHT = 148;

const FREE_DRAW_TEXT = {
  title: 'Theme coming soon',
  prompt: 'Draw anything you like. It still counts for your streak.',
};

interface Props {
  month: string;
  /** Null for a free-draw month. */
  theme: Pick<ThemeResponse, 'title' | 'prompt' | 'coverUrl'> | null;
  idea?: string | null;
  /** Replaces the theme's cover with an image on the device. */
  localCoverUri?: string;
  /** Opens the past themes. */
  onPress?(): void;
}

export default function ThemeBanner({
  month,
  theme,
  idea,
  localCoverUri,
  onPress,
}: Props) {
  const getMediaUrl = useMediaUrl();
  const {title, prompt} = theme ?? FREE_DRAW_TEXT;
  const monthName = formatDate(month, 'month');
  const coverUri =
    localCoverUri ?? (theme?.coverUrl && getMediaUrl(theme.coverUrl));
  // The theme's own screen shows the texts in full.
  const maxLineCount = onPress ? 3 : undefined;

  const banner = (
    <Card variant="banner" style={styles.banner}>
      <View style={styles.text}>
        <View style={styles.overlineRow}>
          <AppText
            variant="overline"
            color="onBannerSecondary"
            style={styles.overline}>
            {theme ? `${monthName} theme` : `${monthName} · Free draw`}
          </AppText>
          {onPress && (
            <Icon icon={faChevronRight} size={9} color="onBannerSecondary" />
          )}
        </View>
        <AppText
          variant="title"
          color="onBanner"
          numberOfLines={maxLineCount}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="onBannerSecondary"
          numberOfLines={maxLineCount}>
          {prompt}
        </AppText>
        {idea ? (
          <Pill label={`Today: ${idea}`} tone="streak" style={styles.idea} />
        ) : null}
      </View>
      {coverUri ? (
        <View style={styles.cover}>
          <Print
            source={{uri: coverUri}}
            width={92}
            rotationDegrees={-8}
            style={styles.backPrint}
          />
          <Print
            source={{uri: coverUri}}
            width={96}
            rotationDegrees={8}
            style={styles.frontPrint}
          />
        </View>
      ) : (
        <Icon icon={faPenNib} size={64} color="onBannerMuted" />
      )}
    </Card>
  );

  return onPress ? (
    <Touchable accessibilityHint="Opens past themes" onPress={() => onPress()}>
      {banner}
    </Touchable>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: THEME_BANNER_MIN_HEIGHT,
    paddingVertical: 14,
  },
  text: {flex: 1, gap: spacing.tight},
  overlineRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.tight},
  overline: {flexShrink: 1},
  title: {fontSize: 23, lineHeight: 28},
  idea: {alignSelf: 'flex-start', marginTop: spacing.tight},
  // The front print extends past the banner's edge, which clips it.
  cover: {width: 108, height: 120},
  backPrint: {position: 'absolute', top: 6, left: 0},
  frontPrint: {position: 'absolute', top: 4, left: 28},
});
