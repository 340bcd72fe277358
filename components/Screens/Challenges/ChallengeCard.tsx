import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {getChallengeState} from '../../../lib/Helpers/challengeHelper';
import {formatChallengeProgress} from '../../../lib/Helpers/challengeTextHelper';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {radius, spacing} from '../../../styles/layout';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import Card from '../../Controls/Card';
import Thumbnail from '../../Controls/Thumbnail';
import Touchable from '../../Controls/Touchable';
import ChallengeProgress from './ChallengeProgress';
import EndedChallengeActions from './EndedChallengeActions';

interface Props {
  challenge: ChallengeResponse;
}

function ChallengeCard({challenge}: Props) {
  const navigation = useNavigation();
  const state = getChallengeState(challenge, useLocalDate());
  const {id: challengeId, name, latestDrawings} = challenge;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${name}, ${formatChallengeProgress(challenge)}, ${state}`}
        onPress={() => navigation.navigate('Challenge', {challengeId})}>
        <ChallengeProgress challenge={challenge} />
        {latestDrawings.length > 0 && (
          <View style={styles.thumbnailRow}>
            {latestDrawings.map(drawing => (
              <View key={drawing.id} style={styles.thumbnailCell}>
                <Thumbnail drawing={drawing} style={styles.thumbnail} />
              </View>
            ))}
          </View>
        )}
      </Touchable>
      {state === 'ended' && (
        <EndedChallengeActions challenge={challenge} isCompact />
      )}
    </Card>
  );
}

export default memo(ChallengeCard);

const styles = StyleSheet.create({
  card: {gap: spacing.gap, marginBottom: spacing.gap},
  thumbnailRow: {
    flexDirection: 'row',
    marginTop: spacing.gap,
    marginHorizontal: -spacing.tight,
  },
  thumbnailCell: {width: '25%', paddingHorizontal: spacing.tight},
  thumbnail: {aspectRatio: 1, borderRadius: radius.toggle},
});
