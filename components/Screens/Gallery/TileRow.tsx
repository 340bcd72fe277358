import {StyleSheet, View} from 'react-native';
import {GALLERY_COLUMN_COUNT} from '../../../lib/Helpers/galleryHelper';
import type {DrawingResponse} from '../../../types/ApiSchema';
import DrawingTile from '../../Controls/DrawingTile';

export const TILE_GAP = 6;

interface Props {
  drawings: DrawingResponse[];
}

export default function TileRow({drawings}: Props) {
  return (
    <View style={styles.row}>
      {/* Column keys let the list recycle a row's tiles. */}
      {Array.from({length: GALLERY_COLUMN_COUNT}, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {drawings[columnIndex] && (
            <DrawingTile drawing={drawings[columnIndex]} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP},
  cell: {flex: 1},
});
