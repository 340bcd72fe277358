import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {StyleSheet, View} from 'react-native';
import {useMediaUrl} from '../../lib/Hooks/useMediaUrl';
import {spacing} from '../../styles/layout';
import type {UploadImage} from '../../types/Uploads';
import Artwork from './Artwork';
import Icon from './Icon';
import Print from './Print';
import UploadImagePreview from './UploadImagePreview';

const PRINT_WIDTH = 92;

interface Props {
  coverUrl: string | null | undefined;
  localCover: UploadImage | null | undefined;
}

export default function ThemeBannerCover({coverUrl, localCover}: Props) {
  const getMediaUrl = useMediaUrl();
  const image = localCover ? (
    <UploadImagePreview image={localCover} style={styles.image} />
  ) : (
    coverUrl && <Artwork uri={getMediaUrl(coverUrl)} style={styles.image} />
  );
  if (!image) {
    return <Icon icon={faPenNib} size={64} color="onBannerMuted" />;
  }
  return (
    <View style={styles.cover}>
      <Print
        width={PRINT_WIDTH}
        rotationDegrees={-7}
        style={styles.backPrint}
      />
      <Print width={PRINT_WIDTH} rotationDegrees={6}>
        {image}
      </Print>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {paddingLeft: spacing.small},
  image: {flex: 1, borderRadius: 2},
  backPrint: {position: 'absolute', top: 0, left: 0, opacity: 0.35},
});
