import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {NoticeResponse} from '../../types/ApiSchema';
import {useIsOffline} from './useIsOffline';
import {useMarkNoticesRead} from './useNotices';

/**
 * Marks `notices` as read while the screen is focused. Returns the ids that
 * were unread during this visit, so that their marks stay until it ends.
 */
export function useUnreadNoticeIds(
  notices: NoticeResponse[] = [],
): Set<string> {
  const {mutate: markNoticesRead} = useMarkNoticesRead();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [unreadIds, setUnreadIds] = useState(new Set<string>());
  const unreadNotices = notices.filter(notice => notice.readAt === null);
  const latestUnreadTime = unreadNotices.at(0)?.createdAt;

  if (unreadNotices.some(({id}) => !unreadIds.has(id))) {
    setUnreadIds(new Set([...unreadIds, ...unreadNotices.map(({id}) => id)]));
  }

  useEffect(() => {
    if (latestUnreadTime && isFocused && !isOffline) {
      markNoticesRead(latestUnreadTime);
    }
  }, [isFocused, isOffline, latestUnreadTime, markNoticesRead]);

  return unreadIds;
}
