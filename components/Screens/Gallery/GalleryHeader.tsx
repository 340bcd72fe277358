import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../styles/layout';
import type {GalleryResponse} from '../../../types/ApiSchema';
import SkeletonStack from '../../Controls/SkeletonStack';
import AchievementRow from './AchievementRow';
import OwnerActions from './OwnerActions';
import ProfileSummary, {type Profile} from './ProfileSummary';
import StatsCard from './StatsCard';

interface Props {
  /** The owner's comes from the session, so it is available before `gallery`. */
  profile: Profile | undefined;
  gallery: GalleryResponse | undefined;
  isOwn: boolean;
  isLoading: boolean;
}

export default function GalleryHeader({
  profile,
  gallery,
  isOwn,
  isLoading,
}: Props) {
  return (
    <View style={styles.header}>
      {profile && <ProfileSummary profile={profile} />}
      {isOwn && <OwnerActions gallery={gallery} />}
      {isLoading && (
        <SkeletonStack heights={profile ? [70, 84] : [72, 70, 84]} />
      )}
      {gallery && (
        <View>
          <StatsCard stats={gallery.stats} />
          <AchievementRow
            earnedAchievements={gallery.achievements}
            isOwn={isOwn}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.gap, paddingBottom: spacing.tight},
});
