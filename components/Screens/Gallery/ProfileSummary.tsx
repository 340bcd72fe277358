import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../../lib/Hooks/useIsLargeText';
import type {GalleryResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Avatar from '../../Controls/Avatar';

export type Profile = Pick<GalleryResponse, 'handle' | 'avatarUrl' | 'bio'>;

interface Props {
  profile: Profile;
}

export default function ProfileSummary({profile}: Props) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <Avatar member={profile} size={72} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {profile.handle}
        </AppText>
        {profile.bio ? (
          <AppText color="textSecondary" style={styles.bio}>
            {profile.bio}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 14},
  row: {flexDirection: 'row'},
  text: {flexShrink: 1, justifyContent: 'center', gap: 2},
  bio: {fontSize: 14, lineHeight: 19},
});
