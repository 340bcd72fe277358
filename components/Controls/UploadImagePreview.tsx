import {useState} from 'react';
import {Image, type StyleProp, View, type ViewStyle} from 'react-native';
import {createThemedStyles} from '../../styles/theme';
import type {UploadImage} from '../../types/Uploads';
import Artwork from './Artwork';

interface Props {
  image: UploadImage;
  resizeMode?: 'cover' | 'contain';
  /** Gives the frame its size. */
  style: StyleProp<ViewStyle>;
}

/** Shows a local image as the server will store it: cropped, and on white. */
export default function UploadImagePreview({
  image,
  resizeMode = 'cover',
  style,
}: Props) {
  const styles = useStyles();
  const [frame, setFrame] = useState({width: 0, height: 0});
  const {uri, cropRect} = image;
  if (!cropRect) {
    return <Artwork uri={uri} resizeMode={resizeMode} style={style} />;
  }

  const chooseScale = resizeMode === 'cover' ? Math.max : Math.min;
  const scale = chooseScale(
    frame.width / cropRect.width,
    frame.height / cropRect.height,
  );
  const cropSize = {
    width: cropRect.width * scale,
    height: cropRect.height * scale,
  };
  const imageBounds = {
    left: -cropRect.x * scale,
    top: -cropRect.y * scale,
    width: image.width * scale,
    height: image.height * scale,
  };
  return (
    <View
      aria-hidden
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={[styles.frame, style]}>
      <View style={[styles.crop, cropSize]}>
        <Image
          source={{uri}}
          accessibilityIgnoresInvertColors
          style={[styles.image, imageBounds]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  crop: {overflow: 'hidden', backgroundColor: colors.paper},
  image: {position: 'absolute'},
}));
