import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import canalHouses from '../../assets/drawings/canal-houses.jpg';
import lemons from '../../assets/drawings/lemons.jpg';
import mushrooms from '../../assets/drawings/mushrooms.jpg';
import {useIsHeightLimited} from '../../lib/Hooks/useIsHeightLimited';
import {spacing} from '../../styles/layout';
import Print from './Print';

const COMPACT_PRINT_WIDTH = 84;
const MAX_PRINT_WIDTH = 156;

/** Three fanned-out drawings that illustrate the invitation to join. */
export default function SamplePrints() {
  const frame = useSafeAreaFrame();
  const width = useIsHeightLimited()
    ? COMPACT_PRINT_WIDTH
    : Math.min(MAX_PRINT_WIDTH, frame.width * 0.4);
  const sideWidth = width * 0.84;
  return (
    <View style={styles.row}>
      <Print source={lemons} width={sideWidth} rotationDegrees={-10} />
      <Print
        source={mushrooms}
        width={width}
        style={[styles.front, {marginHorizontal: -width * 0.3}]}
      />
      <Print source={canalHouses} width={sideWidth} rotationDegrees={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: spacing.gutter,
  },
  front: {zIndex: 1},
});
