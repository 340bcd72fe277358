import {faComment} from '@fortawesome/free-regular-svg-icons/faComment';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {View} from 'react-native';
import {FREE_DRAW_TITLE} from '../../../lib/Helpers/drawingTextHelper';
import {
  formatCompactCount,
  formatQuantity,
} from '../../../lib/Helpers/textHelper';
import {useShareDrawing} from '../../../lib/Hooks/useDrawing';
import {spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import type {DrawingResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Callout from '../../Controls/Callout';
import Icon from '../../Controls/Icon';
import IconButton from '../../Controls/IconButton';
import LikeButton from '../../Controls/LikeButton';
import Pill from '../../Controls/Pill';
import Touchable from '../../Controls/Touchable';

interface Props {
  drawing: DrawingResponse;
  onCommentPress(): void;
}

/** A drawing's title, caption and counts. */
export default function DrawingSummary({drawing, onCommentPress}: Props) {
  const styles = useStyles();
  const shareDrawing = useShareDrawing(drawing);
  const isRemoved = drawing.status === 'removed';
  return (
    <View style={styles.summary}>
      {isRemoved && (
        <View style={styles.removal}>
          <Callout
            icon={faEyeSlash}
            tone="danger"
            title="Removed"
            message="An admin removed this drawing. Only you can see it."
          />
        </View>
      )}
      <View style={styles.titleRow}>
        {drawing.title !== '' && (
          <AppText role="heading" variant="heading" style={styles.title}>
            {drawing.title}
          </AppText>
        )}
        {drawing.themeMonth !== null && (
          <Pill label={drawing.themeTitle ?? FREE_DRAW_TITLE} />
        )}
      </View>
      {drawing.caption !== '' && (
        <AppText selectable color="textSecondary">
          {drawing.caption}
        </AppText>
      )}
      <View style={styles.actions}>
        <LikeButton drawing={drawing} isLarge />
        <Touchable
          aria-label={`Comment, ${formatQuantity(drawing.commentCount, 'comment')}`}
          disabled={isRemoved}
          onPress={onCommentPress}
          style={styles.commentButton}>
          <Icon icon={faComment} size={24} />
          <AppText variant="bodyStrong">
            {formatCompactCount(drawing.commentCount)}
          </AppText>
        </Touchable>
        <IconButton
          icon={faArrowUpFromBracket}
          label="Share"
          variant="plain"
          isDisabled={isRemoved}
          onPress={shareDrawing}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    gap: spacing.tight,
    marginHorizontal: spacing.gutter,
    marginTop: 14,
    marginBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  removal: {marginBottom: spacing.small},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    rowGap: spacing.tight,
  },
  title: {flexShrink: 1, maxWidth: '100%'},
  // The negative margins align the icons, not their touch targets, with the gutter.
  actions: {
    flexDirection: 'row',
    gap: spacing.tight,
    marginLeft: -spacing.small,
    marginRight: -spacing.gap,
  },
  commentButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginRight: 'auto',
    paddingHorizontal: spacing.small,
  },
}));
