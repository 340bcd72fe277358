import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {StyleSheet, View} from 'react-native';
import {
  formatAchievementProgress,
  formatEarnedDate,
} from '../../../lib/Helpers/achievementHelper';
import {useIsLargeText} from '../../../lib/Hooks/useIsLargeText';
import {useViewerZone} from '../../../lib/Hooks/useLocalDate';
import {spacing} from '../../../styles/layout';
import type {AchievementProgress} from '../../../types/ApiSchema';
import AchievementBadge from '../../Controls/AchievementBadge';
import AppText from '../../Controls/AppText';
import Card from '../../Controls/Card';
import Icon from '../../Controls/Icon';
import ProgressBar from '../../Controls/ProgressBar';

interface Props {
  achievement: AchievementProgress;
}

export default function AchievementCard({achievement}: Props) {
  const zone = useViewerZone();
  const isLargeText = useIsLargeText();
  const {code, name, description, earnedAt, progress, target} = achievement;
  const isEarned = earnedAt !== null;
  const progressText = formatAchievementProgress(achievement);
  const statusText = isEarned
    ? formatEarnedDate(earnedAt, zone)
    : (progressText ?? 'Not yet');
  const requirement = progressText ? (
    <ProgressBar label={name} value={progress} total={target} />
  ) : (
    <AppText variant="secondary" color="textSecondary" align="center">
      {description}
    </AppText>
  );

  return (
    <Card
      accessible
      aria-label={
        isEarned
          ? `${name}, earned ${statusText}`
          : `${name}, locked: ${progressText ?? description}`
      }
      style={[styles.card, isLargeText && styles.fullWidth]}>
      <AchievementBadge code={code} isEarned={isEarned} size={76} />
      <View style={styles.text}>
        <AppText variant="label" align="center">
          {name}
        </AppText>
        <View style={styles.status}>
          {!isEarned && <Icon icon={faLock} size={11} color="textSecondary" />}
          <AppText
            variant="secondary"
            color="textSecondary"
            align="center"
            style={styles.statusText}>
            {statusText}
          </AppText>
        </View>
      </View>
      {!isEarned && requirement}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: 20,
  },
  fullWidth: {flexBasis: '100%'},
  text: {alignSelf: 'stretch', gap: 2},
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
  },
  statusText: {flexShrink: 1},
});
