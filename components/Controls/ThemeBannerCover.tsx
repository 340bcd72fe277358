import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import Icon from './Icon';
import Print from './Print';

const PRINT_WIDTH = 92;

interface Props {
  uri: string | null | undefined;
}

export default function ThemeBannerCover({uri}: Props) {
  if (!uri) {
    return <Icon icon={faPenNib} size={64} color="onBannerMuted" />;
  }
  return (
    <View style={styles.cover}>
      <Print
        width={PRINT_WIDTH}
        rotationDegrees={-7}
        style={styles.backPrint}
      />
      <Print source={{uri}} width={PRINT_WIDTH} rotationDegrees={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {paddingLeft: spacing.small},
  backPrint: {position: 'absolute', top: 0, left: 0, opacity: 0.35},
});
