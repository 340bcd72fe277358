import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {View} from 'react-native';
import {formatDate} from '../../lib/Helpers/dateHelper';
import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import {useTheme} from '../../lib/Hooks/useThemes';
import {useMember} from '../../lib/Hooks/useViewer';
import {radius, spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import type {RootScreenProps} from '../../types/Navigation';
import AppText from '../Controls/AppText';
import CelebrationScreen from '../Controls/CelebrationScreen';
import IconCircle from '../Controls/IconCircle';

export default function PrizeWonModal({route}: RootScreenProps<'PrizeWon'>) {
  const {month} = route.params;
  const styles = useStyles();
  const {email} = useMember();
  const prizeDescription = useTheme(month).data?.prizeDescription;
  const monthName = formatDate(month, 'month');
  useAnnouncement(`You won ${monthName}'s prize draw`);

  return (
    <CelebrationScreen
      hero={<IconCircle icon={faTrophy} size={128} tone="streak" />}>
      <AppText
        role="heading"
        variant="streakNumber"
        color="onBanner"
        align="center">
        You won!
      </AppText>
      <AppText variant="bodyStrong" color="onBanner" align="center">
        You drew every weekday in {monthName}, and your name came up in the
        prize draw.
      </AppText>
      {prizeDescription ? (
        <View style={styles.prize}>
          <AppText variant="overline" color="streak" align="center">
            Your prize
          </AppText>
          <AppText variant="heading" color="onBanner" align="center">
            {prizeDescription}
          </AppText>
        </View>
      ) : null}
      <AppText color="onBannerSecondary" align="center">
        We'll write to {email} to get your prize to you.
      </AppText>
    </CelebrationScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  prize: {
    alignSelf: 'stretch',
    gap: spacing.tight,
    padding: spacing.gutter,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.streak,
    borderRadius: radius.card,
  },
}));
