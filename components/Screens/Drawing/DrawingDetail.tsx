import type {FlashListRef} from '@shopify/flash-list';
import {useRef} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useComments} from '../../../lib/Hooks/useComments';
import {useRequireMember} from '../../../lib/Hooks/useViewer';
import {spacing} from '../../../styles/layout';
import type {CommentResponse, DrawingResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import MemberRowsSkeleton from '../../Controls/MemberRowsSkeleton';
import PagedList from '../../Controls/PagedList';
import Screen from '../../Controls/Screen';
import CommentComposer from './CommentComposer';
import CommentRow, {COMMENT_AVATAR_SIZE} from './CommentRow';
import DrawingHeader from './DrawingHeader';
import DrawingImage from './DrawingImage';
import DrawingSummary from './DrawingSummary';

const MAX_SKELETON_ROW_COUNT = 3;

interface Props {
  drawing: DrawingResponse;
  onRefresh(): Promise<unknown>;
}

export default function DrawingDetail({drawing, onRefresh}: Props) {
  const {query, unpagedComments, sendComment, deleteComment} = useComments(
    drawing.id,
  );
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const inputRef = useRef<TextInput>(null);
  const requireMember = useRequireMember();
  const isMotionReduced = useReducedMotion();
  const isRemoved = drawing.status === 'removed';

  async function sendAndShowComment(body: string): Promise<void> {
    await sendComment(body);
    requestAnimationFrame(() =>
      listRef.current?.scrollToEnd({animated: !isMotionReduced}),
    );
  }

  function renderComment(comment: CommentResponse, key?: string) {
    return (
      <CommentRow
        key={key}
        comment={comment}
        artistId={drawing.artist.id}
        onDelete={deleteComment}
      />
    );
  }

  const emptyState = (
    <AppText color="textSecondary" style={styles.emptyText}>
      {isRemoved
        ? 'No comments.'
        : 'No comments yet. Kind words go a long way.'}
    </AppText>
  );
  const skeleton = (
    <MemberRowsSkeleton
      rowCount={Math.min(drawing.commentCount, MAX_SKELETON_ROW_COUNT)}
      avatarSize={COMMENT_AVATAR_SIZE}
    />
  );
  // Paging on scroll would push a comment that was just sent out of view.
  const manualPagingProps = unpagedComments.length > 0 && {
    onEndReached: undefined,
    ListFooterComponent: (
      <>
        <Button
          label="Show more comments"
          variant="link"
          isCompact
          onPress={query.fetchNextPage}
        />
        {unpagedComments.map(comment => renderComment(comment, comment.id))}
      </>
    ),
  };

  return (
    <Screen
      header={<DrawingHeader drawing={drawing} />}
      footer={
        !isRemoved && (
          <CommentComposer inputRef={inputRef} onSend={sendAndShowComment} />
        )
      }>
      <PagedList
        listRef={listRef}
        query={
          drawing.commentCount > 0
            ? query
            : {...query, items: query.items ?? []}
        }
        keyExtractor={comment => comment.id}
        renderItem={({item}) => renderComment(item)}
        skeleton={skeleton}
        emptyState={emptyState}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <>
            <DrawingImage drawing={drawing} />
            <DrawingSummary
              drawing={drawing}
              onCommentPress={() =>
                requireMember(() => inputRef.current?.focus())
              }
            />
          </>
        }
        ListHeaderComponentStyle={styles.listHeader}
        contentContainerStyle={styles.list}
        {...manualPagingProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: 0, paddingBottom: spacing.small},
  // A pinched image covers the comments.
  listHeader: {zIndex: 1},
  emptyText: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
});
