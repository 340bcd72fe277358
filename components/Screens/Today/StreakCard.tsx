import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {View} from 'react-native';
import {listWeekMarks} from '../../../lib/Helpers/tallyHelper';
import {useIsLargeText} from '../../../lib/Hooks/useIsLargeText';
import {useQueuedThemeDates} from '../../../lib/Hooks/useQueuedUploads';
import {useViewer} from '../../../lib/Hooks/useViewer';
import {spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import type {TodayResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Card from '../../Controls/Card';
import Icon from '../../Controls/Icon';
import WeekTally from '../../Controls/WeekTally';
import OpenDayPrompt from './OpenDayPrompt';
import PostedDayNote from './PostedDayNote';

interface Props {
  today: TodayResponse;
}

export default function StreakCard({today}: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isSuspended = useViewer()?.isSuspended;
  const isQueued = useQueuedThemeDates().includes(today.localDate);
  const {currentStreak, bestStreak, hasPostedToday} = today;
  return (
    <Card variant="banner" style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={`${currentStreak} day streak, best ${bestStreak}`}
        style={styles.streak}>
        <Icon
          icon={faFire}
          size={42}
          color={currentStreak > 0 ? 'streak' : 'onBannerMuted'}
        />
        <AppText variant="streakNumber" color="onBanner">
          {currentStreak}
        </AppText>
        <View>
          <AppText variant="bodyStrong" color="onBanner">
            day streak
          </AppText>
          <AppText variant="secondary" color="onBannerSecondary">
            Best {bestStreak}
          </AppText>
        </View>
        {!isLargeText && (
          <WeekTally
            marks={listWeekMarks(today.localDate, today.recentPostDates)}
            style={styles.tally}
          />
        )}
      </View>
      {hasPostedToday && (
        <PostedDayNote localDate={today.localDate} style={styles.footer} />
      )}
      {!hasPostedToday && !isQueued && !isSuspended && (
        <OpenDayPrompt today={today} style={styles.footer} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 10, paddingVertical: spacing.gap},
  streak: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
  },
  // It shrinks to the width that the streak leaves.
  tally: {
    flex: 1,
    maxWidth: 92,
    height: 50,
    marginLeft: 'auto',
    marginRight: -spacing.small,
  },
  footer: {
    paddingTop: spacing.gap,
    paddingBottom: spacing.tight,
    borderTopWidth: 1,
    borderTopColor: colors.onBannerMuted,
  },
}));
