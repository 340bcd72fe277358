import {useState, type ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {useSharedValue, withTiming} from 'react-native-reanimated';
import {useIsOffline} from '../../lib/Hooks/useIsOffline';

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
  const [hasFailed, setHasFailed] = useState(false);
  const isOffline = useIsOffline();
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, {opacity}]}>
      <Image
        // A new key makes a failed image load again once the app is online.
        key={hasFailed && !isOffline ? 'retry' : 'initial'}
        source={{uri}}
        resizeMode={resizeMode}
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        onError={() => setHasFailed(true)}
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
