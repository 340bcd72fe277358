import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../lib/Helpers/dateHelper';
import {useIsLargeText} from '../../lib/Hooks/useIsLargeText';
import {spacing} from '../../styles/layout';
import {getTitleVariant} from '../../styles/typography';
import type {ThemeResponse} from '../../types/ApiSchema';
import type {UploadImage} from '../../types/Uploads';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Pill from './Pill';
import ThemeBannerCover from './ThemeBannerCover';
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
  localCover?: UploadImage | null;
  /** Opens the past themes. */
  onPress?(): void;
}

export default function ThemeBanner({
  month,
  theme,
  idea,
  localCover,
  onPress,
}: Props) {
  const isLargeText = useIsLargeText();
  const {title, prompt} = theme ?? FREE_DRAW_TEXT;
  const monthName = formatDate(month, 'month');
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
          variant={getTitleVariant(title)}
          color="onBanner"
          numberOfLines={maxLineCount}>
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
      {!isLargeText && (
        <ThemeBannerCover coverUrl={theme?.coverUrl} localCover={localCover} />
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
  idea: {alignSelf: 'flex-start', marginTop: spacing.tight},
});
