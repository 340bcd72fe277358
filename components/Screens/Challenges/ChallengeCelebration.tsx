import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {StyleSheet, View} from 'react-native';
import {CHALLENGE_UNITS} from '../../../lib/Helpers/challengeTextHelper';
import {formatDate} from '../../../lib/Helpers/dateHelper';
import {getLocalDate} from '../../../lib/Helpers/localTimeHelper';
import {formatQuantity} from '../../../lib/Helpers/textHelper';
import {useViewerZone} from '../../../lib/Hooks/useLocalDate';
import {spacing} from '../../../styles/layout';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Card from '../../Controls/Card';
import Confetti from '../../Controls/Confetti';
import IconCircle from '../../Controls/IconCircle';

interface Props {
  challenge: ChallengeResponse;
  completedAt: string;
}

export default function ChallengeCelebration({challenge, completedAt}: Props) {
  const completionDate = getLocalDate(new Date(completedAt), useViewerZone());
  const {name, target, type} = challenge;
  return (
    <Card variant="banner" style={styles.card}>
      <View style={styles.trophy}>
        <Confetti />
        <IconCircle icon={faTrophy} size={64} tone="streak" />
      </View>
      <AppText variant="overline" color="onBannerSecondary" align="center">
        You did it
      </AppText>
      <AppText role="heading" variant="title" color="onBanner" align="center">
        {name}
      </AppText>
      <AppText variant="secondary" color="onBannerSecondary" align="center">
        {formatQuantity(target, CHALLENGE_UNITS[type])} · completed{' '}
        {formatDate(completionDate, 'shortDayMonthYear')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.tight},
  // The negative margins let the confetti reach the card's edges.
  trophy: {
    alignItems: 'center',
    marginTop: -spacing.gutter,
    marginHorizontal: -spacing.gutter,
    marginBottom: spacing.tight,
    paddingTop: spacing.section,
    paddingBottom: spacing.gap,
  },
});
