import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {lightColors} from '../../../styles/colors';

const UPRIGHT_STROKES =
  'M30 29q1.5 21-1 43M43.5 27q1 23-.5 46M57 28q.5 22 0 44M70 27q1 23 1 44';
const CROSS_STROKE = 'M19 63q30-16 62-25';

interface Props {
  size: number;
}

export default function Logo({size}: Props) {
  const {banner, onBanner, streak} = lightColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={23} fill={banner} />
        <G fill="none" strokeLinecap="round" strokeWidth={6.5}>
          <Path d={UPRIGHT_STROKES} stroke={onBanner} />
          <Path d={CROSS_STROKE} stroke={banner} strokeWidth={12} />
          <Path d={CROSS_STROKE} stroke={streak} />
        </G>
      </Svg>
    </View>
  );
}
