import {View} from 'react-native';
import {getDisplayTitle} from '../../../../lib/Helpers/drawingTextHelper';
import {useMediaUrl} from '../../../../lib/Hooks/useMediaUrl';
import {radius, spacing} from '../../../../styles/layout';
import {createThemedStyles} from '../../../../styles/theme';
import type {ReportGroup} from '../../../../types/ApiSchema';
import AppText from '../../../Controls/AppText';
import Artwork from '../../../Controls/Artwork';
import Avatar from '../../../Controls/Avatar';
import Thumbnail from '../../../Controls/Thumbnail';

const SIDE_IMAGE_SIZE = 56;

interface Props {
  target: ReportGroup;
}

/** The reported drawing, comment or profile, uncropped and in full. */
export default function TargetContent({target}: Props) {
  const {commentBody, drawing, member} = target;
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();

  if (!drawing && !member.bio && !member.avatarUrl) {
    return null;
  }
  if (!drawing) {
    return (
      <View style={[styles.panel, styles.row]}>
        <Avatar member={member} size={SIDE_IMAGE_SIZE} />
        <AppText
          color={member.bio ? 'text' : 'textSecondary'}
          style={styles.rowText}>
          {member.bio || 'No bio'}
        </AppText>
      </View>
    );
  }
  if (commentBody !== null) {
    return (
      <View style={[styles.panel, styles.row]}>
        <Thumbnail drawing={drawing} style={styles.thumbnail} />
        <AppText style={styles.rowText}>{commentBody}</AppText>
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <Artwork
        uri={getMediaUrl(drawing.thumbnailKey)}
        resizeMode="contain"
        style={styles.artwork}
      />
      <View>
        <AppText variant="bodyStrong">{getDisplayTitle(drawing)}</AppText>
        {drawing.caption ? <AppText>{drawing.caption}</AppText> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  rowText: {flex: 1},
  thumbnail: {
    alignSelf: 'flex-start',
    width: SIDE_IMAGE_SIZE,
    height: SIDE_IMAGE_SIZE,
    borderRadius: radius.toggle,
  },
  artwork: {aspectRatio: 1.7},
}));
