import type {ReactNode} from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {useSharedValue, withTiming} from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

interface ImageProps {
  uri: string;
  resizeMode?: 'cover' | 'contain';
}

interface Props extends ImageProps {
  /** Fills the frame until the image has loaded. */
  averageColor?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

function FadingImage({uri, resizeMode}: ImageProps) {
  const opacity = useSharedValue(0);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, {opacity}]}>
      <Image
        source={{uri}}
        resizeMode={resizeMode}
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        onLoad={() => opacity.set(withTiming(1, {duration: FADE_DURATION_MS}))}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export default function Artwork({
  uri,
  resizeMode = 'cover',
  averageColor,
  style,
  children,
}: Props) {
  return (
    <View style={[styles.frame, {backgroundColor: averageColor}, style]}>
      {/* The key stops a recycled list cell from showing its previous image. */}
      <FadingImage key={uri} uri={uri} resizeMode={resizeMode} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
