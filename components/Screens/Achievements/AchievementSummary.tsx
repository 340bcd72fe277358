import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {StyleSheet, View} from 'react-native';
import {describeNextAchievement} from '../../../lib/Helpers/achievementHelper';
import {spacing} from '../../../styles/layout';
import type {AchievementProgress} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Card from '../../Controls/Card';
import Icon from '../../Controls/Icon';

interface Props {
  achievements: AchievementProgress[];
}

export default function AchievementSummary({achievements}: Props) {
  const earnedCount = achievements.filter(({earnedAt}) => earnedAt).length;
  return (
    <Card variant="banner" style={styles.summary}>
      <Icon icon={faTrophy} size={32} color="streak" />
      <View style={styles.text}>
        <AppText variant="heading" color="onBanner">
          {earnedCount} of {achievements.length} earned
        </AppText>
        <AppText variant="secondary" color="onBannerSecondary">
          {describeNextAchievement(achievements)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {flex: 1},
});
