import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {StyleSheet} from 'react-native';
import {useNotices} from '../../../lib/Hooks/useNotices';
import {useUnreadNoticeIds} from '../../../lib/Hooks/useUnreadNoticeIds';
import EmptyState from '../../Controls/EmptyState';
import MemberRowsSkeleton from '../../Controls/MemberRowsSkeleton';
import PagedList from '../../Controls/PagedList';
import PostDrawingButton from '../../Controls/PostDrawingButton';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';
import {NOTICE_ICON_SIZE} from './NoticeIcon';
import NoticeRow from './NoticeRow';

export default function ActivityScreen() {
  const notices = useNotices();
  const unreadIds = useUnreadNoticeIds(notices.items);
  return (
    <Screen header={<ScreenHeader title="Activity" />}>
      <PagedList
        query={notices}
        keyExtractor={notice => notice.id}
        renderItem={({item}) => (
          <NoticeRow notice={item} isUnread={unreadIds.has(item.id)} />
        )}
        skeleton={
          <MemberRowsSkeleton rowCount={8} avatarSize={NOTICE_ICON_SIZE} />
        }
        emptyState={
          <EmptyState
            icon={faBell}
            title="All quiet for now"
            message="When someone likes or comments on your drawings, you'll see it here.">
            <PostDrawingButton />
          </EmptyState>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: 0},
});
