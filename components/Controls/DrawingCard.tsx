import {faComment} from '@fortawesome/free-regular-svg-icons/faComment';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {getDisplayTitle} from '../../lib/Helpers/drawingTextHelper';
import {formatCompactCount, formatQuantity} from '../../lib/Helpers/textHelper';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import type {DrawingResponse} from '../../types/ApiSchema';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import LikeButton from './LikeButton';
import Thumbnail from './Thumbnail';
import Touchable from './Touchable';

export const CARD_IMAGE_ASPECT_RATIO = 0.94;

interface Props {
  drawing: DrawingResponse;
}

function DrawingCard({drawing}: Props) {
  const navigation = useNavigation();
  const {artist, commentCount} = drawing;

  function openDrawing(): void {
    navigation.navigate('Drawing', {drawingId: drawing.id});
  }

  return (
    <Card role="article" style={styles.card}>
      <Touchable
        aria-label={`${getDisplayTitle(drawing)} by ${artist.handle}, ${formatQuantity(commentCount, 'comment')}`}
        onPress={openDrawing}>
        <Thumbnail drawing={drawing} style={styles.thumbnail} />
      </Touchable>
      {/* The footer extends the image's target. A screen reader stops only at its like button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={openDrawing}
        style={styles.footer}>
        <View aria-hidden style={styles.handle}>
          <AppText variant="smallStrong" numberOfLines={1}>
            {artist.handle}
          </AppText>
        </View>
        <View style={styles.counts}>
          <LikeButton drawing={drawing} />
          <View aria-hidden style={styles.comments}>
            <Icon icon={faComment} size={15} color="textSecondary" />
            <AppText variant="secondary" color="textSecondary">
              {formatCompactCount(commentCount)}
            </AppText>
          </View>
        </View>
      </Pressable>
    </Card>
  );
}

export default memo(DrawingCard);

const styles = StyleSheet.create({
  card: {flexGrow: 1, margin: spacing.gap / 2, padding: 0},
  thumbnail: {aspectRatio: CARD_IMAGE_ASPECT_RATIO},
  // On a narrow card, the counts wrap below the handle.
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 9,
  },
  // The negative margins take up the blank space of the like button's target.
  handle: {
    flexGrow: 1,
    // With `flexShrink` too, Yoga would ignore this basis and never wrap.
    flexBasis: 56,
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    marginBottom: -MIN_TOUCH_SIZE / 2,
  },
  counts: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.tight,
  },
  comments: {flexDirection: 'row', alignItems: 'center', gap: spacing.tight},
});
