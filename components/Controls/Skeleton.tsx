import {type StyleProp, View, type ViewStyle} from 'react-native';
import {radius} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';

interface Props {
  style: StyleProp<ViewStyle>;
}

/** A block in the shape of content that is still loading. */
export default function Skeleton({style}: Props) {
  const styles = useStyles();
  return <View style={[styles.block, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  block: {
    borderRadius: radius.card,
    backgroundColor: colors.border,
    opacity: 0.6,
  },
}));
