import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {getDisplayTitle} from '../../lib/Helpers/drawingTextHelper';
import {radius, spacing} from '../../styles/layout';
import Pill from './Pill';
import Thumbnail from './Thumbnail';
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
  const title = getDisplayTitle(drawing);
  const isRemoved = drawing.status === 'removed';
  return (
    <Touchable
      aria-label={isRemoved ? `${title}, removed` : title}
      onPress={() => navigation.navigate('Drawing', {drawingId: drawing.id})}
      style={style}>
      <Thumbnail drawing={drawing} style={styles.thumbnail}>
        {isRemoved && <Pill label="Removed" tone="danger" />}
      </Thumbnail>
    </Touchable>
  );
}

export default memo(DrawingTile);

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 1,
    alignItems: 'flex-start',
    padding: spacing.tight,
    borderRadius: radius.control,
  },
});
