import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {View} from 'react-native';
import {radius} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import type {NoticeResponse} from '../../../types/ApiSchema';
import Avatar from '../../Controls/Avatar';
import Icon from '../../Controls/Icon';
import IconCircle from '../../Controls/IconCircle';

export const NOTICE_ICON_SIZE = 44;

interface Props {
  notice: NoticeResponse;
}

export default function NoticeIcon({notice: {actor, type}}: Props) {
  const styles = useStyles();
  if (type === 'prize_draw_won') {
    return <IconCircle icon={faTrophy} tone="streak" size={NOTICE_ICON_SIZE} />;
  }
  if (!actor) {
    return (
      <IconCircle icon={faEyeSlash} tone="danger" size={NOTICE_ICON_SIZE} />
    );
  }
  const isLike = type === 'drawing_liked';
  return (
    <View>
      <Avatar member={actor} size={NOTICE_ICON_SIZE} />
      <View style={[styles.badge, isLike && styles.likeBadge]}>
        <Icon icon={isLike ? faHeart : faComment} size={10} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 4,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  likeBadge: {backgroundColor: colors.like},
}));
