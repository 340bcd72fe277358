import type {ReactNode} from 'react';
import {
  Image,
  View,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {BOX_SHADOW} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';

interface Props {
  source?: ImageSourcePropType;
  width: number;
  height?: number;
  rotationDegrees?: number;
  style?: StyleProp<ViewStyle>;
  /** Fills a print that has no `source`. */
  children?: ReactNode;
}

/** A decorative image with the white border and shadow of a photographic print. */
export default function Print({
  source,
  width,
  height = width * 1.25,
  rotationDegrees = 0,
  style,
  children,
}: Props) {
  const styles = useStyles();
  const transform = [{rotate: `${rotationDegrees}deg`}];
  return (
    <View aria-hidden style={[styles.print, {width, height, transform}, style]}>
      {source && (
        <Image
          source={source}
          accessibilityIgnoresInvertColors
          style={styles.image}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  print: {
    padding: 4,
    borderRadius: 6,
    backgroundColor: colors.paper,
    boxShadow: BOX_SHADOW,
  },
  image: {width: '100%', height: '100%', borderRadius: 2},
}));
