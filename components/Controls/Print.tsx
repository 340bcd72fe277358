import {
  Image,
  type ImageSourcePropType,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles} from '../../styles/theme';

interface Props {
  source: ImageSourcePropType;
  width: number;
  height?: number;
  rotationDegrees?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative image with the white border and shadow of a photographic print. */
export default function Print({
  source,
  width,
  height = width * 1.25,
  rotationDegrees = 0,
  style,
}: Props) {
  const styles = useStyles();
  const transform = [{rotate: `${rotationDegrees}deg`}];
  return (
    <View aria-hidden style={[styles.print, {width, height, transform}, style]}>
      <Image
        source={source}
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  print: {
    padding: 4,
    borderRadius: 6,
    backgroundColor: colors.paper,
    boxShadow: '0 4px 14px rgba(2, 6, 23, 0.25)',
  },
  image: {width: '100%', height: '100%', borderRadius: 2},
}));
