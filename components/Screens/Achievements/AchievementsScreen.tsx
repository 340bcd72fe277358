import {StyleSheet, View} from 'react-native';
import {sortEarnedFirst} from '../../../lib/Helpers/achievementHelper';
import {useAchievements} from '../../../lib/Hooks/useAchievements';
import {spacing} from '../../../styles/layout';
import QueryFallback from '../../Controls/QueryFallback';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import AchievementCard from './AchievementCard';
import AchievementSummary from './AchievementSummary';

export default function AchievementsScreen() {
  const {data: achievements, error, refetch} = useAchievements();
  return (
    <Screen header={<ScreenHeader title="Achievements" />}>
      <ScreenScrollView onRefresh={refetch}>
        {achievements ? (
          <>
            <AchievementSummary achievements={achievements} />
            <View style={styles.grid}>
              {sortEarnedFirst(achievements).map(achievement => (
                <AchievementCard
                  key={achievement.code}
                  achievement={achievement}
                />
              ))}
            </View>
          </>
        ) : (
          <QueryFallback
            error={error}
            onRetry={refetch}
            skeletonHeights={[76, 170, 170, 170]}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
});
