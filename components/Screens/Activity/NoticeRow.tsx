import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {getNoticeText} from '../../../lib/Helpers/noticeHelper';
import {useElapsedTime} from '../../../lib/Hooks/useElapsedTime';
import {useIsLargeText} from '../../../lib/Hooks/useIsLargeText';
import {useServices} from '../../../lib/Hooks/useServices';
import {radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import type {NoticeResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Thumbnail from '../../Controls/Thumbnail';
import Touchable from '../../Controls/Touchable';
import NoticeIcon from './NoticeIcon';

interface Props {
  notice: NoticeResponse;
  isUnread: boolean;
}

function NoticeRow({notice, isUnread}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {dialogs} = useServices();
  const isLargeText = useIsLargeText();
  const elapsedTime = useElapsedTime(notice.createdAt);
  const {commentBody, drawing, month} = notice;
  const {subject, predicate} = getNoticeText(notice);
  const labelParts = [
    isUnread && 'Unread',
    `${subject} ${predicate}`,
    commentBody,
    elapsedTime,
  ];

  function openSubject(): void {
    if (month) {
      navigation.navigate('PrizeWon', {month});
    } else if (drawing) {
      navigation.navigate('Drawing', {drawingId: drawing.id});
    } else {
      dialogs.showErrorToast("That drawing isn't here any more.");
    }
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={openSubject}
      style={[styles.row, isUnread && styles.unreadRow]}>
      <View style={[styles.mark, isUnread && styles.unreadMark]} />
      <NoticeIcon notice={notice} />
      <View style={styles.text}>
        <AppText>
          <AppText style={styles.subject}>{subject}</AppText> {predicate}
          <AppText variant="secondary" color="textSecondary">
            {`\u00a0·\u00a0${elapsedTime}`}
          </AppText>
        </AppText>
        {commentBody !== null && (
          <AppText color="textSecondary" numberOfLines={2}>
            {commentBody}
          </AppText>
        )}
      </View>
      {drawing && !isLargeText && (
        <Thumbnail drawing={drawing} style={styles.thumbnail} />
      )}
    </Touchable>
  );
}

export default memo(NoticeRow);

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.gutter,
    paddingVertical: 10,
  },
  unreadRow: {backgroundColor: colors.surface},
  mark: {width: 6, height: 6, marginHorizontal: 5, borderRadius: radius.pill},
  unreadMark: {backgroundColor: colors.accent},
  text: {flex: 1, marginHorizontal: spacing.gap},
  subject: {fontWeight: '600'},
  thumbnail: {width: 48, height: 48, borderRadius: radius.toggle},
}));
