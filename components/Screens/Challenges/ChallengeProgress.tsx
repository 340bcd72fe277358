import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {StyleSheet, View} from 'react-native';
import {getChallengeState} from '../../../lib/Helpers/challengeHelper';
import {
  formatChallengeProgress,
  formatChallengeSchedule,
} from '../../../lib/Helpers/challengeTextHelper';
import {useIsLargeText} from '../../../lib/Hooks/useIsLargeText';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {spacing} from '../../../styles/layout';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Pill from '../../Controls/Pill';
import ProgressBar from '../../Controls/ProgressBar';

const PILLS_BY_STATE = {
  upcoming: {label: 'Upcoming', icon: faClock, tone: 'info'},
  paused: {label: 'Paused', icon: faPause, tone: 'warning'},
  ended: {label: 'Ended', icon: faFlagCheckered, tone: 'neutral'},
  completed: {label: 'Completed', icon: faTrophy, tone: 'success'},
  archived: {label: 'Archived', icon: faBoxArchive, tone: 'neutral'},
} as const;

interface Props {
  challenge: ChallengeResponse;
}

/** A challenge's name, its count or state, and its bar. */
export default function ChallengeProgress({challenge}: Props) {
  const localDate = useLocalDate();
  const isLargeText = useIsLargeText();
  const state = getChallengeState(challenge, localDate);
  const {name, progress, target, completedAt} = challenge;
  const unfinishedColor = state === 'active' ? 'accent' : 'controlBorder';
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.text, isLargeText && styles.fullWidth]}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {state === 'active' || state === 'upcoming'
              ? formatChallengeSchedule(challenge, localDate)
              : formatChallengeProgress(challenge)}
          </AppText>
        </View>
        {state === 'active' ? (
          <View style={styles.count}>
            <AppText variant="title">{progress}</AppText>
            <AppText variant="secondary" color="textSecondary">
              / {target}
            </AppText>
          </View>
        ) : (
          <Pill {...PILLS_BY_STATE[state]} />
        )}
      </View>
      <ProgressBar
        label={formatChallengeProgress(challenge)}
        value={completedAt ? target : progress}
        total={target}
        color={completedAt ? 'successText' : unfinishedColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.small},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
  },
  text: {flex: 1, minWidth: '45%'},
  fullWidth: {minWidth: '100%'},
  count: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
});
