import {StyleSheet} from 'react-native';
import {needsExtension} from '../../../lib/Helpers/challengeHelper';
import {formatChallengeRemainder} from '../../../lib/Helpers/challengeTextHelper';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {spacing} from '../../../styles/layout';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Card from '../../Controls/Card';
import ChallengeProgress from './ChallengeProgress';
import ExtendChallengeButton from './ExtendChallengeButton';

interface Props {
  challenge: ChallengeResponse;
}

/** The progress of an unfinished challenge, and what remains. */
export default function ChallengeOverview({challenge}: Props) {
  const localDate = useLocalDate();
  const isShortOfDays = needsExtension(challenge, localDate);
  return (
    <Card style={styles.card}>
      <ChallengeProgress challenge={challenge} />
      <AppText variant="secondaryStrong" color="textSecondary">
        {formatChallengeRemainder(challenge, localDate)}
        {isShortOfDays && '. A later end date makes room to finish.'}
      </AppText>
      {isShortOfDays && (
        <ExtendChallengeButton
          challenge={challenge}
          variant="secondary"
          isCompact
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.small},
});
