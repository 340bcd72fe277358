import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {PrizeWin} from '../../types/ApiSchema';
import {formatDate} from '../Helpers/dateHelper';
import {APP_LINKS} from '../Helpers/deepLinkHelper';
import {useAreTabsFocused} from './useAreTabsFocused';
import {useMarkNoticeRead, useNoticeSummary} from './useNotices';
import {useServices} from './useServices';

// A win stays unread in the cache, and on the server too when marking it fails.
const ANNOUNCED_NOTICE_KEY = 'announcedPrizeNoticeId';

/** Celebrates an unread win once. It waits for the tabs, so that it never interrupts a form. */
export function usePrizeWinAnnouncement(): void {
  const {adapters, dialogs} = useServices();
  const navigation = useNavigation();
  const unreadWin = useNoticeSummary()?.unreadPrizeWin;
  const areTabsFocused = useAreTabsFocused();
  const markNoticeRead = useMarkNoticeRead();

  const announceWin = useEffectEvent(async ({noticeId, month}: PrizeWin) => {
    const {notifications, storage} = adapters;
    markNoticeRead.mutate(noticeId);
    if ((await storage.getItem(ANNOUNCED_NOTICE_KEY)) === noticeId) {
      return;
    }
    navigation.navigate('PrizeWon', {month});
    await storage.setItem(ANNOUNCED_NOTICE_KEY, noticeId);
    if ((await notifications.getPermission()) === 'granted') {
      await notifications.displayNotification({
        id: `prize-${month}`,
        title: 'You won!',
        body: `Your name came up in ${formatDate(month, 'month')}'s prize draw.`,
        url: APP_LINKS.activity,
      });
    }
  });

  useEffect(() => {
    if (unreadWin && areTabsFocused) {
      announceWin(unreadWin).catch(dialogs.showError);
    }
  }, [areTabsFocused, dialogs, unreadWin]);
}
