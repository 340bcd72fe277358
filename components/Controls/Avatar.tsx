import {Image, View} from 'react-native';
import {useMediaUrl} from '../../lib/Hooks/useMediaUrl';
import {radius} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';

interface Props {
  member: {handle: string; avatarUrl: string | null};
  size?: number;
}

export default function Avatar({member, size = 36}: Props) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const dimensions = {width: size, height: size};
  return (
    <View aria-hidden style={[styles.circle, dimensions]}>
      {member.avatarUrl ? (
        <Image
          // The key stops a recycled list cell from showing its previous image.
          key={member.avatarUrl}
          accessibilityIgnoresInvertColors
          source={{uri: getMediaUrl(member.avatarUrl)}}
          style={dimensions}
        />
      ) : (
        <AppText
          variant="heading"
          color="selectedText"
          allowFontScaling={false}
          style={{fontSize: size * 0.42, lineHeight: size * 0.6}}>
          {member.handle.charAt(0).toUpperCase()}
        </AppText>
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
