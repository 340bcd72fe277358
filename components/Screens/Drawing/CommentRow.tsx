import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useElapsedTime} from '../../../lib/Hooks/useElapsedTime';
import {useReportActions} from '../../../lib/Hooks/useReportActions';
import {useServices} from '../../../lib/Hooks/useServices';
import {useViewer} from '../../../lib/Hooks/useViewer';
import {MIN_TOUCH_SIZE, spacing} from '../../../styles/layout';
import type {CommentResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Avatar from '../../Controls/Avatar';
import Icon from '../../Controls/Icon';
import Pill from '../../Controls/Pill';
import Touchable from '../../Controls/Touchable';

export const COMMENT_AVATAR_SIZE = 36;

interface Props {
  comment: CommentResponse;
  artistId: string;
  onDelete(commentId: string): void;
}

function CommentRow({comment, artistId, onDelete}: Props) {
  const {author} = comment;
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const viewerId = useViewer()?.id;
  const elapsedTime = useElapsedTime(comment.createdAt);
  const reportActions = useReportActions(
    'comment',
    comment.id,
    author,
    author.id === artistId ? navigation.goBack : undefined,
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this comment?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete(comment.id);
    }
  }

  function showMenu(): void {
    const isAuthor = viewerId === author.id;
    const actions = isAuthor ? [] : [...reportActions];
    if (isAuthor || viewerId === artistId) {
      actions.push({
        label: 'Delete',
        icon: faTrash,
        isDestructive: true,
        onPress: confirmDeletion,
      });
    }
    dialogs.showMenu(
      isAuthor ? 'Your comment' : `Comment by ${author.handle}`,
      actions,
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${author.handle}'s gallery`}
        onPress={() =>
          navigation.navigate('MemberGallery', {handle: author.handle})
        }
        style={styles.touchTarget}>
        <Avatar member={author} size={COMMENT_AVATAR_SIZE} />
      </Touchable>
      <View accessible style={styles.text}>
        <View style={styles.byline}>
          <AppText variant="secondary" color="textSecondary">
            <AppText variant="secondaryStrong">{author.handle}</AppText>
            {` · ${elapsedTime}`}
          </AppText>
          {comment.status === 'removed' && (
            <Pill label="Removed" tone="danger" />
          )}
        </View>
        <AppText>{comment.body}</AppText>
      </View>
      <Touchable
        aria-label={`Options for ${author.handle}'s comment`}
        onPress={showMenu}
        style={styles.touchTarget}>
        <Icon icon={faEllipsis} size={14} color="controlBorder" />
      </Touchable>
    </View>
  );
}

export default memo(CommentRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: spacing.gap,
    paddingRight: spacing.tight,
    paddingVertical: spacing.tight,
  },
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {flex: 1, marginLeft: spacing.small, paddingVertical: 2},
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
});
