import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useIsHeightLimited} from '../../lib/Hooks/useIsHeightLimited';
import {toneColors, type Tone} from '../../styles/colors';
import {BOX_SHADOW, radius} from '../../styles/layout';
import {createThemedStyles, useColors} from '../../styles/theme';
import Icon from './Icon';

const WIDTH = 148;
const HEIGHT = 112;
const BACKGROUND_PATHS = [
  'M12 44C20 16 52 2 84 6c30 4 60 16 61 44 1 30-28 46-58 52-32 6-84-22-75-58Z',
  'M4 68C0 42 30 22 58 14c30-8 64-10 74 22 9 30-8 66-44 73C54 115 8 98 4 68Z',
];

interface Props {
  icon: IconDefinition;
  tone: Tone;
}

/** An icon on a tilted sheet, over two translucent shapes. */
export default function EmptyStateIllustration({icon, tone}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsHeightLimited();
  const {fill, text} = toneColors[tone];
  return (
    <View aria-hidden style={[styles.frame, isCompact && styles.compact]}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        {BACKGROUND_PATHS.map(path => (
          <Path key={path} d={path} fill={colors[fill]} opacity={0.7} />
        ))}
      </Svg>
      <View style={styles.sheet}>
        <Icon icon={icon} size={32} color={text} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: {marginVertical: -HEIGHT * 0.2, transform: [{scale: 0.65}]},
  sheet: {
    paddingHorizontal: 15,
    paddingVertical: 22,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.toggle,
    backgroundColor: colors.surface,
    boxShadow: BOX_SHADOW,
    transform: [{rotate: '-6deg'}],
  },
}));
