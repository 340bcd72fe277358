import {StyleSheet, View} from 'react-native';
import {useMediaUrl} from '../../lib/Hooks/useMediaUrl';
import {radius} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import Artwork from './Artwork';

interface Props {
  member: {handle: string; avatarUrl: string | null};
  size?: number;
}

export default function Avatar({member, size = 36}: Props) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      <AppText
        variant="heading"
        color="selectedText"
        allowFontScaling={false}
        style={{fontSize: size * 0.42, lineHeight: size * 0.6}}>
        {member.handle.charAt(0).toUpperCase()}
      </AppText>
      {/* The initial shows until the image has loaded. */}
      {member.avatarUrl && (
        <Artwork
          uri={getMediaUrl(member.avatarUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.selectedFill,
  },
}));
