import {faHeart as faHeartOutline} from '@fortawesome/free-regular-svg-icons/faHeart';
import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {StyleSheet} from 'react-native';
import Animated, {
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {formatCompactCount, formatQuantity} from '../../lib/Helpers/textHelper';
import {useIsOffline} from '../../lib/Hooks/useIsOffline';
import {useLike} from '../../lib/Hooks/useLike';
import {useRequireMember} from '../../lib/Hooks/useViewer';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import type {DrawingResponse} from '../../types/ApiSchema';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const PULSE_SCALE = 1.35;
const PULSE_TIMING = {duration: 130};

interface Props {
  drawing: DrawingResponse;
  /** The default size fits a card's footer. */
  isLarge?: boolean;
}

export default function LikeButton({drawing, isLarge}: Props) {
  const {isLiked, likeCount, toggleLike} = useLike(drawing);
  const isOffline = useIsOffline();
  const requireMember = useRequireMember();
  const scale = useSharedValue(1);
  const color = isLarge ? 'text' : 'textSecondary';

  function handlePress(): void {
    if (!isLiked) {
      scale.set(
        withSequence(
          withTiming(PULSE_SCALE, PULSE_TIMING),
          withTiming(1, PULSE_TIMING),
        ),
      );
    }
    toggleLike();
  }

  return (
    <Touchable
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatQuantity(likeCount, 'like')}`}
      disabled={isOffline || drawing.status === 'removed'}
      onPress={() => requireMember(handlePress)}
      style={[styles.button, isLarge && styles.large]}>
      <Animated.View style={{transform: [{scale}]}}>
        <Icon
          icon={isLiked ? faHeart : faHeartOutline}
          size={isLarge ? 24 : 15}
          color={isLiked ? 'like' : color}
        />
      </Animated.View>
      <AppText variant={isLarge ? 'bodyStrong' : 'secondary'} color={color}>
        {formatCompactCount(likeCount)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.tight,
    paddingRight: 6,
  },
  large: {
    gap: spacing.small,
    paddingLeft: spacing.small,
    paddingRight: spacing.small,
  },
});
