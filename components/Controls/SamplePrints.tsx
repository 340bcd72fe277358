import {StyleSheet, useWindowDimensions, View} from 'react-native';
import canalHouses from '../../assets/drawings/canal-houses.jpg';
import lemons from '../../assets/drawings/lemons.jpg';
import mushrooms from '../../assets/drawings/mushrooms.jpg';
import {spacing} from '../../styles/layout';
import Print from './Print';

const SHORT_WINDOW_HEIGHT = 700;

/** Three fanned-out drawings that illustrate the invitation to join. */
export default function SamplePrints() {
  const width = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 84 : 156;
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
