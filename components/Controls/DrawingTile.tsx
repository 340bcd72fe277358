import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useMediaUrl} from '../../lib/Hooks/useMediaUrl';
import {radius, spacing} from '../../styles/layout';
import Artwork from './Artwork';
import Pill from './Pill';
import Touchable from './Touchable';

interface Props {
  drawing: {
    id: string;
    thumbnailKey: string;
    averageColor: string;
    title?: string;
    status?: string;
  };
  style?: StyleProp<ViewStyle>;
}

/** A square thumbnail that opens its drawing. */
function DrawingTile({drawing, style}: Props) {
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const title = drawing.title || 'Untitled drawing';
  const isRemoved = drawing.status === 'removed';
  return (
    <Touchable
      aria-label={isRemoved ? `${title}, removed` : title}
      onPress={() => navigation.navigate('Drawing', {drawingId: drawing.id})}
      style={style}>
      <Artwork
        uri={getMediaUrl(drawing.thumbnailKey)}
        averageColor={drawing.averageColor}
        style={styles.artwork}>
        {isRemoved && <Pill label="Removed" tone="danger" />}
      </Artwork>
    </Touchable>
  );
}

export default memo(DrawingTile);

const styles = StyleSheet.create({
  artwork: {
    aspectRatio: 1,
    alignItems: 'flex-start',
    padding: spacing.tight,
    borderRadius: radius.control,
  },
});
